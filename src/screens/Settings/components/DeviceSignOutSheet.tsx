import type { Device } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSubmissionSheet } from '../../../components/ConfirmSubmissionSheet';
import { Banner } from '../../../components/ui';
import { useDeviceSignOut } from '../../../hooks/settings/useDevices';
import { showToast } from '../../../utils/showToast';

export function DeviceSignOutSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const name = device.name || t('devices.unnamed');
  const signOut = useDeviceSignOut(device.id, () => {
    onClose();
    showToast(t('devices.signedOut', { name }));
  });

  return (
    <ConfirmSubmissionSheet
      title={t('devices.confirmTitle', { name })}
      message={t('devices.confirmMessage')}
      label={t('devices.signOut')}
      submission={signOut}
      onClose={onClose}>
      <Banner tone="warning" message={t('devices.offlineLocks')} />
    </ConfirmSubmissionSheet>
  );
}
