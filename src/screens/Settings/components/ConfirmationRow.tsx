import { useTranslation } from 'react-i18next';

import { RowBanner } from './RowBanner';
import { ToggleRow } from '../../../components/ui';
import { useConfirmationSetting } from '../../../hooks/settings/useConfirmationSetting';

export function ConfirmationRow() {
  const { t } = useTranslation('settings');
  const { isEnabled, setIsEnabled, errorMessage } = useConfirmationSetting();

  return (
    <>
      <ToggleRow
        icon="finger-print-outline"
        title={t('confirmation.title')}
        subtitle={t('confirmation.hint')}
        value={isEnabled}
        onChange={setIsEnabled}
      />
      <RowBanner tone="danger" message={errorMessage} />
    </>
  );
}
