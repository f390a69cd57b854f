import {
  accessEventSchema,
  MAX_DOORS_PER_SPACE,
  type AccessEvent,
  type LockState,
} from '@soleira/domain';
import { limit, onSnapshot, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { RECENT_OPENING_COUNT } from './recentOpenings';
import { logError } from '../../utils/logError';
import { getCollection } from '../backend/collections';
import type { ListQuery } from '../backend/liveSources';

/** An archived door keeps its LockState. */
const MAX_LOCK_STATE_COUNT = 5 * MAX_DOORS_PER_SPACE;

export function buildRecentOpeningsQuery(
  firestore: Firestore,
  userId: string,
  doorId: string
): ListQuery<AccessEvent> {
  return {
    key: `recentOpenings.${doorId}`,
    query: query(
      getCollection(firestore, 'accessEvents'),
      where('userId', '==', userId),
      where('doorId', '==', doorId),
      orderBy('at', 'desc'),
      limit(RECENT_OPENING_COUNT)
    ),
    schema: accessEventSchema,
  };
}

/** Reports every LockState of the space, and then those that change. Returns a function that unsubscribes. */
export function watchLockStates(
  firestore: Firestore,
  spaceId: string,
  listener: (changedStates: LockState[]) => void
): () => void {
  return onSnapshot(
    query(
      getCollection(firestore, 'lockStates'),
      where('spaceId', '==', spaceId),
      limit(MAX_LOCK_STATE_COUNT)
    ),
    (snapshot) => listener(snapshot.docChanges().map((change) => change.doc.data())),
    (error) => {
      // A suspension or a sign-out ends the listener before the app learns of it.
      if (error.code !== 'permission-denied') logError(error);
    }
  );
}
