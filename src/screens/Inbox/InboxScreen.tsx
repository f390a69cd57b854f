import { useTranslation } from 'react-i18next';

import { InvitationCard } from './components/InvitationCard';
import { NotificationRow } from './components/NotificationRow';
import { ListPage } from '../../components/Page';
import { PushPermissionOffer } from '../../components/PushPermissionOffer';
import { Banner, IconButton, SectionTitle } from '../../components/ui';
import { useInbox, useMarkAllRead } from '../../hooks/inbox/useInbox';
import { useInboxBadgeCount } from '../../hooks/inbox/useInboxBadgeCount';
import { useNotificationOpener } from '../../hooks/inbox/useNotificationOpener';
import { useIsOnline } from '../../hooks/useConnectivity';
import { usePhoneTimeFormatter } from '../../hooks/useTimeFormatter';

export function InboxScreen() {
  const { t } = useTranslation(['inbox', 'common']);
  const isOnline = useIsOnline();
  const formatter = usePhoneTimeFormatter();
  const { invitations, notifications } = useInbox();
  const hasUnread = useInboxBadgeCount() > 0;
  const markAllRead = useMarkAllRead();
  const openNotification = useNotificationOpener();
  const hasInvitations = invitations.length > 0;

  return (
    <ListPage
      title={t('common:tabs.inbox')}
      headerAction={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            label={t('markAllRead')}
            isDisabled={!isOnline || markAllRead.isPending}
            onPress={markAllRead.run}
          />
        )
      }
      toolbar={<Banner tone="danger" message={markAllRead.errorMessage} />}
      listHeader={
        <>
          {hasInvitations && <SectionTitle title={t('invitation.section')} />}
          {invitations.map((invitation) => (
            <InvitationCard key={invitation[0].id} invitation={invitation} />
          ))}
          <PushPermissionOffer message={t('pushOffer')} />
        </>
      }
      list={notifications}
      getSectionTitle={({ createdAt }) => formatter.formatDay(createdAt, 'longDate')}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification({ ...notification, notificationId: notification.id })}
        />
      )}
      emptyMessage={
        hasInvitations
          ? null
          : { icon: 'mail-open-outline', title: t('empty.title'), message: t('empty.message') }
      }
    />
  );
}
