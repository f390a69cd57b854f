import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataExportRow } from './components/DataExportRow';
import { Page } from '../../components/Page';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ItemRow,
  RowGroup,
  Typography,
} from '../../components/ui';
import { useAccountDeletion } from '../../hooks/settings/useAccountDeletion';
import { useIsOnline } from '../../hooks/useConnectivity';
import { showToast } from '../../utils/showToast';

const CONSEQUENCES = [
  { name: 'keys', icon: 'key-outline' },
  { name: 'bookings', icon: 'calendar-outline' },
  { name: 'profile', icon: 'person-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAccountDeletion(() => showToast(t('deletion.deleted')));

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.run();
  }

  return (
    <Page
      title={t('deletion.title')}
      footer={
        <>
          <Banner tone="danger" message={deletion.errorMessage} />
          <Button
            variant="danger"
            label={t('deletion.title')}
            onPress={() => setIsConfirming(true)}
            isDisabled={!isOnline}
            isPending={deletion.isPending}
          />
        </>
      }>
      <Typography color="secondary">{t('deletion.intro')}</Typography>
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ItemRow
            key={name}
            icon={icon}
            iconTone="danger"
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Card>
        <DataExportRow />
      </Card>

      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmButton={{
            variant: 'danger',
            label: t('deletion.confirm'),
            onPress: confirmDeletion,
            isDisabled: !isOnline,
          }}
          dismissLabel={t('deletion.dismiss')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
