import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';

import { insertAllowance } from '../../dev/fixtures/bookings';
import { parseSaoPauloTime } from '../support/builders';
import { createRoomScenarioAt, openBooking } from '../support/roomScenario';
import { press } from '../support/testPhone';

function waitForReminders({ gateways }, expectedReminders) {
  return waitFor(() => expect(gateways.reminders.listReminders()).toMatchObject(expectedReminders));
}

describe('My Bookings', () => {
  it('lists 21:00-22:00 at 21:30 under Upcoming, today, with Open door', async () => {
    const { bookRoom, startPhone } = await createRoomScenarioAt('2027-03-02T21:30');
    await bookRoom('2027-03-02', '21:00', '22:00');
    await startPhone();

    await press('Bookings', 'tab');

    expect(await screen.findByRole('button', { name: 'Open door' })).toBeEnabled();
    expect(screen.getByText('Today · 21:00 – 22:00')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
  });

  it.each(['America/Manaus', 'Europe/Lisbon'])(
    "labels the space's time on a phone in %s",
    async (timezone) => {
      const { bookRoom, startPhone } = await createRoomScenarioAt('2027-11-08T09:00');
      await bookRoom('2027-11-12', '10:00', '11:00');
      await startPhone({ timezone });

      await press('Bookings', 'tab');

      expect(await screen.findByText('10:00 – 11:00 (São Paulo time)')).toBeVisible();
    }
  );

  it('moves a booking to Past when it ends, before the scheduled job runs', async () => {
    const { server, bookRoom, startPhone } = await createRoomScenarioAt('2027-03-02T10:50');
    await bookRoom('2027-03-02', '10:00', '11:00');
    const phone = await startPhone();
    await press('Bookings', 'tab');
    await screen.findByText('Open door');

    await phone.setState({ isInForeground: false });
    server.advanceTimeTo(parseSaoPauloTime('2027-03-02T11:01'));
    await phone.setState({ isInForeground: true });

    expect(await screen.findByText('No upcoming bookings')).toBeVisible();
    await press('Past', 'radio');
    expect(await screen.findByText('Completed')).toBeVisible();
  });

  it('loads older past bookings at the end of the list', async () => {
    const { bookRoom, startPhone } = await createRoomScenarioAt('2027-03-02T09:00', {
      roomFields: { creditsPerHour: 0 },
    });
    for (let day = 1; day <= 31; day += 1) {
      await bookRoom(`2027-01-${String(day).padStart(2, '0')}`, '10:00', '10:30');
    }
    await startPhone();
    await press('Bookings', 'tab');
    await press('Past', 'radio');

    fireEvent.scroll(await screen.findByText('Sunday, 31 January'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1000 },
        contentSize: { width: 390, height: 1844 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });

    expect(await screen.findByText('Friday, 1 January')).toBeVisible();
  });

  it('shares an .ics file with the times and the room name', async () => {
    const name = 'Sala Ipê, térreo; fundos';
    const { bookRoom, startPhone } = await createRoomScenarioAt('2027-03-01T09:00', {
      roomFields: { name },
    });
    await bookRoom('2027-03-02', '10:00', '11:30');
    const phone = await startPhone();
    await openBooking();

    await press('Add to calendar');

    const calendar = ICAL.Component.fromString(phone.getState().sharedFiles[0].text);
    const { summary, startDate, endDate } = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
    expect([summary, startDate, endDate].map(String)).toEqual([
      name,
      '2027-03-02T13:00:00Z',
      '2027-03-02T14:30:00Z',
    ]);
  });
});

describe('cancelling a 10:00 booking', () => {
  it.each([
    ['07:58:00', 'You get 1 h of credit back.', 600],
    ['08:00:01', /too close to the start for a refund, so you lose 1 h/, 540],
  ])('at %s says %s beforehand and leaves %d min', async (clock, notice, expectedBalance) => {
    const { bookRoom, startPhone, readBalanceMinutes } = await createRoomScenarioAt(
      `2027-03-02T${clock}`
    );
    await bookRoom('2027-03-02', '10:00', '11:00');
    await startPhone();
    await openBooking();

    await press('Cancel booking');
    expect(await screen.findByText(notice)).toBeVisible();
    await press('Cancel booking');

    await screen.findByText('Cancelled');
    expect(await readBalanceMinutes()).toBe(expectedBalance);
  });
});

describe('changing a 14:00-16:00 booking at 14:40', () => {
  async function openCurrentBooking() {
    const scenario = await createRoomScenarioAt('2027-03-02T14:40');
    await scenario.bookRoom('2027-03-02', '14:00', '16:00');
    await scenario.startPhone();
    await openBooking();
    return scenario;
  }

  it('charges an extension for the added time', async () => {
    const { readBalanceMinutes } = await openCurrentBooking();

    await press('Extend');
    await press('+1 h', 'radio');
    await press('Extend until 17:00');

    expect(await screen.findByText('Today · 14:00 – 17:00')).toBeVisible();
    expect(await readBalanceMinutes()).toBe(420);
  });

  it('offers extensions only up to the next booking', async () => {
    const { otherMember, bookRoom } = await openCurrentBooking();
    await bookRoom('2027-03-02', '17:00', '18:00', otherMember);

    await press('Extend');

    const options = await screen.findAllByRole('radio', { name: /^\+/ });
    expect(options.map(({ props }) => props.accessibilityLabel)).toEqual(['+30 min', '+1 h']);
  });

  it('offers no second extension when only the response is lost', async () => {
    const { server } = await openCurrentBooking();
    server.dropNextResponse('extendBooking');

    await press('Extend');
    await press('Extend until 16:30');

    expect(await screen.findByText('Booking extended')).toBeVisible();
    expect(screen.queryByText(/^Extend until/)).toBeNull();
  });

  it('frees the slots from 15:00 when it ends early', async () => {
    await openCurrentBooking();

    await press('End early');
    await press('End now');
    await press('Book this room again');

    expect(await screen.findByLabelText('15:00')).toBeEnabled();
    expect(screen.getByLabelText('15:30')).toBeEnabled();
  });
});

describe('reminder', () => {
  async function startPhoneWithBooking(phoneState) {
    const { bookRoom, startPhone } = await createRoomScenarioAt('2027-03-01T09:00');
    await bookRoom('2027-03-02', '10:00', '11:00');
    return startPhone(phoneState);
  }

  it('is scheduled once the user accepts the offer of notifications', async () => {
    const phone = await startPhoneWithBooking({ permissions: { push: 'undetermined' } });
    await press('Bookings', 'tab');
    const offer = await screen.findByText(/^Turn on notifications to be reminded/);
    expect(phone.gateways.reminders.listReminders()).toEqual([]);

    fireEvent.press(offer);

    await waitForReminders(phone, [{ body: 'Ipê Room · Tue, 2 Mar · 10:00 – 11:00' }]);
  });

  it('follows an extension', async () => {
    const phone = await startPhoneWithBooking();
    await openBooking();

    await press('Extend');
    await press('Extend until 11:30');

    await waitForReminders(phone, [{ body: 'Ipê Room · Tue, 2 Mar · 10:00 – 11:30' }]);
  });

  it('is removed by a cancellation', async () => {
    const phone = await startPhoneWithBooking();
    await openBooking();
    await waitForReminders(phone, [{ title: 'Your booking starts soon' }]);

    await press('Cancel booking');
    await press('Cancel booking');

    await waitForReminders(phone, []);
  });
});

describe('credit statement', () => {
  async function openStatement() {
    const { server, member, bookRoom, startPhone } = await createRoomScenarioAt(
      '2027-03-01T09:00',
      { creditMinutes: 120 }
    );
    await insertAllowance(server, member, 240);
    await bookRoom('2027-03-02', '10:00', '11:00');
    await startPhone();
    await press('Rooms', 'tab');
    await press('5 h of credit');
  }

  it('shows that the allowance was spent first', async () => {
    await openStatement();

    expect(await screen.findByText('3 h of 4 h left')).toBeVisible();
    expect(screen.getByText(/Renews on 1 Apr/)).toBeVisible();
  });

  it('lists each entry with its booking or note, latest first', async () => {
    await openStatement();

    await screen.findByText('Welcome credits');

    const amounts = screen.getAllByText(/^[+−]/).map(({ props }) => props.children);
    expect(amounts).toEqual(['−1 h', '+4 h', '+2 h']);
    expect(screen.getByRole('button', { name: 'Booking · Ipê Room' })).toHaveTextContent(
      /Tue, 2 Mar · 10:00 – 11:00/
    );
  });
});
