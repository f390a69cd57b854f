import { useOwnMembership } from '../useOwnAccess';

export function useIsResidential(spaceId: string): boolean {
  return useOwnMembership(spaceId)?.spaceKind === 'residential';
}
