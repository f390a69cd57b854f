import { useTranslation } from 'react-i18next';

import { LockWifiForm } from './components/LockWifiForm';
import { RemovedLockPage } from './components/RemovedLockPage';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useLock } from '../../../hooks/locks/useLocks';
import type { ScreenProps } from '../../../navigation/types';

export function LockWifiScreen({ route }: ScreenProps<'LockWifi'>) {
  const { t } = useTranslation('locks');
  const lock = useLock(route.params.spaceId, route.params.lockId);

  if (lock.data) return <LockWifiForm lock={lock.data} />;
  if (lock.data === null) return <RemovedLockPage />;
  return (
    <Page title={t('wifi.title')}>
      <LoadStatus state={lock} />
    </Page>
  );
}
