import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Banner, Button } from '../../../../components/ui';
import { useWifiForm } from '../../../../hooks/locks/useWifiForm';
import type { LockTarget } from '../../../../services/lockSetup/lockConnection';
import type { LockSession } from '../../../../services/lockSetup/lockSession';
import { StepPage, type StepActions } from '../components/StepPage';
import { WifiFields } from '../components/WifiFields';

interface WifiStepProps extends StepActions {
  session: LockSession;
  lock: LockTarget;
  /** The network that the lock is already on. */
  wifiSsid: string | null;
  onCompleted: (wifiSsid: string | null) => void;
}

export function WifiStep({ session, lock, wifiSsid, onCompleted, onDiscard }: WifiStepProps) {
  const { t } = useTranslation('locks');
  const form = useWifiForm(session, lock, onCompleted);
  const { submission } = form;

  return (
    <StepPage
      step="wifi"
      onDiscard={onDiscard}
      footer={
        <>
          <Banner tone="danger" message={submission.errorMessage} />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              label={t(wifiSsid === null ? 'wifi.skip' : 'wifi.keep')}
              onPress={() => onCompleted(wifiSsid)}
              isDisabled={submission.isPending}
              className="flex-1"
            />
            <Button
              label={t('wifi.connect')}
              onPress={submission.run}
              isPending={submission.isPending}
              className="flex-1"
            />
          </View>
        </>
      }>
      {wifiSsid !== null && (
        <Banner tone="success" message={t('wifi.connected', { ssid: wifiSsid })} />
      )}
      <WifiFields form={form} />
      <DiscardGuard isEnabled texts={t('leave', { returnObjects: true })} />
    </StepPage>
  );
}
