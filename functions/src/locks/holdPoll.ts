import type { Lock, LockState } from '@soleira/domain';
import { SYNC_HOLD_MS, type RemoteCommand } from '@soleira/lock-protocol';

import { waitForResult, type Unsubscribe } from './waitForResult';
import { createPendingCommandQuery } from '../openings/lockCommands';
import type { ServerContext } from '../runtime/context';
import type { HttpResponse } from '../runtime/functionBuilder';

/** What ended a held poll. */
interface PollUpdate {
  commands?: RemoteCommand[];
  state?: LockState;
}

/** Waits until there is a command or a newer state for the lock, it disconnects, or the poll ends. */
export async function holdPoll(
  context: ServerContext,
  lock: Lock,
  response: HttpResponse
): Promise<PollUpdate> {
  if (response.closed) return {};

  const update = await waitForResult<PollUpdate>(SYNC_HOLD_MS, (onUpdate, onError) => {
    const endPoll = () => onUpdate({});
    response.once('close', endPoll);
    return lock.doorId === null
      ? [watchSetup(context, lock.id, endPoll, onError)]
      : watchDoor(context, lock, lock.doorId, onUpdate, onError);
  });
  return update ?? {};
}

function watchSetup(
  context: ServerContext,
  lockId: string,
  onChange: () => void,
  onError: (error: Error) => void
): Unsubscribe {
  return context.collections.locks.doc(lockId).onSnapshot((snapshot) => {
    const lock = snapshot.data();
    if (lock?.doorId || lock?.removedAt) onChange();
  }, onError);
}

function watchDoor(
  context: ServerContext,
  lock: Lock,
  doorId: string,
  onUpdate: (update: PollUpdate) => void,
  onError: (error: Error) => void
): Unsubscribe[] {
  return [
    createPendingCommandQuery(context, lock.id).onSnapshot(({ docs }) => {
      if (docs.length > 0) onUpdate({ commands: docs.map((document) => document.data()) });
    }, onError),
    context.collections.lockStates.doc(doorId).onSnapshot((snapshot) => {
      const state = snapshot.data();
      if (state && state.version > lock.reportedStateVersion) onUpdate({ state });
    }, onError),
  ];
}
