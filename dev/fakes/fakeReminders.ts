import type { Reminder, RemindersGateway } from '../../src/gateways/reminders';

interface FakeReminders extends RemindersGateway {
  listReminders(): Reminder[];
}

export function createFakeReminders(): FakeReminders {
  let scheduledReminders: Reminder[] = [];
  return {
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    async cancelReminders() {
      scheduledReminders = [];
    },
    listReminders: () => scheduledReminders,
  };
}
