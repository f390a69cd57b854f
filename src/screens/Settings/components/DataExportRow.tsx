import { useTranslation } from 'react-i18next';

import { RowBanner } from './RowBanner';
import { ItemRow, Spinner } from '../../../components/ui';
import { useDataExport } from '../../../hooks/settings/useDataExport';
import { useIsOnline } from '../../../hooks/useConnectivity';

export function DataExportRow() {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const dataExport = useDataExport();

  return (
    <>
      <ItemRow
        icon="download-outline"
        title={t('export.title')}
        subtitle={t('export.hint')}
        trailing={dataExport.isPending ? <Spinner /> : undefined}
        isDisabled={!isOnline}
        onPress={dataExport.run}
      />
      <RowBanner tone="danger" message={dataExport.errorMessage} />
    </>
  );
}
