import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { resolvePeople } from './resolvePeople';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';

/** Names the people to whom events, audit entries and bookings refer by id. */
export async function getPeople(
  context: CallerContext,
  { spaceId, userIds }: CallableRequest<'getPeople'>
): Promise<CallableResponse<'getPeople'>> {
  await requireManager(context, spaceId);
  return { people: await resolvePeople(context, spaceId, userIds) };
}
