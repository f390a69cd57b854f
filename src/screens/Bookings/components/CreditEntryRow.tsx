import { useNavigation } from '@react-navigation/native';
import { formatDuration, type CreditEntry } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ItemRow, Typography } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';

interface CreditEntryRowProps {
  entry: CreditEntry;
  timezone: string;
  canOpenBooking: boolean;
}

export function CreditEntryRow({ entry, timezone, canOpenBooking }: CreditEntryRowProps) {
  const { t } = useTranslation('credits');
  const navigation = useNavigation();
  const { formatInterval } = useTimeFormatter(timezone);
  const { bookingId, bookingStartsAt: startsAt, bookingEndsAt: endsAt, deltaMinutes } = entry;
  const bookingTime = startsAt !== null && endsAt !== null && formatInterval({ startsAt, endsAt });
  const isCredit = deltaMinutes > 0;
  const openBooking =
    canOpenBooking && bookingId !== null
      ? () => navigation.navigate(ROUTES.BOOKING_DETAIL, { bookingId })
      : undefined;

  return (
    <Card>
      <ItemRow
        title={joinCaption(t(`kinds.${entry.kind}`), entry.roomName)}
        subtitle={[bookingTime, entry.note].filter(Boolean).join('\n')}
        onPress={openBooking}
        trailing={
          <View className="shrink">
            <Typography
              variant="bodyBold"
              color={isCredit ? 'success' : 'primary'}
              className="text-right">
              {`${isCredit ? '+' : '−'}${formatDuration(Math.abs(deltaMinutes))}`}
            </Typography>
            <Typography variant="caption" color="secondary" className="text-right">
              {t('balanceAfter', { duration: formatDuration(entry.balanceMinutes) })}
            </Typography>
          </View>
        }
      />
    </Card>
  );
}
