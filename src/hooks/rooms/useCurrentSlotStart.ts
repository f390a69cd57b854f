import { getSlotStart } from '@soleira/domain';

import { useNow } from '../useNow';

/** Server time rounded down to a slot. Availability changes only then, so memos depend on it. */
export function useCurrentSlotStart(timezone: string): number {
  return getSlotStart(useNow(), timezone);
}
