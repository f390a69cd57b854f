import { formatCsvRows, formatCsvTime } from './csv';

describe('formatCsvRows', () => {
  it.each(['=1+1', '+55', '-1', '@SUM(A1)', '\t=1+1', '=1+1\nsecond line', '007', '1/2', '1E5'])(
    'marks %j as text',
    (text) => {
      expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
    }
  );

  it.each(['Ana-Maria', 'Sala 1/2', '101', -90])('writes %j unchanged', (cell) => {
    expect(formatCsvRows([[cell]])).toBe(`${cell}\r\n`);
  });

  it('returns no text for no rows', () => {
    expect(formatCsvRows([])).toBe('');
  });
});

describe('formatCsvTime', () => {
  it('uses the offset that the zone had at that time', () => {
    expect(formatCsvTime(Date.parse('2027-07-01T23:30:05Z'), 'Europe/Lisbon')).toBe(
      '2027-07-02 00:30:05'
    );
  });
});
