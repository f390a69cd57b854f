import { getLocalDay } from '@soleira/domain';
import { useMemo } from 'react';

import { buildDatePresets } from '../../utils/datePresets';
import { useNow } from '../useNow';

export function useDatePresets(timezone: string) {
  const todayStart = getLocalDay(useNow(), timezone).startsAt;
  return useMemo(() => buildDatePresets(todayStart, timezone), [todayStart, timezone]);
}
