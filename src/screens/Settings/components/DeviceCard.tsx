import type { Device } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Button, Card, ItemRow } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { usePhoneTimeFormatter } from '../../../hooks/useTimeFormatter';

interface DeviceCardProps {
  device: Device;
  /** Omitted for the phone in use. */
  onSignOut?: () => void;
}

export function DeviceCard({ device, onSignOut }: DeviceCardProps) {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const { formatDayAndTime } = usePhoneTimeFormatter();
  const name = device.name || t('devices.unnamed');

  return (
    <Card>
      <ItemRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={t('devices.signedIn', { time: formatDayAndTime(device.createdAt) })}
      />
      {onSignOut && (
        <Button
          variant="dangerTint"
          label={t('devices.signOut')}
          accessibilityLabel={t('devices.signOutLabel', { name })}
          isDisabled={!isOnline}
          onPress={onSignOut}
          className="mx-4 mb-4"
        />
      )}
    </Card>
  );
}
