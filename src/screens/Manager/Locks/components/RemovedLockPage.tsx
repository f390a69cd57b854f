import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProgressNote } from './ProgressNote';
import { Page } from '../../../../components/Page';
import { Banner, Button, StatusMessage } from '../../../../components/ui';
import type { LockRemoval } from '../../../../hooks/locks/useLockRemoval';

/** `removal` adds whether the lock has been told, if this screen removed it. */
export function RemovedLockPage({ removal }: { removal?: LockRemoval }) {
  const { t } = useTranslation(['locks', 'common']);
  const navigation = useNavigation();
  const status = removal?.deliveryStatus;

  return (
    <Page footer={<Button label={t('common:done')} onPress={navigation.goBack} />}>
      <StatusMessage
        icon="trash-outline"
        title={t('removed.title')}
        message={t('removed.message')}
      />
      {status === 'delivering' && <ProgressNote message={t('removed.delivering')} />}
      {status === 'delivered' && <Banner tone="success" message={t('removed.delivered')} />}
      {status === 'polling' && <Banner tone="navy" message={t('removed.polling')} />}
      {removal?.deliveryStatus === 'undelivered' && (
        <>
          <Banner tone="warning" message={t('removed.undelivered')} />
          <Button variant="secondary" label={t('common:retry')} onPress={removal.retryDelivery} />
        </>
      )}
    </Page>
  );
}
