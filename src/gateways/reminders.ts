import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';

export interface RemindersGateway {
  cancelReminders(): Promise<void>;
}

export const nativeReminders: RemindersGateway = {
  cancelReminders: cancelAllScheduledNotificationsAsync,
};
