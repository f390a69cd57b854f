import type { Lock } from '@soleira/domain';
import {
  ACCESS_POINT_ADDRESS,
  connectToLock,
  createLocalHttpTransport,
  deriveBleId,
  type LockConnection,
} from '@soleira/lock-protocol/phone';

import { LockSetupError } from './LockSetupError';
import type { LocalResponse } from '../../gateways/localNetwork';
import { connectWithRetry } from '../opening/connectWithRetry';
import type { OpeningServices } from '../opening/openingServices';
import { runWithAbortTimeout } from '../opening/runWithAbortTimeout';
import type { Runtime } from '../runtime';

const BLUETOOTH_CONNECTION_TIMEOUT_MS = 10_000;
/** A request to an address that is not on the phone's network hangs instead of failing. */
export const LOCAL_CONNECTION_TIMEOUT_MS = 3000;

export type LockSetupServices = Pick<OpeningServices, 'scanner' | 'uploadQueue'> & {
  runtime: Runtime;
};
export type LockTarget = Pick<Lock, 'id' | 'serial' | 'localAddress'>;

export async function connectOverBluetooth(
  { runtime, scanner }: LockSetupServices,
  bleId: string
): Promise<LockConnection> {
  const transport = await scanner.findTransport(bleId);
  if (!transport) {
    throw new LockSetupError('not_in_bluetooth_range', `No advertisement has bleId ${bleId}`);
  }
  return runWithAbortTimeout(BLUETOOTH_CONNECTION_TIMEOUT_MS, (signal) =>
    connectWithRetry(transport, runtime.gateways.system.generateRandomBytes, signal)
  );
}

/** A lock that has restarted no longer knows the connection, and responds 404. */
export function getResponseBody({ status, body }: LocalResponse): string {
  if (status === 200) return body;
  throw new LockSetupError('connection_lost', `The lock responded with status ${status}`);
}

function connectOverHttp({ gateways }: Runtime, address: string): Promise<LockConnection> {
  const transport = createLocalHttpTransport((path, body, signal) =>
    gateways.localNetwork.postText({ address, path, body }, signal).then(getResponseBody)
  );
  return runWithAbortTimeout(LOCAL_CONNECTION_TIMEOUT_MS, (signal) =>
    connectToLock(transport, gateways.system.generateRandomBytes, signal)
  );
}

/** Tries Bluetooth, then the lock's address on the space's Wi-Fi, then the lock's access point. */
export async function connectToPairedLock(
  services: LockSetupServices,
  { serial, localAddress }: LockTarget
): Promise<LockConnection> {
  const addresses = localAddress ? [localAddress, ACCESS_POINT_ADDRESS] : [ACCESS_POINT_ADDRESS];
  const connectors = [
    () => connectOverBluetooth(services, deriveBleId(serial)),
    ...addresses.map((address) => () => connectOverHttp(services.runtime, address)),
  ];

  const errors: unknown[] = [];
  for (const connect of connectors) {
    try {
      return await connect();
    } catch (error) {
      errors.push(error);
    }
  }
  throw new LockSetupError('unreachable', `Lock ${serial} is unreachable: ${errors.join('; ')}`);
}
