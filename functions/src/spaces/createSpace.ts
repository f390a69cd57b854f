import { randomUUID } from 'node:crypto';

import { buildMembership, type Membership, type Space } from '@soleira/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { addUser, findUserByPhone } from '../accounts/userRegistry';
import { createCollections } from '../firestore/collections';

interface NewSpace extends Pick<Space, 'name' | 'kind' | 'timezone'> {
  /** E.164. */
  managerPhone: string;
  managerName: string;
}

/** An operator action, run by `npm run create-space`; no callable exposes it. */
export function createSpace(
  firestore: Firestore,
  { managerPhone, managerName, ...spaceFields }: NewSpace,
  now: number
): Promise<{ space: Space; manager: Membership }> {
  const collections = createCollections(firestore);
  const space: Space = {
    id: randomUUID(),
    ...spaceFields,
    bookableHours: null,
    receptionPhone: null,
    createdAt: now,
  };
  const profile = { phone: managerPhone, displayName: managerName };

  return firestore.runTransaction(async (transaction) => {
    const scope = { firestore, collections, transaction, now };
    const user = (await findUserByPhone(scope, managerPhone)) ?? addUser(scope, profile);
    const manager = buildMembership(space, {
      ...profile,
      userId: user.id,
      role: 'manager',
      usesCredits: false,
      createdAt: now,
    });
    transaction.create(collections.spaces.doc(space.id), space);
    transaction.create(collections.memberships.doc(manager.id), manager);
    return { space, manager };
  });
}
