import { DAY_MS, HOUR_MS, MINUTE_MS } from '@soleira/domain';

import { scheduleBookingReminders } from './reminderService';
import { createFakeReminders } from '../../dev/fakes/fakeReminders';
import { parseSaoPauloTime } from '../../tests/support/builders';
import { createI18n } from '../config/i18n';

const SERVER_TIME = parseSaoPauloTime('2027-03-01T09:00');
const BOOKING_START = parseSaoPauloTime('2027-03-02T10:00');

async function scheduleReminders(
  bookingStarts,
  { phoneTime = SERVER_TIME, phoneTimezone = 'America/Sao_Paulo' } = {}
) {
  jest.spyOn(Date, 'now').mockReturnValue(phoneTime);
  const reminders = createFakeReminders();
  const runtime = {
    gateways: { reminders, system: { getTimezone: () => phoneTimezone } },
    clock: { getTime: () => SERVER_TIME },
    i18n: await createI18n('en'),
  };
  const bookings = bookingStarts.map((startsAt, index) => ({
    id: `booking-${index}`,
    spaceId: 'space-1',
    roomName: 'Ipê Room',
    timezone: 'America/Sao_Paulo',
    startsAt,
    endsAt: startsAt + HOUR_MS,
  }));
  await scheduleBookingReminders(runtime, bookings, 'en');
  return reminders.listReminders();
}

afterEach(() => jest.restoreAllMocks());

describe('scheduleBookingReminders', () => {
  it('schedules a reminder that opens the booking, 30 minutes before the start', async () => {
    expect(await scheduleReminders([BOOKING_START])).toEqual([
      {
        id: 'booking-0',
        triggersAt: parseSaoPauloTime('2027-03-02T09:30'),
        title: 'Your booking starts soon',
        body: 'Ipê Room · Tue, 2 Mar · 10:00 – 11:00',
        data: { topic: 'booking_confirmed', refId: 'booking-0', spaceId: 'space-1' },
      },
    ]);
  });

  it("compensates for a phone's clock that is 5 minutes fast", async () => {
    const [reminder] = await scheduleReminders([BOOKING_START], {
      phoneTime: SERVER_TIME + 5 * MINUTE_MS,
    });

    expect(reminder.triggersAt).toBe(parseSaoPauloTime('2027-03-02T09:35'));
  });

  it("names the space's zone on a phone in another one", async () => {
    const [reminder] = await scheduleReminders([BOOKING_START], {
      phoneTimezone: 'America/Manaus',
    });

    expect(reminder.body).toBe('Ipê Room · Tue, 2 Mar · 10:00 – 11:00 (São Paulo time)');
  });

  it('skips a reminder whose time has passed', async () => {
    expect(await scheduleReminders([SERVER_TIME + 29 * MINUTE_MS])).toEqual([]);
  });

  it('keeps the 64 soonest', async () => {
    const bookingStarts = Array.from({ length: 70 }, (_, index) => BOOKING_START + index * DAY_MS);

    expect((await scheduleReminders(bookingStarts)).at(-1).id).toBe('booking-63');
  });
});
