import { listPendingInvitations, type Invitation, type Notification } from '@soleira/domain';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import {
  buildNotificationQuery,
  buildNotificationsQuery,
  markAllNotificationsRead,
} from '../../services/inboxService';
import { useAction, type Action } from '../useAction';
import { useLiveDocument, type LiveData } from '../useLiveData';
import { useNow } from '../useNow';
import { useOwnGrants } from '../useOwnAccess';
import { usePagedList, type PagedList } from '../usePagedList';

interface Inbox {
  invitations: Invitation[];
  /** Omits those that only announce one of `invitations`. */
  notifications: PagedList<Notification>;
}

function useNotifications(): PagedList<Notification> {
  return usePagedList(buildNotificationsQuery(useRuntime().firestore, useAccount().userId));
}

export function useInbox(): Inbox {
  const invitations = listPendingInvitations(useOwnGrants().data ?? [], useNow());
  const notifications = useNotifications();

  const pendingGrantIds = new Set(invitations.flat().map(({ id }) => id));
  const data = notifications.data?.filter(
    ({ topic, refId }) => topic !== 'invitation_received' || !pendingGrantIds.has(refId)
  );
  return { invitations, notifications: { ...notifications, data } };
}

/** Looks in the saved list first, so the notification is available offline. */
export function useNotification(notificationId: string): LiveData<Notification> {
  const listedNotification = useNotifications().data?.find(({ id }) => id === notificationId);
  const document = useLiveDocument(buildNotificationQuery(useRuntime().firestore, notificationId));
  return { ...document, data: listedNotification ?? document.data ?? undefined };
}

export function useMarkAllRead(): Action {
  const { firestore } = useRuntime();
  const { userId } = useAccount();
  return useAction(() => markAllNotificationsRead(firestore, userId));
}
