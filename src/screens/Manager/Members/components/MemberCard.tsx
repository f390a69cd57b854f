import { formatPhone, type Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MembershipStatusBadge } from './MembershipStatusBadge';
import { Avatar, Badge, Card, Typography } from '../../../../components/ui';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';

export function MemberCard({ membership }: { membership: Membership }) {
  const { displayName, phone, status, createdAt, timezone } = membership;
  const { t } = useTranslation('members');
  const { formatTime } = useTimeFormatter(timezone);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <Typography role="heading" variant="subtitle">
            {displayName || t('deletedAccount')}
          </Typography>
          {phone !== '' && (
            <Typography color="secondary" selectable>
              {formatPhone(phone)}
            </Typography>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <MembershipStatusBadge status={status} />
        <Badge label={t('detail.addedOn', { date: formatTime(createdAt, 'dateWithYear') })} />
      </View>
    </Card>
  );
}
