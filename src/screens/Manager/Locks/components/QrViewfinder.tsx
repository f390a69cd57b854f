import { parseQrPayload } from '@soleira/lock-protocol/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Icon, Typography } from '../../../../components/ui';
import { useRuntime } from '../../../../context/RuntimeContext';
import { usePermission } from '../../../../hooks/usePermission';
import { logError } from '../../../../utils/logError';

export function QrViewfinder({ onSerial }: { onSerial: (serial: string) => void }) {
  const { t } = useTranslation('locks');
  const { QrScanner } = useRuntime().gateways.camera;
  const camera = usePermission('camera');
  const [hasScannedForeignCode, setHasScannedForeignCode] = useState(false);

  function handleScan(payload: string) {
    const serial = parseQrPayload(payload);
    if (serial) onSerial(serial);
    else setHasScannedForeignCode(true);
  }

  return (
    <>
      <Banner tone="danger" message={hasScannedForeignCode ? t('find.foreignQr') : undefined} />
      <View className="min-h-80 items-center justify-center gap-4 overflow-hidden rounded-card bg-navy p-6">
        {camera.status === 'granted' && (
          <>
            <QrScanner onScan={handleScan} />
            <View className="size-52 rounded-sheet border-[3px] border-card" />
            <View className="rounded-full bg-navy/80 px-3 py-1.5">
              <Typography variant="label" color="inverse" className="text-center">
                {t('find.aimCamera')}
              </Typography>
            </View>
          </>
        )}
        {camera.status === 'undetermined' && (
          <>
            <Icon name="qr-code-outline" size={56} color="inverse" />
            <Typography color="inverse" className="text-center">
              {t('find.cameraReason')}
            </Typography>
            <Button
              label={t('find.allowCamera')}
              onPress={() => void camera.requestPermission().catch(logError)}
            />
          </>
        )}
      </View>
    </>
  );
}
