import { screen } from '@testing-library/react-native';

import { parseSaoPauloTime } from '../support/builders';
import {
  createRoomScenario,
  createRoomScenarioAt,
  openConfirmSheet,
} from '../support/roomScenario';
import { press } from '../support/testPhone';
import { emulator } from '../support/testProject';

describe('booking a room', () => {
  it('charges one hour once after selecting, deselecting and reselecting it', async () => {
    const scenario = await createRoomScenario(emulator, { creditMinutes: 600 });
    await scenario.startPhone();
    await openConfirmSheet(scenario, '10:00', '10:30', '10:30', '10:00', '10:00', '10:30');

    await press('Confirm');

    expect(await screen.findByRole('button', { name: 'Confirmed' })).toHaveTextContent(
      /10:00 – 11:00/
    );
    expect(await scenario.readBalanceMinutes()).toBe(540);
  });

  it('books across midnight', async () => {
    const scenario = await createRoomScenarioAt('2027-03-01T09:00');
    await scenario.startPhone();
    await openConfirmSheet(scenario, '23:30', '00:30');

    await press('Confirm');

    await screen.findByText('My Bookings');
    expect(await scenario.listBookings()).toMatchObject([
      {
        startsAt: parseSaoPauloTime('2027-03-03T23:30'),
        endsAt: parseSaoPauloTime('2027-03-04T01:00'),
      },
    ]);
  });

  it('reports success, not a conflict, when only the response is lost', async () => {
    const scenario = await createRoomScenarioAt('2027-03-01T09:00');
    await scenario.startPhone();
    await openConfirmSheet(scenario, '10:00');
    scenario.server.dropNextResponse('createBooking');

    await press('Confirm');

    expect(await screen.findByRole('button', { name: 'Go to My Bookings' })).toBeVisible();
    expect(screen.queryByText('Slot just taken')).toBeNull();
  });

  it('disables Confirm offline', async () => {
    const scenario = await createRoomScenarioAt('2027-03-01T09:00');
    const phone = await scenario.startPhone();
    await openConfirmSheet(scenario, '10:00');

    await phone.setState({ isAirplaneMode: true });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('repeating weekly', () => {
  async function openWeeklyPreview(options) {
    const scenario = await createRoomScenarioAt('2027-03-01T09:00', options);
    await scenario.bookRoom('2027-03-17', '10:30', '11:30', scenario.otherMember);
    await scenario.startPhone();
    await openConfirmSheet(scenario, '10:00', '10:30');
    await press('Repeat weekly');
    await screen.findByText('Taken');
    return scenario;
  }

  it('books the free weeks that stay selected, with one confirmation', async () => {
    const { member, listBookings, readBalanceMinutes } = await openWeeklyPreview({
      creditMinutes: 600,
    });

    await press('Wed, 7 Apr', 'checkbox');
    expect(screen.getByText('7 h')).toBeVisible();
    await press('Confirm 7 bookings');

    await screen.findByText('My Bookings');
    const ownBookings = (await listBookings()).filter(({ userId }) => userId === member.userId);
    const expectedDates = ['03-03', '03-10', '03-24', '03-31', '04-14', '04-21', '04-28'];
    expect(ownBookings.map(({ startsAt }) => startsAt)).toEqual(
      expectedDates.map((date) => parseSaoPauloTime(`2027-${date}T10:00`))
    );
    expect(await readBalanceMinutes()).toBe(180);
  });

  it('disables the confirmation while the total exceeds the balance', async () => {
    await openWeeklyPreview({ creditMinutes: 420 });

    expect(screen.getByText('Not enough credits')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm 8 bookings' })).toBeDisabled();
  });
});
