import { useTranslation } from 'react-i18next';

import { Card, ItemRow, Spinner } from '../../../components/ui';
import { useHasScanResults } from '../../../hooks/opening/useLockScan';

export function ManualScanCard({
  isScanning,
  onPress,
}: {
  isScanning: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('keys');
  const hasScanResults = useHasScanResults();
  return (
    <Card>
      {isScanning ? (
        <ItemRow
          icon="bluetooth"
          iconTone="brand"
          title={t(hasScanResults ? 'manualScan.noneFound' : 'manualScan.scanning')}
          subtitle={t('manualScan.scanningHint')}
          trailing={<Spinner />}
        />
      ) : (
        <ItemRow
          icon="bluetooth"
          iconTone="brand"
          title={t('manualScan.action')}
          subtitle={t('manualScan.explanation')}
          onPress={onPress}
        />
      )}
    </Card>
  );
}
