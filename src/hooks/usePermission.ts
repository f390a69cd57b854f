import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext';
import type { PermissionStatus } from '../gateways/permission';
import type { PermissionName } from '../stores/permissionStore';
import { logError } from '../utils/logError';

/** `status` is undefined until first read. It is read again on return from the system settings. */
export function usePermission(name: PermissionName) {
  const { gateways, permissions } = useRuntime();
  const status = useStore(permissions.store, (statuses) => statuses[name]);

  useEffect(
    () =>
      gateways.system.watchForeground((isInForeground) => {
        if (isInForeground) permissions.refreshStatus(name).catch(logError);
      }),
    [gateways, permissions, name]
  );

  return {
    status,
    requestPermission: (): Promise<PermissionStatus> => permissions.requestPermission(name),
    openSettings: () => void gateways.system.openSettings().catch(logError),
  };
}
