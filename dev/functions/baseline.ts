import { FUNCTIONS_REGION } from '@soleira/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';

/** The benchmark's unit: a callable that makes one Firestore read and nothing else. */
export function createBaselineCallable(firestore: Firestore) {
  return onCall({ region: FUNCTIONS_REGION }, async ({ auth }) => {
    const { exists } = await firestore.doc(`users/${auth?.uid}`).get();
    return { exists };
  });
}
