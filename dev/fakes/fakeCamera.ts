import { useEffect, useEffectEvent } from 'react';

import { createFakePermission } from './fakePermission';
import type { FakePhoneState } from './fakePhoneState';
import type { CameraGateway, QrScannerProps } from '../../src/gateways/camera';

const FRAME_INTERVAL_MS = 200;

export function createFakeCamera(phoneState: FakePhoneState): CameraGateway {
  /** Like a real camera, it reports the code in every frame. */
  function QrScanner({ onScan }: QrScannerProps) {
    const scanFrame = useEffectEvent(() => {
      const { qrText } = phoneState.getState();
      if (qrText !== null) onScan(qrText);
    });
    useEffect(() => {
      const timer = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);
    return null;
  }

  return { permission: createFakePermission(phoneState, 'camera'), QrScanner };
}
