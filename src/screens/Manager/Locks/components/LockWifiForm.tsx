import type { Lock } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { WifiFields } from './WifiFields';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Page } from '../../../../components/Page';
import { Banner, Button, Typography } from '../../../../components/ui';
import { useLockSession } from '../../../../hooks/locks/useLockSession';
import { useWifiForm } from '../../../../hooks/locks/useWifiForm';
import { useFormExit } from '../../../useFormExit';

export function LockWifiForm({ lock }: { lock: Lock }) {
  const { t } = useTranslation('locks');
  const exitForm = useFormExit();
  const form = useWifiForm(useLockSession(), lock, (ssid) =>
    exitForm(t('wifi.connected', { ssid }))
  );
  const { isDirty, submission } = form;

  return (
    <Page
      title={t(lock.wifiSsid === null ? 'wifi.title' : 'settings.changeWifi')}
      footer={
        <>
          <Banner tone="danger" message={submission.errorMessage} />
          <Button
            label={t('wifi.connect')}
            onPress={submission.run}
            isPending={submission.isPending}
          />
        </>
      }>
      <Typography color="secondary">
        {lock.wifiSsid === null ? t('wifi.message') : t('wifi.current', { ssid: lock.wifiSsid })}
      </Typography>
      <WifiFields form={form} />
      <DiscardGuard isEnabled={isDirty && !submission.isPending} />
    </Page>
  );
}
