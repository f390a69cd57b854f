import { deriveId } from '../firestore/ids';

/** The id of an attempt's event, and of its command if it went over the internet. */
export function deriveAttemptDocumentId(attempt: { userId: string; attemptId: string }): string {
  return deriveId('attempt', attempt.userId, attempt.attemptId);
}
