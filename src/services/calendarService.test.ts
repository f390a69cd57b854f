import { HOUR_MS } from '@soleira/domain';
import ICAL from 'ical.js';

import { shareCalendarFile } from './calendarService';
import { createI18n } from '../config/i18n';

const booking = {
  id: 'booking-1',
  roomName: 'Ipê Room',
  spaceName: 'Casa Paulista',
  startsAt: Date.parse('2027-11-12T13:00Z'),
  endsAt: Date.parse('2027-11-12T14:30Z'),
};

async function exportFile(bookingFields = {}) {
  const shareFile = jest.fn();
  const runtime = {
    gateways: { files: { shareFile } },
    clock: { getTime: () => Date.parse('2027-11-01T12:00Z') },
    i18n: await createI18n('en'),
  };
  await shareCalendarFile(runtime, { ...booking, ...bookingFields });
  return shareFile.mock.calls[0][0];
}

async function exportEvent(bookingFields) {
  const calendar = ICAL.Component.fromString((await exportFile(bookingFields)).text);
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
}

describe('shareCalendarFile', () => {
  it('shares a text/calendar file whose last line ends with CRLF', async () => {
    expect(await exportFile()).toEqual({
      name: 'booking.ics',
      mimeType: 'text/calendar',
      text: expect.stringMatching(/END:VCALENDAR\r\n$/),
    });
  });

  it('writes the times in UTC', async () => {
    const { startDate, endDate } = await exportEvent();

    expect([startDate, endDate].map(String)).toEqual([
      '2027-11-12T13:00:00Z',
      '2027-11-12T14:30:00Z',
    ]);
  });

  it.each([
    ['a comma, a semicolon and an accent', 'Sala Ipê, 2º andar; fundos'],
    ['a backslash, quotes and a colon', 'A\\B "Norte": 1'],
    ['a line that resembles a property', 'Sala\nEND:VEVENT'],
    ['multi-byte characters across a folded line', 'Reunião 🌳'.repeat(8)],
  ])('preserves names with %s', async (_title, name) => {
    const { summary, location } = await exportEvent({ roomName: name, spaceName: name });

    expect({ summary, location }).toEqual({ summary: name, location: name });
  });

  it('exports an extended booking as a later revision of the same event', async () => {
    const original = await exportEvent();

    const extended = await exportEvent({ endsAt: booking.endsAt + HOUR_MS });

    expect(extended.uid).toBe(original.uid);
    expect(extended.sequence).toBeGreaterThan(original.sequence);
  });
});
