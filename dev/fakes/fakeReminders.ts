import type { RemindersGateway } from '../../src/gateways/reminders';

export function createFakeReminders(): RemindersGateway {
  return { cancelReminders: async () => undefined };
}
