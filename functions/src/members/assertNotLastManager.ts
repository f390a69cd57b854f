import { DomainError, isActiveManager, type Membership } from '@soleira/domain';

import { createActiveManagerQuery } from './authorization';
import { queryDocuments } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';

/** Throws `last_manager` if the space would have no active manager without `membership`. */
export async function assertNotLastManager(
  context: ServerContext,
  membership: Membership
): Promise<void> {
  if (!isActiveManager(membership)) return;

  const { spaceId, spaceName, userId } = membership;
  const managerQuery = createActiveManagerQuery(context, spaceId).limit(2);
  const managers = await queryDocuments(context, managerQuery);
  if (managers.every((manager) => manager.userId === userId)) {
    throw new DomainError(
      'last_manager',
      `User ${userId} is the only active manager of space ${spaceId}`,
      { spaceName }
    );
  }
}
