import type { Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { useLockNavigation } from './useLockNavigation';
import { useLocks } from './useLocks';
import { findLockIssue, type LockIssue } from '../../utils/lockIssue';
import { useNow } from '../useNow';
import { useTimeFormatter } from '../useTimeFormatter';

interface LockAlert {
  lockId: string;
  issue: LockIssue;
  message: string;
  showLock: () => void;
}

/** One alert for each lock of the space that needs a manager's attention. */
export function useLockAlerts({ spaceId, timezone }: Membership): LockAlert[] {
  const { t } = useTranslation('locks');
  const now = useNow();
  const { formatDayAndTime } = useTimeFormatter(timezone);
  const navigateToLock = useLockNavigation();

  return (useLocks(spaceId).data ?? []).flatMap((lock) => {
    const issue = findLockIssue(lock, now);
    if (!issue) return [];
    const time = formatDayAndTime(lock.jammedAt ?? lock.lastPolledAt ?? lock.createdAt);
    const message = t(`alert.${issue}`, { name: lock.name, time });
    return { lockId: lock.id, issue, message, showLock: () => navigateToLock(lock) };
  });
}
