import { EventEmitter } from 'node:events';

import { LockProtocolError } from '@soleira/lock-protocol';

import { flipBit } from './faultyTransport';

/** Calls `syncLock` in this process. The server holds the poll until `holdSignal` aborts. */
async function callSyncLock(server, body, holdSignal) {
  let responseBody;
  const response = Object.assign(new EventEmitter(), {
    closed: holdSignal.aborted,
    status: () => response,
    type: () => response,
    send: (sentBody) => (responseBody = sentBody),
  });
  holdSignal.onabort = () => {
    response.closed = true;
    response.emit('close');
  };
  await server.functions.syncLock({ headers: {}, rawBody: Buffer.from(body) }, response);
  return new Uint8Array(responseBody);
}

export function pollWithoutHold(server, simulator) {
  return simulator.pollOnce((body) => callSyncLock(server, body, AbortSignal.abort()));
}

/** Polls until `stopSignal` aborts, and injects the poll fault of `plan`. */
export async function pollWithFaults(server, simulator, { plan, countFault }, stopSignal) {
  async function postRequest(body, fault) {
    const networkError = new LockProtocolError('disconnected', `Injected fault ${fault}`);
    if (fault) countFault(fault);
    if (fault === 'poll_request_lost') throw networkError;
    const responseBody = await callSyncLock(server, body, stopSignal);
    if (fault === 'poll_response_corrupted') return flipBit(responseBody, plan.corruptedBitIndex);
    if (fault === 'lock_restart') simulator.restart();
    if (fault) throw networkError;
    return responseBody;
  }

  for (let pollIndex = 0; !stopSignal.aborted; pollIndex += 1) {
    const fault = pollIndex === plan.faultyPollIndex ? plan.pollFault : null;
    try {
      await simulator.pollOnce((body) => postRequest(body, fault));
    } catch (error) {
      if (!fault || !(error instanceof LockProtocolError)) throw error;
    }
  }
}
