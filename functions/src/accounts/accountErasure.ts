import {
  DomainError,
  ERASED_MEMBER_IDENTITY,
  LIVE_GRANT_STATUSES,
  type Grant,
  type Membership,
  type User,
} from '@soleira/domain';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';

import { getUserPhones } from './userRegistry';
import { findDocument, queryDocuments, queryPages, updateDocument } from '../firestore/documents';
import { revokeGrants } from '../grants/reduceGrants';
import { deletePhoto } from '../photos/photoStore';
import type { CallerContext, ServerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';
import { runTransaction } from '../runtime/transaction';

const PAGE_SIZE = 300;

/** Removed memberships included. Not limited, because every one holds the name and number. */
export function listUserMemberships(context: ServerContext, userId: string): Promise<Membership[]> {
  return queryDocuments(context, context.collections.memberships.where('userId', '==', userId));
}

/** The user's grants, of any status, that still hold the name and number. */
function createUnerasedGrantQuery({ collections }: ServerContext, user: User): Query<Grant> {
  return collections.grants.where('userId', '==', user.id).where('inviteePhone', '==', user.phone);
}

/** Call after removing the memberships: the live grants that remain are a guest's, with no shares. */
export async function eraseGrants(context: ServerContext, user: User): Promise<void> {
  const query = createUnerasedGrantQuery(context, user).limit(PAGE_SIZE);

  await runPagedTransactions(context, PAGE_SIZE, async (scope) => {
    const grants = await queryDocuments(scope, query);
    const liveGrants = grants.filter((grant) =>
      LIVE_GRANT_STATUSES.some((status) => status === grant.status)
    );
    await revokeGrants(scope, liveGrants);
    for (const { id } of grants) {
      updateDocument(scope.transaction, scope.collections.grants.doc(id), {
        holderName: '',
        inviteePhone: '',
      });
    }
    return grants.length;
  });
}

export async function deleteNotifications(context: CallerContext): Promise<void> {
  const { notifications } = context.collections;
  const query = notifications.where('userId', '==', context.caller.userId);

  for await (const page of queryPages(query, PAGE_SIZE)) {
    const batch = context.firestore.batch();
    for (const { id } of page) batch.delete(notifications.doc(id));
    await batch.commit();
  }
}

/** Signing in again recreates the Auth user, so this does not prevent a retry. */
export async function deleteAuthUser({ auth, caller }: CallerContext): Promise<void> {
  try {
    await auth.deleteUser(caller.userId);
  } catch (error) {
    const isAbsent = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAbsent) throw error;
  }
}

/** Erases the last copies of the name and number, and signs every device out. */
export function eraseProfile(context: CallerContext): Promise<void> {
  const { firestore, collections, caller } = context;
  const userReference = collections.users.doc(caller.userId);

  return runTransaction(context, async (scope) => {
    const user = await findDocument(scope, userReference);
    if (!user) return;

    const [memberships, devices, spaces, newGrants] = await Promise.all([
      listUserMemberships(scope, user.id),
      queryDocuments(scope, collections.devices.where('userId', '==', user.id)),
      queryDocuments(scope, collections.spaces.where('receptionPhone', '==', user.phone)),
      queryDocuments(scope, createUnerasedGrantQuery(scope, user).limit(1)),
    ]);
    if (newGrants.length > 0 || memberships.some(({ status }) => status !== 'removed')) {
      const message = `User ${user.id} was invited during the deletion; retry the request`;
      throw new DomainError('server_busy', message);
    }

    for (const { id } of memberships) {
      updateDocument(scope.transaction, collections.memberships.doc(id), ERASED_MEMBER_IDENTITY);
    }
    for (const { id } of spaces) {
      updateDocument(scope.transaction, collections.spaces.doc(id), { receptionPhone: null });
    }
    for (const { id } of devices) scope.transaction.delete(collections.devices.doc(id));
    if (user.photoUrl) deletePhoto(scope, user.photoUrl);
    scope.transaction.delete(getUserPhones(firestore).doc(user.phone));
    scope.transaction.delete(userReference);
  });
}
