import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));

it('reads the foreground permission without requesting it', async () => {
  expect(await nativeLocation.permission.getStatus()).toBe('undetermined');
});

it("returns the user's answer to a request", async () => {
  expect(await nativeLocation.permission.request()).toBe('denied');
});
