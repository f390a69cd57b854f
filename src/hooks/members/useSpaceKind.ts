import type { SpaceKind } from '@soleira/domain';

import { useOwnMembership } from '../useOwnAccess';

/** Selects the wording: members of a coworking space, or residents. */
export function useSpaceKind(spaceId: string): SpaceKind {
  return useOwnMembership(spaceId)?.spaceKind ?? 'coworking';
}
