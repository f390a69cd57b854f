import { DELIVERY_TIMEOUT_MS, resumeAnnouncements } from './resumeAnnouncements';
import { sendAnnouncement } from './sendAnnouncement';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createAnnouncementFunctions(builder: FunctionBuilder) {
  const timeoutSeconds = DELIVERY_TIMEOUT_MS / 1000;
  return {
    sendAnnouncement: builder.buildCallable('sendAnnouncement', sendAnnouncement, {
      timeoutSeconds,
    }),
    resumeAnnouncements: builder.buildScheduledJob(resumeAnnouncements, {
      schedule: '*/10 * * * *',
      timeoutSeconds,
    }),
  };
}
