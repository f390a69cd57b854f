import { parsePhoneCell } from './parsePhoneCell';

it.each([
  '(11) 98765-4321',
  '015 11 98765-4321',
  '5511987654321',
  '(11) 8765-4321',
  "'+55 11 98765 4321",
  '11987654321.0',
  '11.987.654.321,00',
  '1.1987654321E+10',
  '11/98765-4321',
  '(11) 3333-4444 / (11) 98765-4321',
  '(11) 98765-4321 (WhatsApp)',
])('reads %s as +5511987654321', (cell) => {
  expect(parsePhoneCell(cell)).toEqual({ isValid: true, phone: '+5511987654321' });
});

it.each([
  ['1,19877E+10', 'rounded_phone'],
  ['5.51199e+12', 'rounded_phone'],
  ['(11) 98765-4321 ou (21) 99876-5432', 'multiple_phones'],
  ['(11) 3333-4444', 'landline_phone'],
  ['119876543210', 'invalid_phone'],
])('refuses %s as %s', (cell, reason) => {
  expect(parsePhoneCell(cell)).toEqual({ isValid: false, reason });
});

it("applies the row's country code", () => {
  expect(parsePhoneCell('912 345 678', { countryCode: '351' })).toEqual({
    isValid: true,
    phone: '+351912345678',
  });
});

it("ignores the row's dial codes for an international number", () => {
  const result = parsePhoneCell('+351 912 345 678', { countryCode: '55', areaCode: '11' });

  expect(result).toEqual({ isValid: true, phone: '+351912345678' });
});
