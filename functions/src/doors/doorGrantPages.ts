import type { Grant } from '@soleira/domain';
import type { Query } from 'firebase-admin/firestore';

import { createLiveGrantQuery } from '../grants/grantQueries';
import type { ServerContext } from '../runtime/context';

/** The most grants that one transaction rewrites. */
export const GRANT_PAGE_SIZE = 400;

export function createDoorGrantPageQuery(context: ServerContext, doorId: string): Query<Grant> {
  return createLiveGrantQuery(context).where('doorId', '==', doorId).limit(GRANT_PAGE_SIZE);
}
