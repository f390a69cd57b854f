const NESTING_DEPTH = 2000;

export const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'toString', 'valueOf', 'toJSON'];

export const HOSTILE_STRINGS = [
  ...['', ' ', '\n', '\u0000', '\ud800', '\udc00', '\u202e', '\u0301', '😀', 'İ', 'ﷺ'.repeat(70)],
  ...['.', '..', '/', 'a/b', 'a/b/c', 'a.b', '`', '*', '[', '%', '=', '__x__', '__name__'],
  ...['NaN', 'Infinity', '1e999', '-0', '0x10', 'null', 'true'],
  ...PROTOTYPE_KEYS,
  ...[80, 128, 129, 1501, 2_000_000].map((length) => 'a'.repeat(length)),
  '9'.repeat(400),
];

const HOSTILE_NUMBERS = [
  ...[0, -0, 1, -1, 0.5, 2 ** 31, 2 ** 32, 8.64e15 + 1, Date.UTC(2200, 0, 1)],
  ...[Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE, Infinity, -Infinity, NaN],
];

const HOSTILE_STRUCTURES = [
  ...[[], [null], [[]], ['a'], {}, { length: 1e9 }, Object.create(null)],
  ...PROTOTYPE_KEYS.map((key) => ({ [key]: 1 })),
  Array(100_000).fill('a'),
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
];

export const HOSTILE_VALUES = [
  ...[undefined, null, true, false],
  ...HOSTILE_STRINGS,
  ...HOSTILE_NUMBERS,
  ...HOSTILE_STRUCTURES,
];
