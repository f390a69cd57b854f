import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, ItemRow, showToast } from '../../../../components/ui';
import { useBlockRemoval } from '../../../../hooks/agenda/useAgendaActions';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { useLocale } from '../../../../hooks/useLocale';
import type { AgendaBlock } from '../../../../utils/agendaItems';
import { formatLongInterval } from '../../../../utils/timeRanges';

interface UnblockSheetProps {
  block: AgendaBlock;
  timezone: string;
  onClose: () => void;
}

export function UnblockSheet({ block, timezone, onClose }: UnblockSheetProps) {
  const { t } = useTranslation('agenda');
  const locale = useLocale();
  const isOnline = useIsOnline();
  const removal = useBlockRemoval(block.id, () => {
    onClose();
    showToast(t('unblock.done'));
  });

  return (
    <ConfirmSheet
      title={t('unblock.title', { name: block.name })}
      message={t('unblock.message')}
      confirmButton={{
        label: t('unblock.action'),
        onPress: removal.run,
        isDisabled: !isOnline,
        isPending: removal.isPending,
      }}
      dismissLabel={t('unblock.dismiss')}
      errorMessage={removal.errorMessage}
      onClose={onClose}>
      <View className="-mx-4">
        <ItemRow
          icon="construct-outline"
          iconTone="warning"
          title={formatLongInterval(block, { locale, timezone })}
          subtitle={block.reason}
        />
      </View>
    </ConfirmSheet>
  );
}
