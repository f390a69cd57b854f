import {
  cancelAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const content = { title: 'Soon', body: 'Ipê Room', data: { refId: 'booking-1' } };
const reminder = { id: 'booking-1', triggersAt: 1_800_000_000_000, ...content };
let scheduledRequests;

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests = [];
  scheduleNotificationAsync.mockImplementation(async (request) => scheduledRequests.push(request));
  cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledRequests.splice(0));
});

describe('nativeReminders', () => {
  it('schedules a notification with a date trigger', async () => {
    await nativeReminders.replaceReminders([reminder], 'Reminders');

    expect(scheduledRequests).toEqual([
      {
        identifier: 'booking-1',
        content: { ...content, sound: true },
        trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
      },
    ]);
  });

  it('creates the channel on Android only', async () => {
    await nativeReminders.replaceReminders([reminder], 'Lembretes');

    expect(setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', { name: 'Lembretes', importance: 6 }]], ios: [] })
    );
  });

  it('removes the earlier reminders', async () => {
    await nativeReminders.replaceReminders([reminder], 'Reminders');

    await nativeReminders.replaceReminders([{ ...reminder, id: 'booking-2' }], 'Reminders');

    expect(scheduledRequests).toMatchObject([{ identifier: 'booking-2' }]);
  });

  it('leaves no reminder when cancelled during a replacement', async () => {
    await Promise.all([
      nativeReminders.replaceReminders([reminder], 'Reminders'),
      nativeReminders.cancelReminders(),
    ]);

    expect(scheduledRequests).toEqual([]);
  });

  it('schedules again after a failure', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error('Trigger is in the past'));
    await expect(nativeReminders.replaceReminders([reminder], 'Reminders')).rejects.toThrow();

    await nativeReminders.replaceReminders([reminder], 'Reminders');

    expect(scheduledRequests).toHaveLength(1);
  });
});
