import { foldCaseAndAccents } from '@soleira/domain';
import { configureWifi, scanWifiNetworks } from '@soleira/lock-protocol/phone';
import { object, string, type InferType } from 'yup';

import type { LockTarget } from './lockConnection';
import { createDenialError, type LockSession } from './lockSession';
import { LockSetupError } from './LockSetupError';

const MAX_SSID_BYTE_COUNT = 32;
const MIN_PASSWORD_BYTE_COUNT = 8;
const MAX_PASSWORD_BYTE_COUNT = 64;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The limits of IEEE 802.11 and WPA. An empty password selects an open network. */
export const wifiNetworkSchema = object({
  ssid: string()
    .required()
    .test((ssid) => ssid.trim() !== '' && countBytes(ssid.trim()) <= MAX_SSID_BYTE_COUNT),
  password: string()
    .defined()
    .test((password) => password === '' || countBytes(password) >= MIN_PASSWORD_BYTE_COUNT)
    .test((password) => countBytes(password) <= MAX_PASSWORD_BYTE_COUNT),
});
export type WifiNetwork = InferType<typeof wifiNetworkSchema>;

/** An SSID must match byte for byte, so a typed one takes the spelling of the network it names. */
export function resolveSsid(typedSsid: string, scannedSsids: string[]): string {
  if (scannedSsids.includes(typedSsid)) return typedSsid;
  const [match, ...otherMatches] = scannedSsids.filter(
    (ssid) => foldCaseAndAccents(ssid) === foldCaseAndAccents(typedSsid)
  );
  return match !== undefined && otherMatches.length === 0 ? match : typedSsid.trim();
}

/** The SSIDs that the lock receives, strongest first. */
export async function listWifiNetworks(session: LockSession, lock: LockTarget): Promise<string[]> {
  const result = await session.runSetupCommand(lock, scanWifiNetworks);
  if (result.status === 'denied') throw createDenialError(result);
  // A hidden network has an empty SSID, and a mesh repeats its SSID for each access point.
  return [...new Set(result.ssids)].filter((ssid) => ssid !== '');
}

/** The password goes to the lock encrypted, and nowhere else. */
export async function joinWifiNetwork(
  session: LockSession,
  lock: LockTarget,
  network: WifiNetwork
): Promise<void> {
  const result = await session.runSetupCommand(lock, (connection, setupAccess, signal) =>
    configureWifi(connection, setupAccess, network, signal)
  );
  if (result.status === 'denied') throw createDenialError(result);
  if (result.status !== 'connected') {
    throw new LockSetupError(result.status, `configureWifi returned status ${result.status}`);
  }
}
