import { userSchema, type Locale, type User } from '@soleira/domain';
import { doc, updateDoc, type Firestore } from 'firebase/firestore';

import { withTimeout } from '../utils/withTimeout';
import { getCollection } from './backend/collections';
import type { DocumentQuery } from './backend/liveSources';

const WRITE_TIMEOUT_MS = 20_000;

export function buildUserQuery(firestore: Firestore, userId: string): DocumentQuery<User> {
  return { reference: doc(getCollection(firestore, 'users'), userId), schema: userSchema };
}

export function updateUserLocale(
  firestore: Firestore,
  userId: string,
  locale: Locale
): Promise<void> {
  return updateDoc(buildUserQuery(firestore, userId).reference, { locale });
}

export function updateDisplayName(
  firestore: Firestore,
  userId: string,
  displayName: string
): Promise<void> {
  const { reference } = buildUserQuery(firestore, userId);
  return withTimeout('updateDisplayName', WRITE_TIMEOUT_MS, updateDoc(reference, { displayName }));
}
