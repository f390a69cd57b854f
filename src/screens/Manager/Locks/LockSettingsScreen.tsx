import { useTranslation } from 'react-i18next';

import { LockSettingsForm } from './components/LockSettingsForm';
import { RemovedLockPage } from './components/RemovedLockPage';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useLockRemoval } from '../../../hooks/locks/useLockRemoval';
import { useLock } from '../../../hooks/locks/useLocks';
import { useLockSession } from '../../../hooks/locks/useLockSession';
import type { ScreenProps } from '../../../navigation/types';

export function LockSettingsScreen({ route }: ScreenProps<'LockSettings'>) {
  const { spaceId, lockId } = route.params;
  const { t } = useTranslation('locks');
  const session = useLockSession();
  const removal = useLockRemoval(session);
  const lock = useLock(spaceId, lockId);

  if (lock.data === null || removal.deliveryStatus) return <RemovedLockPage removal={removal} />;
  if (!lock.data) {
    return (
      <Page title={t('settings.title')}>
        <LoadStatus state={lock} />
      </Page>
    );
  }
  return <LockSettingsForm session={session} lock={lock.data} removal={removal} />;
}
