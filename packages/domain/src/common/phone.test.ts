import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    '(11) 98765-4321',
    '11987654321',
    '+55 11 98765 4321',
    '015 11 98765-4321',
    '011 98765-4321',
    '(011) 9 8765-4321',
    '0xx11 98765-4321',
    '(0XX11) 98765-4321',
    '5511987654321',
    '55 (11) 98765.4321',
    '+55 (0)11 98765-4321',
    '+55 015 11 98765-4321',
    '0055 11 98765-4321',
    '0021 55 11 98765-4321',
    'tel:+5511987654321',
    'https://wa.me/5511987654321',
    'Cel: (11) 98765-4321',
    '\u202a+55\u00a011\u00a098765\u20114321\u202c',
    '11\t98765–4321\n',
  ])('converts %j to E.164', (input) => {
    expect(parsePhone(input)).toEqual({ isValid: true, phone: '+5511987654321' });
  });

  it.each([
    '(31) 8765-4321',
    '+55 31 8765-4321',
    '031 8765-4321',
    '015 31 8765-4321',
    '553187654321',
  ])('adds the ninth digit to %j', (input) => {
    expect(parsePhone(input)).toEqual({ isValid: true, phone: '+5531987654321' });
  });

  it('keeps area code 55 distinct from the country code', () => {
    expect(parsePhone('(55) 98765-4321')).toEqual({ isValid: true, phone: '+5555987654321' });
  });

  it('refuses a landline', () => {
    expect(parsePhone('(11) 3333-4444')).toEqual({ isValid: false, reason: 'landline_phone' });
  });

  it.each([
    '',
    'abc',
    '98765-4321',
    '119876543210',
    '(20) 98765-4321',
    '11987654321 / 11987654322',
  ])('refuses %j as invalid', (input) => {
    expect(parsePhone(input)).toEqual({ isValid: false, reason: 'invalid_phone' });
  });

  it('reads a national number in the given country', () => {
    expect(parsePhone('912 345 678', 'PT')).toEqual({ isValid: true, phone: '+351912345678' });
  });
});

describe('formatPhone', () => {
  it('hyphenates a Brazilian number', () => {
    expect(formatPhone('+5511987654321')).toBe('+55 11 98765-4321');
  });
});
