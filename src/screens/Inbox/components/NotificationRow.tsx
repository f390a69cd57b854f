import type { Notification } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicIcon } from './TopicIcon';
import { Card, ItemRow, Touchable, Typography } from '../../../components/ui';
import { usePhoneTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption, removeBlankLines } from '../../../utils/text';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { topic, title, body, read, createdAt } = notification;
  const { t } = useTranslation('inbox');
  const clockTime = usePhoneTimeFormatter().formatTime(createdAt, 'clock');

  return (
    <Card>
      <Touchable
        accessibilityLabel={joinCaption(!read && t('unread'), title, body, clockTime)}
        onPress={onPress}>
        <ItemRow
          leading={<TopicIcon topic={topic} />}
          title={title}
          subtitle={removeBlankLines(body)}
          subtitleLineCount={3}
          trailing={
            <View className="items-end gap-1.5">
              <Typography variant={read ? 'caption' : 'label'} color={read ? 'secondary' : 'brand'}>
                {clockTime}
              </Typography>
              {!read && <View className="size-2.5 rounded-full bg-brand" />}
            </View>
          }
        />
      </Touchable>
    </Card>
  );
}
