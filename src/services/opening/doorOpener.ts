import {
  getGrantDenialReason,
  OPENING_TIMEOUT_MS,
  type Channel,
  type Grant,
  type LockInfo,
  type OpenToken,
} from '@soleira/domain';

import { logAttempt, type AttemptContext } from './attemptContext';
import { createBluetoothChannel } from './bluetoothChannel';
import { confirmOpening } from './confirmOpening';
import { openOverInternet, supportsInternetOpening } from './internetChannel';
import type { Attempt, OpeningFailure, OpeningOutcome } from './outcome';
import { getStoredDenialReason, resolveKey } from './resolveKey';
import { applyGrantEndings } from '../../stores/keyStore';
import { logError } from '../../utils/logError';

/** Leaves half of an attempt's time for the internet channel. */
const CONNECT_TIMEOUT_WITH_FALLBACK_MS = OPENING_TIMEOUT_MS / 2;

interface OpeningRequest {
  grant: Grant;
  /** Shown by the biometric check. */
  promptMessage: string;
  onChannel?: (channel: Channel) => void;
}

function buildFailure(reason: OpeningFailure): OpeningOutcome {
  return { status: 'failed', reason };
}

/** The one path from a tap to a lock: denial, biometric check, token, channel choice, command. */
export function createDoorOpener(context: AttemptContext) {
  const { gateways, keys, clock } = context;
  const bluetoothChannel = createBluetoothChannel(context);
  const pendingOutcomesByDoorId = new Map<string, Promise<OpeningOutcome>>();

  function startAttempt(grant: Grant, token: OpenToken, lock: LockInfo): Attempt {
    const deadline = Date.now() + OPENING_TIMEOUT_MS;
    return {
      attemptId: gateways.system.generateUuid(),
      grant,
      token,
      lock,
      getRemainingMs: () => deadline - Date.now(),
    };
  }

  function explainMissingChannel(grant: Grant): OpeningFailure {
    const { status } = context.bluetoothMonitor.store.getState();
    const bluetoothFailure = status === 'ready' || status === 'loading' ? 'out_of_range' : status;
    return getGrantDenialReason(grant, clock.getTime()) ?? bluetoothFailure;
  }

  async function sendOnBestChannel(
    { grant, onChannel }: OpeningRequest,
    token: OpenToken,
    lock: LockInfo
  ): Promise<OpeningOutcome> {
    bluetoothChannel.releaseLock(lock.lockId);
    const transport = await context.scanner.findTransport(lock.bleId);
    // A network that seems to hang is tried only when there is no Bluetooth time to lose.
    const canTryInternet = transport ? context.isOnline() : context.canSendCalls();
    const hasInternetChannel = canTryInternet && supportsInternetOpening(token, lock);
    const attempt = startAttempt(grant, token, lock);

    if (transport) {
      onChannel?.('ble');
      const connectTimeoutMs = hasInternetChannel
        ? CONNECT_TIMEOUT_WITH_FALLBACK_MS
        : OPENING_TIMEOUT_MS;
      const outcome = await bluetoothChannel.openDoor(attempt, transport, connectTimeoutMs);
      if (outcome) return outcome;
    }
    if (hasInternetChannel) {
      onChannel?.('internet');
      return openOverInternet(context, attempt);
    }
    if (!transport) return buildFailure(explainMissingChannel(grant));

    logAttempt(context, attempt, { channel: 'ble', result: 'timeout' });
    return buildFailure('connection_failed');
  }

  async function runOpening(request: OpeningRequest): Promise<OpeningOutcome> {
    const denialReason = getStoredDenialReason(
      applyGrantEndings(request.grant, keys.store.getState().grantEndings)
    );
    if (denialReason) return buildFailure(denialReason);

    const confirmation = await confirmOpening(context, request.promptMessage);
    if (confirmation === 'cancelled') return { status: 'cancelled' };
    if (confirmation !== 'authenticated') return buildFailure(`authentication_${confirmation}`);

    const key = await resolveKey(context, request.grant);
    return 'failure' in key
      ? buildFailure(key.failure)
      : sendOnBestChannel(request, key.token, key.lock);
  }

  function updateKeys(grant: Grant, outcome: OpeningOutcome): void {
    const isFailed = outcome.status === 'failed';
    const isUsed = isFailed
      ? outcome.reason === 'grant_used' && outcome.channel !== undefined
      : outcome.status === 'opened';
    if (isUsed && grant.type === 'single_use') keys.endGrant(grant, 'used', clock.getTime());
    // A stale token, clock offset or Wi-Fi status may be the cause; the next tap then has new ones.
    if (isFailed) context.syncScheduler.requestSync();
  }

  async function completeOpening(request: OpeningRequest): Promise<OpeningOutcome> {
    const outcome = await runOpening(request).catch((error: unknown) => {
      logError(error);
      return buildFailure('unexpected');
    });
    pendingOutcomesByDoorId.delete(request.grant.doorId);
    updateKeys(request.grant, outcome);
    return outcome;
  }

  /** Never rejects. A call during an attempt at the same door gets that attempt's outcome. */
  return function openDoor(request: OpeningRequest): Promise<OpeningOutcome> {
    const { doorId } = request.grant;
    const outcome = pendingOutcomesByDoorId.get(doorId) ?? completeOpening(request);
    pendingOutcomesByDoorId.set(doorId, outcome);
    return outcome;
  };
}
