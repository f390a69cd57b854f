import { screen } from '@testing-library/react-native';

import { insertRoom } from '../../dev/fixtures/documents';
import { parseSaoPauloTime } from '../support/builders';
import { pickDateTime } from '../support/dateTimePicker';
import { createManagerScenario } from '../support/managerScenario';
import { enterText, press } from '../support/testPhone';

describe('the agenda', () => {
  it('shows who booked, by day and room', async () => {
    const { server, space, otherMember, bookRoom, openManagerArea } = await createManagerScenario();
    await insertRoom(server, space, { name: 'Studio' });
    await bookRoom('2027-03-03', '10:00', '11:00', otherMember);
    await openManagerArea(/^Bookings/);
    expect(await screen.findByText('Nothing booked')).toBeVisible();

    await press('Wednesday, 3 March', 'radio');
    expect(await screen.findByText('Bruno Lima')).toBeVisible();

    await press('Studio', 'radio');
    expect(await screen.findByText('Nothing booked')).toBeVisible();
  });

  it('cancels a booking once a reason is given, with a refund after the cutoff', async () => {
    const { bookRoom, openManagerArea, listBookings } = await createManagerScenario();
    await bookRoom('2027-03-02', '10:00', '11:00');
    await openManagerArea(/^Bookings/, /10:00 – 11:00/, 'Cancel booking');
    await screen.findByText('Tell the member why.');

    await enterText('Reason', 'Water leak');
    await press('Cancel booking');

    await screen.findByText('Nothing booked');
    expect(await listBookings()).toMatchObject([
      { status: 'cancelled', cancellationReason: 'Water leak', creditMinutesRefunded: 60 },
    ]);
  });

  it('blocks a room and cancels exactly the previewed booking', async () => {
    const { bookRoom, openManagerArea, listBookings } = await createManagerScenario();
    await bookRoom('2027-03-02', '11:00', '12:00');
    await bookRoom('2027-03-02', '12:30', '14:00');
    await bookRoom('2027-03-02', '16:00', '17:00');
    await openManagerArea(/^Bookings/, 'Block a room');

    await pickDateTime('From, 09:00', parseSaoPauloTime('2027-03-02T13:00'));
    await pickDateTime('Until, 00:00', parseSaoPauloTime('2027-03-02T16:00'));
    await enterText('Reason (optional)', 'Painting');
    await screen.findByText(/^1 booking will be cancelled/);
    await press('Block room');
    await press('Cancel and block');

    await screen.findByText('Blocked · Painting');
    expect((await listBookings()).map(({ status }) => status)).toEqual([
      'confirmed',
      'cancelled',
      'confirmed',
    ]);
  });

  it('frees the slots of a removed block', async () => {
    const { openManagerArea, listDocuments } = await createManagerScenario();
    await openManagerArea(/^Bookings/, 'Block a room', 'Block room');

    await press(/Blocked/);
    await press('Unblock room');

    await screen.findByText('Nothing booked');
    expect(await listDocuments('bookingSlots')).toEqual([]);
  });
});
