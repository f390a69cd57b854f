import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useLockAction } from './useLockAction';
import type { LockTarget } from '../../services/lockSetup/lockConnection';
import type { LockSession } from '../../services/lockSetup/lockSession';
import {
  joinWifiNetwork,
  listWifiNetworks,
  resolveSsid,
  wifiNetworkSchema,
  type WifiNetwork,
} from '../../services/lockSetup/wifi';
import { createFormResolver } from '../../utils/createFormResolver';

export type WifiForm = ReturnType<typeof useWifiForm>;

/** Asks the lock for its networks on mount. `scannedSsids` is undefined until it has answered. */
export function useWifiForm(
  session: LockSession,
  lock: LockTarget,
  onConnected: (ssid: string) => void
) {
  const [scannedSsids, setScannedSsids] = useState<string[]>();
  const form = useForm<WifiNetwork>({
    resolver: createFormResolver(wifiNetworkSchema),
    defaultValues: { ssid: '', password: '' },
  });

  const scan = useLockAction(lock.serial, async () =>
    setScannedSsids(await listWifiNetworks(session, lock))
  );
  const startScan = useEffectEvent(() => scan.run());
  useEffect(() => startScan(), []);

  const submission = useLockAction(lock.serial, (signal) =>
    form.handleSubmit(async ({ ssid: typedSsid, password }) => {
      const ssid = resolveSsid(typedSsid, scannedSsids ?? []);
      await joinWifiNetwork(session, lock, { ssid, password });
      if (!signal.aborted) onConnected(ssid);
    })()
  );

  return { control: form.control, isDirty: form.formState.isDirty, scannedSsids, scan, submission };
}
