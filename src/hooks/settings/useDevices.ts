import type { Device } from '@soleira/domain';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildSignedInDevicesQuery } from '../../services/accountService';
import { useAction, type Action } from '../useAction';
import { usePagedList, type PagedList } from '../usePagedList';

/** This phone first, then the others from the latest sign-in to the earliest. */
export function useSignedInDevices(): PagedList<Device> {
  const { userId, deviceId } = useAccount();
  const list = usePagedList(buildSignedInDevicesQuery(useRuntime().firestore, userId));
  const data = list.data && [
    ...list.data.filter(({ id }) => id === deviceId),
    ...list.data.filter(({ id }) => id !== deviceId),
  ];
  return { ...list, data };
}

export function useDeviceSignOut(deviceId: string, onSignedOut: () => void): Action {
  const { api } = useRuntime();
  return useAction(async () => {
    await api.callFunction('signOutDevice', { deviceId });
    onSignedOut();
  });
}
