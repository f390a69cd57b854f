import { buildDatePresets } from './datePresets';
import { parseSaoPauloTime } from '../../tests/support/builders';

describe('buildDatePresets on 31 March in São Paulo, when it is April in UTC', () => {
  const presets = buildDatePresets(parseSaoPauloTime('2027-03-31T22:00'), 'America/Sao_Paulo');

  it.each([
    ['today', '2027-03-31', '2027-04-01'],
    ['last7Days', '2027-03-25', '2027-04-01'],
    ['thisMonth', '2027-03-01', '2027-04-01'],
    ['lastMonth', '2027-02-01', '2027-03-01'],
  ])('has %s from %s until %s', (name, startDate, endDate) => {
    expect(presets[name]).toEqual({
      startsAt: parseSaoPauloTime(`${startDate}T00:00`),
      endsAt: parseSaoPauloTime(`${endDate}T00:00`),
    });
  });
});
