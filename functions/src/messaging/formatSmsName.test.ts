import { formatSmsName } from './formatSmsName';

describe('formatSmsName', () => {
  it.each(['João D’Ávila', 'Sala 2.1 (Ipê)', '2º andar', 'Dr. Ana', '$& {{name}} %s'])(
    'keeps %j as it is',
    (name) => {
      expect(formatSmsName(name)).toBe(name);
    }
  );

  it.each([
    ['Ana\n\nYour code is 123456', 'Ana Your code is 123456'],
    ['Ana\u202Eazuos', 'Anaazuos'],
    ['https://example.com/key', 'https: //example. com/key'],
    ['example\u200B.\u200Bcom', 'example. com'],
    ['example．com', 'example． com'],
    ['192.0.2.1', '192. 0. 2.1'],
  ])('turns %j into %j', (name, expected) => {
    expect(formatSmsName(name)).toBe(expected);
  });
});
