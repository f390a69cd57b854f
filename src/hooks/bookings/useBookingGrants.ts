import { isBookerGrant, type Grant } from '@soleira/domain';

import { useOwnGrants } from '../useOwnAccess';

/** The booker's active grant for each door of the room; undefined while grants load. */
export function useBookingGrants(bookingId: string): Grant[] | undefined {
  return useOwnGrants().data?.filter(
    (grant) => grant.bookingId === bookingId && grant.status === 'active' && isBookerGrant(grant)
  );
}
