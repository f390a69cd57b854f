import {
  unconfirmedEventSchema,
  type Grant,
  type UnconfirmedEvent,
  type UploadStatus,
} from '@soleira/domain';

import { deriveAttemptDocumentId } from './attemptIds';
import { findDocumentsByIds, isAlreadyExistsError } from '../firestore/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

export function ignoreAlreadyExistsError(error: unknown): void {
  if (!isAlreadyExistsError(error)) throw error;
}

/** Logs an attempt by the holder of `grant`, unless it already has an event. */
export async function createUnconfirmedEvent(
  context: ServerContext,
  grant: Grant,
  event: UnconfirmedEvent
): Promise<void> {
  const { userId, doorId, spaceId, sharedBy } = grant;
  const id = deriveAttemptDocumentId({ userId, attemptId: event.attemptId });
  await context.collections.accessEvents
    .doc(id)
    .create({
      ...event,
      id,
      userId,
      doorId,
      spaceId,
      sharedBy,
      confirmed: false,
      sequence: null,
      isAfterRevocation: false,
      at: Math.min(event.at, context.getTime()),
    })
    .catch(ignoreAlreadyExistsError);
}

/** Accepts an event for any grant of the caller, whatever its status now. */
export async function storeUnconfirmedEvents(
  context: CallerContext,
  items: unknown[]
): Promise<UploadStatus[]> {
  const events = items.map(parseEvent);
  const grantIds = events.flatMap((event) => event?.grantId ?? []);
  const lockIds = events.flatMap((event) => event?.lockId ?? []);
  const [grants, locks] = await Promise.all([
    findDocumentsByIds(context, context.collections.grants, grantIds),
    findDocumentsByIds(context, context.collections.locks, lockIds),
  ]);

  return Promise.all(
    events.map(async (event) => {
      if (!event) return 'rejected';
      const grant = grants.find(({ id }) => id === event.grantId);
      const lock = locks.find(({ id }) => id === event.lockId);
      if (grant?.userId !== context.caller.userId || lock?.doorId !== grant.doorId)
        return 'rejected';
      await createUnconfirmedEvent(context, grant, event);
      return 'stored';
    })
  );
}

function parseEvent(item: unknown): UnconfirmedEvent | null {
  if (!unconfirmedEventSchema.isValidSync(item)) return null;
  return unconfirmedEventSchema.cast(item, { stripUnknown: true });
}
