import { useTranslation } from 'react-i18next';

import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import type { LockRemoval } from '../../../../hooks/locks/useLockRemoval';
import type { NamedLock } from '../../../../hooks/locks/useLocks';

interface RemoveLockSheetProps {
  lock: NamedLock;
  removal: LockRemoval;
  onClose: () => void;
}

export function RemoveLockSheet({ lock, removal: { submission }, onClose }: RemoveLockSheetProps) {
  const { t } = useTranslation('locks');
  const keyPrefix = lock.setupCompletedAt === null ? 'discard' : 'remove';
  return (
    <ConfirmSubmissionSheet
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { name: lock.name })}
      label={t(`${keyPrefix}.action`)}
      submission={{ ...submission, run: () => submission.run(lock) }}
      onClose={onClose}
    />
  );
}
