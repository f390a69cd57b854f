import type { PermissionResponse } from 'expo';

/** `denied` can be changed only in the system settings or by asking again on Android. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export function createExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>
): Permission {
  return {
    getStatus: async () => (await getPermission()).status,
    request: async () => (await requestPermission()).status,
  };
}
