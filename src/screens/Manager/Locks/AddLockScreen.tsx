import type { LockPairing } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovedLockPage } from './components/RemovedLockPage';
import { RemoveLockSheet } from './components/RemoveLockSheet';
import { PairedLockSteps } from './steps/PairedLockSteps';
import { UnpairedLockSteps } from './steps/UnpairedLockSteps';
import { ROUTES } from '../../../constants/routes';
import { useLockRemoval } from '../../../hooks/locks/useLockRemoval';
import { useLocks } from '../../../hooks/locks/useLocks';
import { useLockSession } from '../../../hooks/locks/useLockSession';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../utils/showToast';

/**
 * `doorId` preselects a door, whose current lock is replaced. `lockId` resumes an unfinished set-up
 * at the pairing step, because only the lock knows whether the earlier confirmation reached it.
 */
export function AddLockScreen({ route, navigation }: ScreenProps<'AddLock'>) {
  const { spaceId, doorId, lockId } = route.params;
  const { t } = useTranslation('locks');
  const session = useLockSession();
  const removal = useLockRemoval(session);
  const locks = useLocks(spaceId).data ?? [];
  const [pairing, setPairing] = useState<LockPairing | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const lock = locks.find(({ id }) => id === (pairing?.lockId ?? lockId));
  // A pairing that restarts removes the resumed lock from `locks`.
  const [resumedLock] = useState(lock);
  const confirmDiscard = lock && (() => setIsConfirmingDiscard(true));

  function showSavedLock(savedLockId: string) {
    showToast(t('review.saved'));
    navigation.replace(ROUTES.LOCK_SETTINGS, { spaceId, lockId: savedLockId });
  }

  if (removal.deliveryStatus) return <RemovedLockPage removal={removal} />;
  return (
    <>
      {pairing ? (
        <PairedLockSteps
          session={session}
          spaceId={spaceId}
          pairing={pairing}
          initialDoorId={doorId ?? resumedLock?.doorId ?? null}
          onDiscard={confirmDiscard}
          onSaved={() => showSavedLock(pairing.lockId)}
        />
      ) : (
        <UnpairedLockSteps
          session={session}
          spaceId={spaceId}
          resumedSerial={resumedLock?.serial}
          replacesLockId={locks.find((installedLock) => installedLock.doorId === doorId)?.id}
          onDiscard={confirmDiscard}
          onPaired={setPairing}
        />
      )}
      {lock && isConfirmingDiscard && (
        <RemoveLockSheet
          lock={lock}
          removal={removal}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
