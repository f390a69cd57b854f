import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultBadge } from './ResultBadge';
import { Avatar, Banner, BottomSheet, Button, ItemRow } from '../../../../components/ui';
import type { AccessLogEntry } from '../../../../hooks/logs/useAccessLog';
import type { People } from '../../../../hooks/manager/usePeople';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import { capitalizeText, joinCaption } from '../../../../utils/text';

interface AccessEventSheetProps {
  entry: AccessLogEntry;
  people: People;
  timezone: string;
  onSelectPerson: () => void;
  onClose: () => void;
}

export function AccessEventSheet({
  entry,
  people,
  timezone,
  onSelectPerson,
  onClose,
}: AccessEventSheetProps) {
  const { t } = useTranslation('logs');
  const { formatDayAndTime } = useTimeFormatter(timezone);
  const { userId, sharedBy, channel, missingReceiptCount } = entry;

  function selectPerson() {
    onClose();
    onSelectPerson();
  }

  return (
    <BottomSheet
      title={entry.doorName}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={t('access.filterByPerson')} onPress={selectPerson} />
      }>
      <View className="-mx-4">
        <ItemRow
          icon={channel === 'ble' ? 'bluetooth' : 'globe-outline'}
          title={capitalizeText(formatDayAndTime(entry.at))}
          subtitle={joinCaption(
            t(`access.channel.${channel}`),
            entry.grantId === null && t('access.test')
          )}
          trailing={<ResultBadge result={entry.result} />}
        />
        <ItemRow
          leading={<Avatar name={people.getName(userId)} />}
          title={people.getName(userId)}
          subtitle={people.getPhone(userId)}
        />
        {sharedBy !== null && (
          <ItemRow
            icon="key-outline"
            title={t('access.invitedBy', { name: people.getName(sharedBy) })}
            subtitle={people.getPhone(sharedBy)}
          />
        )}
      </View>
      {entry.isAfterRevocation && (
        <Banner tone="danger" message={t('access.afterRevocationNote')} />
      )}
      {missingReceiptCount > 0 && (
        <Banner tone="warning" message={t('access.gapNote', { count: missingReceiptCount })} />
      )}
      <Banner
        tone="navy"
        message={t(entry.confirmed ? 'access.confirmedNote' : 'access.unconfirmedNote')}
      />
    </BottomSheet>
  );
}
