import { useTranslation } from 'react-i18next';

import { ProgressNote } from './ProgressNote';
import { BluetoothNotice } from '../../../../components/BluetoothNotice';
import { ItemRow, RowGroup } from '../../../../components/ui';
import type { LockCandidate } from '../../../../hooks/locks/useLockPairing';
import { useLocks } from '../../../../hooks/locks/useLocks';
import { useLockScan } from '../../../../hooks/opening/useLockScan';
import { compareNames } from '../../../../utils/text';

interface NearbyLockListProps {
  spaceId: string;
  onSelect: (candidate: LockCandidate) => void;
}

export function NearbyLockList({ spaceId, onSelect }: NearbyLockListProps) {
  const { t } = useTranslation('locks');
  const scan = useLockScan();
  const installedBleIds = (useLocks(spaceId).data ?? [])
    .filter(({ setupCompletedAt }) => setupCompletedAt !== null)
    .map(({ bleId }) => bleId);
  // Ordered by serial, because ordering by signal strength would move a row under the user's thumb.
  const candidates = scan.locks
    .filter(({ bleId, isPairing }) => isPairing || !installedBleIds.includes(bleId))
    .sort((first, second) => compareNames(first.serialSuffix, second.serialSuffix));

  if (scan.status !== 'ready') return <BluetoothNotice />;
  const isEmpty = candidates.length === 0;
  return (
    <>
      {!isEmpty && (
        <RowGroup>
          {candidates.map(({ bleId, serialSuffix, isPairing }) => (
            <ItemRow
              key={bleId}
              icon="bluetooth"
              iconTone={isPairing ? 'success' : 'navy'}
              title={t('serialSuffixLabel', { serialSuffix })}
              subtitle={t(isPairing ? 'find.isPairing' : 'find.isNotPairing')}
              onPress={() => onSelect({ bleId, serialSuffix })}
            />
          ))}
        </RowGroup>
      )}
      <ProgressNote
        message={t(isEmpty && scan.hasScanResults ? 'find.noneNearby' : 'find.scanning')}
      />
    </>
  );
}
