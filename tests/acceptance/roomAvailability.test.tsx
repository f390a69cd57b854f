import { screen } from '@testing-library/react-native';

import { insertRoom } from '../../dev/fixtures/documents';
import { createRoomScenarioAt, openRoom, pressSlots } from '../support/roomScenario';
import { press } from '../support/testPhone';

async function findSlotLabels() {
  const slots = await screen.findAllByLabelText(/^\d\d:\d\d/);
  return slots.map(({ props }) => props.accessibilityLabel);
}

describe('room list', () => {
  async function openRoomList() {
    const { server, space, otherMember, bookRoom, startPhone } =
      await createRoomScenarioAt('2027-03-01T09:10');
    await insertRoom(server, space, { name: 'Studio', capacity: 3, resources: ['Projector'] });
    await bookRoom('2027-03-01', '09:00', '11:30', otherMember);
    const phone = await startPhone();
    await press('Rooms', 'tab');
    await screen.findByText('Free at 11:30');
    return phone;
  }

  function listRoomNames() {
    return screen.queryAllByText(/^(Ipê Room|Studio)$/).map(({ props }) => props.children);
  }

  it('filters by free now', async () => {
    await openRoomList();

    await press('Free now', 'checkbox');

    expect(listRoomNames()).toEqual(['Studio']);
  });

  it('filters by capacity', async () => {
    await openRoomList();

    await press('People', 'checkbox');
    await press('8+ people', 'radio');

    expect(listRoomNames()).toEqual(['Ipê Room']);
  });

  it('filters by resource', async () => {
    await openRoomList();

    await press('Resources', 'checkbox');
    await press('Projector', 'checkbox');
    await press('Show 1 room');

    expect(listRoomNames()).toEqual(['Studio']);
  });

  it('keeps the rooms but not their availability offline', async () => {
    const phone = await openRoomList();

    await phone.setState({ isAirplaneMode: true });

    expect(listRoomNames()).toEqual(['Ipê Room', 'Studio']);
    expect(screen.queryByText(/^Free/)).toBeNull();
  });
});

describe('slot grid', () => {
  it("greys out another member's new booking live, without the name", async () => {
    const { otherMember, bookRoom, startPhone } = await createRoomScenarioAt('2027-03-01T21:40');
    await startPhone();
    await openRoom();
    await screen.findByLabelText('22:30');

    await bookRoom('2027-03-01', '22:30', '23:30', otherMember);

    expect(await screen.findByLabelText('22:30, taken')).toBeDisabled();
    expect(await findSlotLabels()).toEqual(['22:00', '22:30, taken', '23:00, taken', '23:30']);
    expect(screen.queryByText(/Bruno/)).toBeNull();
  });

  it('returns by itself when a suspended member is restored', async () => {
    const { server, space, member, startPhone } = await createRoomScenarioAt('2027-03-01T21:40');
    const membership = server.collections.memberships.doc(member.membership.id);
    await startPhone();
    await openRoom();
    await screen.findByLabelText('22:30');
    await membership.update({ status: 'suspended' });
    // The emulator applies the rules to a listener only when its documents change.
    await server.collections.spaces.doc(space.id).update({ receptionPhone: '+551133334444' });
    await screen.findByText('Booking is paused');

    await membership.update({ status: 'active' });

    expect(await screen.findByLabelText('22:30')).toBeEnabled();
  });

  it("offers only the weekday's bookable hours", async () => {
    const bookableHours = [{ weekday: 2, startMinute: 9 * 60, endMinute: 11 * 60 }];
    const { startPhone } = await createRoomScenarioAt('2027-03-02T07:00', {
      spaceFields: { bookableHours },
    });
    await startPhone();

    await openRoom();

    expect(await findSlotLabels()).toEqual(['09:00', '09:30', '10:00', '10:30']);
  });

  it('starts at the next day with bookable hours once the space has closed', async () => {
    const bookableHours = [{ weekday: 2, startMinute: 9 * 60, endMinute: 11 * 60 }];
    const { startPhone } = await createRoomScenarioAt('2027-03-02T20:00', {
      spaceFields: { bookableHours },
    });
    await startPhone();

    await openRoom();

    expect(await screen.findByRole('radio', { name: 'Tuesday, 9 March' })).toBeChecked();
  });

  describe('in Lisbon', () => {
    async function openWholeDay(localTime, dayLabel) {
      const timezone = 'Europe/Lisbon';
      const scenario = await createRoomScenarioAt(localTime, { spaceFields: { timezone } });
      await scenario.startPhone({ timezone });
      await openRoom();
      await press(dayLabel, 'radio');
      await press('Earlier times');
      return scenario;
    }

    async function bookSlots(...clocks) {
      await pressSlots(...clocks);
      await press('Continue');
      await press('Confirm');
      await screen.findByText('My Bookings');
    }

    it('skips the missing hour when daylight saving starts', async () => {
      const { listBookings } = await openWholeDay('2027-03-26T09:00', 'Sunday, 28 March');
      expect(await findSlotLabels()).toHaveLength(46);

      await bookSlots('00:30', '02:00');

      expect(await listBookings()).toMatchObject([
        {
          startsAt: Date.parse('2027-03-28T00:30Z'),
          endsAt: Date.parse('2027-03-28T01:30Z'),
          creditMinutesCharged: 60,
        },
      ]);
    });

    it('offers the repeated hour twice when daylight saving ends', async () => {
      const { listBookings } = await openWholeDay('2027-10-29T09:00', 'Sunday, 31 October');
      expect(await findSlotLabels()).toHaveLength(50);

      await bookSlots('01:00', '01:00 (2nd)');

      expect(await listBookings()).toMatchObject([
        {
          startsAt: Date.parse('2027-10-31T00:00Z'),
          endsAt: Date.parse('2027-10-31T01:30Z'),
          creditMinutesCharged: 90,
        },
      ]);
    });
  });
});
