import { formatTime } from '@soleira/domain';

const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

describe("the Intl polyfills over Hermes's subset of Intl", () => {
  beforeAll(async () => {
    globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
    await import('./intlPolyfills');
  });

  it("replace the engine's DateTimeFormat", () => {
    expect(Intl.DateTimeFormat).not.toBe(DateTimeFormat);
  });

  it.each([
    ['America/Sao_Paulo', '2027-11-12T13:00Z', '10:00'],
    ['America/Manaus', '2027-11-12T13:00Z', '09:00'],
    ['Europe/Lisbon', '2027-11-12T13:00Z', '13:00'],
    ['Europe/Lisbon', '2027-07-12T13:00Z', '14:00'],
  ])('give the time in %s at %s as %s', (timezone, isoTime, expectedClock) => {
    const clock = formatTime(Date.parse(isoTime), 'clock', { locale: 'en', timezone });

    expect(clock).toBe(expectedClock);
  });

  it.each(['en', 'pt-BR'])('select the plural forms of %s', (locale) => {
    const rules = new Intl.PluralRules(locale);

    expect([rules.select(1), rules.select(2)]).toEqual(['one', 'other']);
  });
});
