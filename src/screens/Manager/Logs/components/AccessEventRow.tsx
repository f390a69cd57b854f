import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultBadge } from './ResultBadge';
import { Avatar, Badge, Card, Touchable, Typography } from '../../../../components/ui';
import type { AccessLogEntry } from '../../../../hooks/logs/useAccessLog';
import type { People } from '../../../../hooks/manager/usePeople';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../../utils/text';

interface AccessEventRowProps {
  entry: AccessLogEntry;
  people: People;
  timezone: string;
  onPress: () => void;
}

export function AccessEventRow({ entry, people, timezone, onPress }: AccessEventRowProps) {
  const { t } = useTranslation('logs');
  const { formatTime } = useTimeFormatter(timezone);
  const { sharedBy, confirmed, isAfterRevocation, missingReceiptCount } = entry;
  const name = people.getName(entry.userId);

  return (
    <Card>
      <Touchable onPress={onPress} className="flex-row gap-3 px-4 py-3.5">
        <Avatar name={name} />
        <View className="flex-1">
          <View className="flex-row items-start gap-2">
            <Typography variant="bodyBold" className="min-w-[40%] flex-1">
              {name}
            </Typography>
            <ResultBadge result={entry.result} />
          </View>
          <Typography variant="caption" color="secondary">
            {joinCaption(
              formatTime(entry.at, 'clock'),
              entry.doorName,
              entry.grantId === null && t('access.test')
            )}
          </Typography>
          {sharedBy !== null && (
            <Typography variant="caption" color="secondary">
              {t('access.invitedBy', { name: people.getName(sharedBy) })}
            </Typography>
          )}
          {(isAfterRevocation || !confirmed || missingReceiptCount > 0) && (
            <View className="flex-row flex-wrap gap-1.5 pt-2">
              {isAfterRevocation && (
                <Badge tone="danger" icon="alert-circle" label={t('access.afterRevocation')} />
              )}
              {!confirmed && <Badge icon="help-circle" label={t('access.unconfirmed')} />}
              {missingReceiptCount > 0 && (
                <Badge
                  tone="warning"
                  icon="warning"
                  label={t('access.gap', { count: missingReceiptCount })}
                />
              )}
            </View>
          )}
        </View>
      </Touchable>
    </Card>
  );
}
