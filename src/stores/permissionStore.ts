import { createStore } from 'zustand/vanilla';

import type { Gateways } from '../gateways';
import type { PermissionStatus } from '../gateways/permission';

export type PermissionName = 'bluetooth' | 'location' | 'camera' | 'contacts' | 'push';

/** The last known status of each permission, so a request on one screen updates every other. */
export function createPermissionStore(gateways: Gateways) {
  const store = createStore<Partial<Record<PermissionName, PermissionStatus>>>(() => ({}));

  function saveStatus(name: PermissionName, status: PermissionStatus): PermissionStatus {
    store.setState({ [name]: status });
    return status;
  }

  return {
    store,
    refreshStatus: async (name: PermissionName) =>
      saveStatus(name, await gateways[name].permission.getStatus()),
    requestPermission: async (name: PermissionName) =>
      saveStatus(name, await gateways[name].permission.request()),
  };
}
