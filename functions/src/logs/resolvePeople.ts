import { removeDuplicates, splitIntoChunks, type Person } from '@soleira/domain';

import { findDocuments, queryDocuments } from '../firestore/documents';
import { getMembershipReference } from '../members/authorization';
import type { ServerContext } from '../runtime/context';

const MAX_PARALLEL_QUERIES = 50;

/**
 * Returns one `Person` per distinct id. Reads only the space's own memberships and grants, because
 * a user's profile is private.
 */
export async function resolvePeople(
  context: ServerContext,
  spaceId: string,
  userIds: string[]
): Promise<Person[]> {
  const distinctIds = removeDuplicates(userIds);
  const memberships = await findDocuments(
    context,
    distinctIds.map((userId) => getMembershipReference(context, spaceId, userId))
  );
  const people = memberships.map(({ userId, displayName: name, phone }) => ({
    userId,
    name,
    phone,
  }));

  const memberIds = new Set(people.map(({ userId }) => userId));
  const guestIds = distinctIds.filter((userId) => !memberIds.has(userId));
  for (const chunk of splitIntoChunks(guestIds, MAX_PARALLEL_QUERIES)) {
    const guests = await Promise.all(chunk.map((userId) => resolveGuest(context, spaceId, userId)));
    people.push(...guests);
  }
  return people;
}

async function resolveGuest(
  context: ServerContext,
  spaceId: string,
  userId: string
): Promise<Person> {
  // Only an accepted grant has a `holderName`; the descending order puts an empty one last.
  const query = context.collections.grants
    .where('spaceId', '==', spaceId)
    .where('userId', '==', userId)
    .orderBy('holderName', 'desc')
    .limit(1);
  const [grant] = await queryDocuments(context, query);
  return { userId, name: grant?.holderName ?? '', phone: grant?.inviteePhone ?? '' };
}
