import type { Notification } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicIcon } from './components/TopicIcon';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { Card, Typography } from '../../components/ui';
import { useNotification } from '../../hooks/inbox/useInbox';
import { useOwnMembership } from '../../hooks/useOwnAccess';
import { usePhoneTimeFormatter } from '../../hooks/useTimeFormatter';
import type { ScreenProps } from '../../navigation/types';
import { capitalizeText, joinCaption } from '../../utils/text';

function NotificationCard({ notification }: { notification: Notification }) {
  const spaceName = useOwnMembership(notification.spaceId)?.spaceName;
  const arrivalTime = usePhoneTimeFormatter().formatDayAndTime(notification.createdAt);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <TopicIcon topic={notification.topic} />
        <Typography variant="caption" color="secondary" className="flex-1">
          {joinCaption(spaceName, capitalizeText(arrivalTime))}
        </Typography>
      </View>
      <Typography role="heading" variant="subtitle">
        {notification.title}
      </Typography>
      <Typography selectable>{notification.body}</Typography>
    </Card>
  );
}

export function NotificationDetailScreen({ route }: ScreenProps<'NotificationDetail'>) {
  const { t } = useTranslation('inbox');
  const notification = useNotification(route.params.notificationId);
  const isAnnouncement = notification.data?.topic === 'announcement';

  return (
    <Page title={t(isAnnouncement ? 'detail.announcement' : 'detail.notification')}>
      {notification.data ? (
        <NotificationCard notification={notification.data} />
      ) : (
        <LoadStatus state={notification} />
      )}
    </Page>
  );
}
