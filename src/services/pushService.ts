import { doc, getDoc } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { Runtime } from './runtime';

/** Calls the server only when the system's token differs from the one stored for `deviceId`. */
export async function syncPushToken(
  { api, firestore, gateways }: Runtime,
  deviceId: string,
  channelName: string
): Promise<void> {
  const registration = await gateways.push.register(channelName);
  if (!registration) return;

  const device = await getDoc(doc(getCollection(firestore, 'devices'), deviceId));
  if (device.data()?.pushToken !== registration.token) {
    await api.callFunction('registerPushToken', registration);
  }
}
