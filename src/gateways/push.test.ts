import * as notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from './push';

jest.mock('../utils/logError');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const data = { topic: 'announcement' };
const responseListeners = new Set();
let lastResponse;

function tapNotification() {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  jest.clearAllMocks();
  responseListeners.clear();
  lastResponse = null;
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

describe('nativePush.register', () => {
  it('returns the device token and the platform', async () => {
    expect(await nativePush.register('Inbox')).toEqual({ token: 'token-1', platform: Platform.OS });
  });

  it('returns null when the system issues no token', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    expect(await nativePush.register('Inbox')).toBeNull();
  });

  it('creates the channel on Android only', async () => {
    await nativePush.register('Avisos');

    expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? [['inbox', { name: 'Avisos', importance: 6 }]] : []
    );
  });
});

describe('nativePush.onMessage', () => {
  it('reports the data of a tapped notification', () => {
    const handler = jest.fn();
    nativePush.onMessage(handler);

    tapNotification();

    expect(handler.mock.calls).toEqual([[data]]);
  });

  it('reports the tap that launched the app to the first subscription only', () => {
    const handler = jest.fn();
    tapNotification();

    const unsubscribe = nativePush.onMessage(handler);
    unsubscribe();
    nativePush.onMessage(handler);

    expect(handler.mock.calls).toEqual([[data]]);
  });

  it('reports nothing after unsubscribing', () => {
    const handler = jest.fn();
    const unsubscribe = nativePush.onMessage(handler);

    unsubscribe();
    tapNotification();

    expect(handler).not.toHaveBeenCalled();
  });

  it('shows a notification that arrives in the foreground', async () => {
    nativePush.onMessage(jest.fn());

    const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});
