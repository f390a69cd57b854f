import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildUnreadNotificationsQuery } from '../../services/inboxService';
import { useLiveList } from '../useLiveData';

/** The badge shows one digit, so a higher count would only cost reads. */
const MAX_UNREAD_COUNT = 10;

export function useInboxBadgeCount(): number {
  const { firestore } = useRuntime();
  const { userId } = useAccount();
  const unread = useLiveList(buildUnreadNotificationsQuery(firestore, userId, MAX_UNREAD_COUNT));
  return unread.data?.length ?? 0;
}
