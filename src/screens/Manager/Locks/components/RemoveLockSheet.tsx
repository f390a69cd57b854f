import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../../components/ui';
import type { LockRemoval } from '../../../../hooks/locks/useLockRemoval';
import type { NamedLock } from '../../../../hooks/locks/useLocks';
import { useIsOnline } from '../../../../hooks/useConnectivity';

interface RemoveLockSheetProps {
  lock: NamedLock;
  removal: LockRemoval;
  onClose: () => void;
}

export function RemoveLockSheet({ lock, removal: { submission }, onClose }: RemoveLockSheetProps) {
  const { t } = useTranslation('locks');
  const isOnline = useIsOnline();
  const keyPrefix = lock.setupCompletedAt === null ? 'discard' : 'remove';
  return (
    <ConfirmSheet
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { name: lock.name })}
      confirmButton={{
        variant: 'danger',
        label: t(`${keyPrefix}.action`),
        onPress: () => submission.run(lock),
        isDisabled: !isOnline,
        isPending: submission.isPending,
      }}
      errorMessage={submission.errorMessage}
      onClose={onClose}
    />
  );
}
