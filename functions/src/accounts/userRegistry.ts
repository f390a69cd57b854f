import { randomUUID } from 'node:crypto';

import { inferLocaleFromPhone, type User } from '@soleira/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../firestore/collections';
import { findDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/** The id is the E.164 number, which makes a number unique among users. */
interface UserPhone {
  id: string;
  userId: string;
}

export function getUserPhones(firestore: Firestore): CollectionReference<UserPhone> {
  return getCollection(firestore, 'userPhones');
}

export async function findUserByPhone(
  context: Pick<ServerContext, 'firestore' | 'collections'>,
  phone: string
): Promise<User | undefined> {
  const userPhone = await findDocument(context, getUserPhones(context.firestore).doc(phone));
  return userPhone && findDocument(context, context.collections.users.doc(userPhone.userId));
}

/** Call after `findUserByPhone` found nothing in the same transaction. */
export function addUser(
  scope: Pick<TransactionScope, 'firestore' | 'collections' | 'transaction' | 'now'>,
  { phone, displayName }: Pick<User, 'phone' | 'displayName'>
): User {
  const user: User = {
    id: randomUUID(),
    phone,
    displayName,
    photoUrl: null,
    locale: inferLocaleFromPhone(phone),
    createdAt: scope.now,
  };
  scope.transaction.create(scope.collections.users.doc(user.id), user);
  scope.transaction.create(getUserPhones(scope.firestore).doc(phone), {
    id: phone,
    userId: user.id,
  });
  return user;
}
