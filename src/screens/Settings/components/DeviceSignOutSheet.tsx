import type { Device } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, showToast } from '../../../components/ui';
import { useDeviceSignOut } from '../../../hooks/settings/useDevices';
import { useIsOnline } from '../../../hooks/useConnectivity';

export function DeviceSignOutSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const name = device.name || t('devices.unnamed');
  const signOut = useDeviceSignOut(device.id, () => {
    onClose();
    showToast(t('devices.signedOut', { name }));
  });

  return (
    <ConfirmSheet
      title={t('devices.confirmTitle', { name })}
      message={t('devices.confirmMessage')}
      confirmButton={{
        variant: 'danger',
        label: t('devices.signOut'),
        onPress: signOut.run,
        isDisabled: !isOnline,
        isPending: signOut.isPending,
      }}
      errorMessage={signOut.errorMessage}
      onClose={onClose}>
      <Banner tone="warning" message={t('devices.offlineLocks')} />
    </ConfirmSheet>
  );
}
