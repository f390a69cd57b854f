import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';
import type { ButtonProps } from './ui';
import { useBluetoothStatus } from '../hooks/opening/useBluetoothStatus';
import type { BluetoothProblem } from '../services/opening/bluetoothMonitor';

interface BluetoothNoticeProps {
  /** A sentence about what works without Bluetooth. */
  alternative?: string;
}

/** Explains why the phone cannot scan. Renders nothing when it can. */
export function BluetoothNotice({ alternative }: BluetoothNoticeProps) {
  const { t } = useTranslation(['keys', 'common']);
  const { status, requestAccess, openSettings } = useBluetoothStatus();
  if (status === 'loading' || status === 'ready') return null;

  const settingsAction = { label: t('common:openSettings'), onPress: openSettings };
  const actions: Partial<Record<BluetoothProblem, ButtonProps>> = {
    bluetooth_undetermined: { label: t('permission.setUpBluetooth'), onPress: requestAccess },
    bluetooth_denied: settingsAction,
    location_undetermined: { label: t('common:continue'), onPress: requestAccess },
    location_denied: settingsAction,
    location_off: { label: t('permission.checkAgain'), onPress: requestAccess },
  };

  return (
    <NoticeCard
      icon={status.startsWith('location') ? 'location-outline' : 'bluetooth'}
      tone={status.endsWith('undetermined') ? 'navy' : 'warning'}
      title={t(`failure.${status}.title`)}
      message={[t(`failure.${status}.hint`), alternative].filter(Boolean).join(' ')}
      action={actions[status]}
    />
  );
}
