import { ICalCalendar } from 'ical-generator';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));

it('lets ical-generator create an event in an engine without crypto', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });

  jest.requireActual('./cryptoPolyfill');

  expect(new ICalCalendar().createEvent({ start: new Date(0) }).id()).toBe('uuid-from-expo-crypto');
});
