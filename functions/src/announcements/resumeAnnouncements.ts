import { MINUTE_MS } from '@soleira/domain';
import * as logger from 'firebase-functions/logger';

import { deliverAnnouncement } from './deliverAnnouncement';
import { toTimestamp } from '../firestore/collections';
import { queryDocuments } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';

export const DELIVERY_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_ANNOUNCEMENTS_PER_RUN = 100;

/** Finishes the deliveries that a `sendAnnouncement` call left incomplete and nobody retried. */
export async function resumeAnnouncements(context: ServerContext): Promise<void> {
  const query = context.collections.announcements
    .where('deliveredAt', '==', null)
    .where('createdAt', '<=', toTimestamp(context.getTime() - DELIVERY_TIMEOUT_MS))
    .limit(MAX_ANNOUNCEMENTS_PER_RUN);

  for (const { id } of await queryDocuments(context, query)) {
    // A failing announcement stays first in the results, so a rejection would block the others.
    await deliverAnnouncement(context, id).catch((error: unknown) =>
      logger.error(`Delivering announcement ${id} failed`, error)
    );
  }
}
