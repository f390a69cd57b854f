import type { Device } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceCard } from './components/DeviceCard';
import { DeviceSignOutSheet } from './components/DeviceSignOutSheet';
import { ListPage } from '../../components/Page';
import { Typography } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useSignedInDevices } from '../../hooks/settings/useDevices';

export function SignedInDevicesScreen() {
  const { t } = useTranslation('settings');
  const { deviceId } = useAccount();
  const devices = useSignedInDevices();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  return (
    <>
      <ListPage
        title={t('devices.title')}
        list={devices}
        listHeader={
          devices.data && (
            <Typography color="secondary">
              {t('devices.intro', { count: devices.data.length })}
            </Typography>
          )
        }
        emptyMessage={null}
        getSectionTitle={({ id }) => t(id === deviceId ? 'devices.thisPhone' : 'devices.others')}
        renderItem={(device) => (
          <DeviceCard
            device={device}
            onSignOut={device.id === deviceId ? undefined : () => setSelectedDevice(device)}
          />
        )}
      />
      {selectedDevice && (
        <DeviceSignOutSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </>
  );
}
