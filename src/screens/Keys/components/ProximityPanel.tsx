import type { Grant } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualScanCard } from './ManualScanCard';
import { NearestDoorCard } from './NearestDoorCard';
import { BluetoothNotice } from '../../../components/BluetoothNotice';
import { NoticeCard } from '../../../components/NoticeCard';
import { useBluetoothStatus } from '../../../hooks/opening/useBluetoothStatus';
import {
  useManualScan,
  useNearestKey,
  useProximityScan,
} from '../../../hooks/opening/useProximity';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { usePermission } from '../../../hooks/usePermission';
import { logError } from '../../../utils/logError';

/** The top of Keys: the nearest door, or what the phone needs in order to find it. */
export function ProximityPanel({ keys, now }: { keys: Grant[]; now: number }) {
  const { t } = useTranslation('keys');
  const { status } = useBluetoothStatus();
  const location = usePermission('location');
  const isOnline = useIsOnline();
  const { isScanning, startScan } = useManualScan();
  const nearestKey = useNearestKey(keys, now);
  // The card keeps its door from a tap until the result has been shown.
  const [pinnedKey, setPinnedKey] = useState<Grant>();
  useProximityScan();

  const shownKey =
    pinnedKey ?? (location.status === 'granted' || isScanning ? nearestKey : undefined);
  if (shownKey) {
    return (
      <NearestDoorCard
        key={shownKey.id}
        grant={keys.find(({ id }) => id === shownKey.id) ?? shownKey}
        badgeLabel={t(location.status === 'granted' ? 'badge.nearby' : 'badge.found')}
        onActiveChange={(isActive) => setPinnedKey(isActive ? shownKey : undefined)}
      />
    );
  }
  if (status !== 'ready')
    return (
      <BluetoothNotice alternative={isOnline ? t('permission.internetForDoors') : undefined} />
    );
  if (location.status === 'denied')
    return <ManualScanCard isScanning={isScanning} onPress={startScan} />;
  if (location.status !== 'undetermined') return null;
  return (
    <NoticeCard
      icon="location-outline"
      title={t('proximity.title')}
      message={t('proximity.message')}
      action={{
        label: t('proximity.action'),
        onPress: () => void location.requestPermission().catch(logError),
      }}
    />
  );
}
