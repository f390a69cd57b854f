import type { Announcement } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Card, ItemRow, Touchable, Typography } from '../../../../components/ui';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import { capitalizeText, joinCaption, removeBlankLines } from '../../../../utils/text';

interface AnnouncementRowProps {
  announcement: Announcement;
  onPress: () => void;
}

export function AnnouncementRow({ announcement, onPress }: AnnouncementRowProps) {
  const { t } = useTranslation('announcements');
  const { spaceKind, timezone } = useManagedSpace(announcement.spaceId);
  const { formatDayAndTime } = useTimeFormatter(timezone);
  const { title, body, recipientCount, createdAt, deliveredAt } = announcement;
  const isDelivered = deliveredAt !== null;

  return (
    <Card>
      <Touchable onPress={() => onPress()}>
        <ItemRow
          icon={isDelivered ? 'megaphone-outline' : 'hourglass-outline'}
          iconTone={isDelivered ? 'navy' : 'warning'}
          title={title}
          subtitle={joinCaption(
            capitalizeText(formatDayAndTime(createdAt)),
            isDelivered
              ? t(`recipients.${spaceKind}`, { count: recipientCount })
              : t('stillSending')
          )}
        />
        <Typography numberOfLines={3} className="mx-4 mb-4">
          {removeBlankLines(body)}
        </Typography>
      </Touchable>
    </Card>
  );
}
