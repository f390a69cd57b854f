import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export interface Reminder {
  id: string;
  /** Epoch milliseconds on the phone's clock. iOS rejects a time in the past. */
  triggersAt: number;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Calls take effect in the order in which they were made. */
export interface RemindersGateway {
  /** `channelName` is the label in Android's notification settings. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  cancelReminders(): Promise<void>;
}

let lastOperation = Promise.resolve();

/** Without the queue, a replacement in progress could schedule reminders after a sign-out. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function scheduleReminder({ id, triggersAt, ...content }: Reminder): Promise<string> {
  return scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggersAt, channelId: CHANNEL_ID },
  });
}

export const nativeReminders: RemindersGateway = {
  replaceReminders: (reminders, channelName) =>
    enqueueOperation(async () => {
      await cancelAllScheduledNotificationsAsync();
      if (Platform.OS === 'android') {
        const channel = { name: channelName, importance: AndroidImportance.HIGH };
        await setNotificationChannelAsync(CHANNEL_ID, channel);
      }
      await Promise.all(reminders.map(scheduleReminder));
    }),

  cancelReminders: () => enqueueOperation(() => cancelAllScheduledNotificationsAsync()),
};
