import { formatLongInterval } from './timeRanges';
import { parseSaoPauloTime } from '../../tests/support/builders';

describe('formatLongInterval', () => {
  it.each([
    ['2027-03-02T10:00', '2027-03-02T11:30', 'Tue, 2 Mar · 10:00 – 11:30'],
    ['2027-03-02T10:00', '2027-03-04T08:00', '2 Mar, 10:00 – 4 Mar, 08:00'],
    ['2027-03-02T00:00', '2027-03-03T00:00', '2 Mar 2027'],
    ['2027-03-01T00:00', '2027-04-01T00:00', '1 Mar 2027 – 31 Mar 2027'],
  ])('formats %s to %s as "%s"', (start, end, expected) => {
    const interval = { startsAt: parseSaoPauloTime(start), endsAt: parseSaoPauloTime(end) };

    expect(formatLongInterval(interval, { locale: 'en', timezone: 'America/Sao_Paulo' })).toBe(
      expected
    );
  });
});
