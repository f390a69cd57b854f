import { randomUUID } from 'node:crypto';

import { createBookingScenario, parseInterval } from './bookingScenario';
import { expectRefusal } from '../../support/testServer';

async function setUpSeries(options) {
  const scenario = await createBookingScenario(options);
  const request = {
    requestId: randomUUID(),
    roomId: scenario.room.id,
    ...parseInterval('10:00-11:00'),
  };
  const bookWeeks = (weekOffsets) =>
    scenario.server.callAs(scenario.member, 'createWeeklyBookings', { ...request, weekOffsets });
  return { ...scenario, bookWeeks };
}

describe('createWeeklyBookings', () => {
  it('books each listed week once, in order', async () => {
    const { server, bookWeeks } = await setUpSeries();

    const { bookingIds } = await bookWeeks([8, 0, 2, 2]);

    const bookings = await Promise.all(bookingIds.map((id) => server.readDocument('bookings', id)));
    expect(bookings).toMatchObject(
      ['2027-03-02', '2027-03-16', '2027-04-27'].map((date) => parseInterval('10:00-11:00', date))
    );
  });

  it('charges each occurrence in its own ledger entry', async () => {
    const { bookWeeks, listUserDocuments } = await setUpSeries();

    await bookWeeks([0, 1, 2]);

    const entries = await listUserDocuments('creditEntries');
    expect(entries.map((entry) => entry.balanceMinutes)).toEqual([600, 540, 480, 420]);
  });

  it('adds one Inbox item for the series', async () => {
    const { bookWeeks, listUserDocuments } = await setUpSeries();

    await bookWeeks([0, 1, 2]);

    expect(await listUserDocuments('notifications')).toMatchObject([
      {
        title: '3 weekly bookings confirmed',
        body: expect.stringContaining('Also on 9 Mar, 16 Mar'),
      },
    ]);
  });

  it('returns the first result when repeated', async () => {
    const { bookWeeks } = await setUpSeries();
    const firstResponse = await bookWeeks([0, 1]);

    expect(await bookWeeks([0, 1])).toEqual(firstResponse);
  });

  it('books nothing when one week is taken', async () => {
    const { manager, bookRoom, bookWeeks, listUserDocuments } = await setUpSeries();
    await bookRoom('10:30-11:00', { caller: manager, date: '2027-03-09' });

    await expectRefusal(bookWeeks([0, 1, 2]), 'already-exists', 'slot_taken');

    expect(await listUserDocuments('bookings')).toEqual([]);
  });

  it('books nothing when the total exceeds the balance', async () => {
    const { bookWeeks, listUserDocuments } = await setUpSeries({ creditMinutes: 150 });

    await expectRefusal(bookWeeks([0, 1, 2]), 'failed-precondition', 'insufficient_credits');

    expect(await listUserDocuments('bookings')).toEqual([]);
  });

  it.each([[[]], [[9]], [[-1]]])('refuses weekOffsets %j', async (weekOffsets) => {
    const { bookWeeks } = await setUpSeries();

    await expectRefusal(bookWeeks(weekOffsets), 'invalid-argument', 'invalid_request');
  });
});
