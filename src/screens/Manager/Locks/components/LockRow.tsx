import { getLockStatus, listPendingSettings } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, ItemRow } from '../../../../components/ui';
import type { NamedLock } from '../../../../hooks/locks/useLocks';
import { findLockIssue } from '../../../../utils/lockIssue';
import { joinCaption } from '../../../../utils/text';

const TONES_BY_STATUS = {
  online: 'success',
  bluetooth_only: 'navy',
  offline: 'warning',
  jammed: 'danger',
  setup_incomplete: 'brand',
} as const;

interface LockRowProps {
  lock: NamedLock;
  now: number;
  onPress?: () => void;
}

export function LockRow({ lock, now, onPress }: LockRowProps) {
  const { t } = useTranslation('locks');
  const status = findLockIssue(lock, now) ?? getLockStatus(lock, now);
  return (
    <ItemRow
      icon="lock-closed-outline"
      title={lock.name}
      subtitle={joinCaption(
        lock.doorId === null ? t('list.noDoor') : lock.serial,
        listPendingSettings(lock).length > 0 && t('list.pending')
      )}
      trailing={<Badge tone={TONES_BY_STATUS[status]} label={t(`status.${status}`)} />}
      onPress={onPress}
    />
  );
}
