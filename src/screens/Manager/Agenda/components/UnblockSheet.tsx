import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import { ItemRow } from '../../../../components/ui';
import { useBlockRemoval } from '../../../../hooks/agenda/useAgendaActions';
import { useLocale } from '../../../../hooks/useLocale';
import type { AgendaBlock } from '../../../../utils/agendaItems';
import { showToast } from '../../../../utils/showToast';
import { formatLongInterval } from '../../../../utils/timeRanges';

interface UnblockSheetProps {
  block: AgendaBlock;
  timezone: string;
  onClose: () => void;
}

export function UnblockSheet({ block, timezone, onClose }: UnblockSheetProps) {
  const { t } = useTranslation('agenda');
  const locale = useLocale();
  const removal = useBlockRemoval(block.id, () => {
    onClose();
    showToast(t('unblock.done'));
  });

  return (
    <ConfirmSubmissionSheet
      title={t('unblock.title', { name: block.name })}
      message={t('unblock.message')}
      label={t('unblock.action')}
      variant="primary"
      submission={removal}
      dismissLabel={t('unblock.dismiss')}
      onClose={onClose}>
      <View className="-mx-4">
        <ItemRow
          icon="construct-outline"
          iconTone="warning"
          title={formatLongInterval(block, { locale, timezone })}
          subtitle={block.reason}
        />
      </View>
    </ConfirmSubmissionSheet>
  );
}
