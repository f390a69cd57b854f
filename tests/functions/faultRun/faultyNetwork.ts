import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { DomainError, OPENING_TIMEOUT_MS } from '@soleira/domain';

import { pollWithFaults, pollWithoutHold } from './faultyPolling';

/** Carries the phones' calls to `server`, and injects the call fault of the current opening. */
export function createFaultyNetwork(server) {
  const pendingCalls = new Set();
  const issuedTokens = [];

  /** A lock polls only during an `openDoor` call, so that its receipts also travel by phone. */
  async function callOpenDoor(caller, request, opening) {
    const { simulator } = opening.door;
    if (opening.plan.isWifiDown) {
      opening.countFault('lock_wifi_down');
      server.advanceTime(OPENING_TIMEOUT_MS);
      return server.callAs(caller, 'openDoor', { ...request, expiresAt: server.getTime() });
    }

    await pollWithoutHold(server, simulator);
    const controller = new AbortController();
    const polling = pollWithFaults(server, simulator, opening, controller.signal);
    try {
      return await server.callAs(caller, 'openDoor', request);
    } finally {
      controller.abort();
      await polling;
    }
  }

  async function deliverCall(caller, name, request, opening) {
    try {
      if (name === 'openDoor') return await callOpenDoor(caller, request, opening);
      const response = await server.callAs(caller, name, request);
      if (name === 'issueOpenTokens') issuedTokens.push(...response.tokens);
      return response;
    } catch (error) {
      throw error.details?.reason ? new DomainError(error.details.reason, error.message) : error;
    }
  }

  async function sendCall(caller, name, request, opening) {
    const { callFault } = opening.plan;
    const deliverRequest = () => deliverCall(caller, name, request, opening);
    if (!callFault) return deliverRequest();

    opening.countFault(callFault);
    if (callFault === 'request_repeated') return deliverRequest().then(deliverRequest);
    if (callFault === 'request_delayed') server.advanceTime(OPENING_TIMEOUT_MS);
    if (callFault !== 'request_lost') await Promise.allSettled([deliverRequest()]);
    throw new DomainError('server_unreachable', `Injected fault ${callFault}`);
  }

  return {
    issuedTokens,

    callFunction(caller, name, request, opening) {
      const call = sendCall(caller, name, request, opening);
      pendingCalls.add(call);
      return call.finally(() => pendingCalls.delete(call));
    },

    /** Everything else in the app runs on microtasks, so it is idle when no call is pending. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(pendingCalls);
        // The second turn lets a link that stalled during the first one disconnect.
        await waitForImmediate();
        await waitForImmediate();
      } while (pendingCalls.size > 0);
    },
  };
}
