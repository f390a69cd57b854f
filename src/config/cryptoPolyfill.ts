import { getRandomValues, randomUUID } from 'expo-crypto';

// ical-generator calls `crypto.randomUUID` for every event, and Hermes has no `crypto`.
if (typeof crypto === 'undefined') {
  Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
}
