import { DomainError, MINUTE_MS, type CallableRequest, type LockPairing } from '@soleira/domain';
import {
  ACCESS_POINT_ADDRESS,
  connectToLock,
  createLocalHttpTransport,
  relayPairing,
} from '@soleira/lock-protocol/phone';

import {
  connectOverBluetooth,
  getResponseBody,
  LOCAL_CONNECTION_TIMEOUT_MS,
  type LockSetupServices,
} from './lockConnection';
import { classifyExchangeError, LockSetupError } from './LockSetupError';
import { runWithAbortTimeout } from '../opening/runWithAbortTimeout';
import type { Runtime } from '../runtime';

const BLUETOOTH_PAIRING_TIMEOUT_MS = 45_000;
/** How long a lock stays in pairing mode. */
const ACCESS_POINT_PAIRING_TIMEOUT_MS = 5 * MINUTE_MS;
const SERVER_ATTEMPT_OPTIONS = { timeoutMs: 8000 };
const RETRY_DELAY_MS = 1000;

type PairingRequest = Omit<CallableRequest<'pairLock'>, 'offer'>;
export type PairingPeer = 'lock' | 'server';

export async function pairOverBluetooth(
  services: LockSetupServices,
  bleId: string,
  request: PairingRequest
): Promise<LockPairing> {
  const submitOffer = (offer: string) =>
    services.runtime.api.callFunction('pairLock', { ...request, offer });
  try {
    const connection = await connectOverBluetooth(services, bleId);
    return await runWithAbortTimeout(BLUETOOTH_PAIRING_TIMEOUT_MS, (signal) =>
      relayPairing<LockPairing>(connection, submitOffer, signal)
    ).finally(connection.close);
  } catch (error) {
    throw classifyExchangeError(error);
  }
}

/**
 * The lock's access point has no internet, and many phones use one network at a time. The lock keeps
 * an HTTP connection by id, so each message waits until its peer is reachable, and
 * `onPeerUnreachable` tells the user which network to switch to.
 */
export async function pairOverAccessPoint(
  { api, gateways }: Pick<Runtime, 'api' | 'gateways'>,
  request: PairingRequest,
  onPeerUnreachable: (peer: PairingPeer) => void,
  signal: AbortSignal
): Promise<LockPairing> {
  const deadline = Date.now() + ACCESS_POINT_PAIRING_TIMEOUT_MS;

  async function sendWithRetry<Response>(
    peer: PairingPeer,
    sendMessage: () => Promise<Response>
  ): Promise<Response> {
    while (!signal.aborted && Date.now() < deadline) {
      try {
        return await sendMessage();
      } catch (error) {
        if (error instanceof DomainError && error.reason !== 'server_unreachable') throw error;
        if (!signal.aborted) onPeerUnreachable(peer);
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    throw new LockSetupError('pairing_timeout', `The ${peer} was unreachable until ${deadline}`);
  }

  const transport = createLocalHttpTransport((path, body) =>
    sendWithRetry('lock', () =>
      runWithAbortTimeout(LOCAL_CONNECTION_TIMEOUT_MS, (timeoutSignal) =>
        gateways.localNetwork.postText({ address: ACCESS_POINT_ADDRESS, path, body }, timeoutSignal)
      )
    ).then(getResponseBody)
  );
  const submitOffer = (offer: string) =>
    sendWithRetry('server', () =>
      api.callFunction('pairLock', { ...request, offer }, SERVER_ATTEMPT_OPTIONS)
    );

  try {
    const connection = await connectToLock(transport, gateways.system.generateRandomBytes, signal);
    return await relayPairing<LockPairing>(connection, submitOffer, signal).finally(
      connection.close
    );
  } catch (error) {
    throw classifyExchangeError(error);
  }
}
