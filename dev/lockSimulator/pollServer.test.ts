import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@soleira/domain';
import {
  sealRecord,
  syncRequestFormat,
  syncResponseFormat,
  unsealRecord,
} from '@soleira/lock-protocol';

import { generateRandomBytes } from '../../functions/src/locks/randomBytes';
import { createPairedSimulator, START_TIME } from '../../tests/support/pairedSimulator';

const COMMAND = {
  userId: randomUUID(),
  deviceId: randomUUID(),
  attemptId: randomUUID(),
  grantId: randomUUID(),
  grantRevision: 0,
  isSingleUse: false,
  expiresAt: START_TIME + 8000,
};

function createPollingLock() {
  const { simulator, credentials, getTime, advanceTime } = createPairedSimulator();

  function buildResponse(requestBody, commands) {
    const { report } = unsealRecord(syncRequestFormat, credentials.lockSecret, requestBody);
    const response = {
      requestCounter: report.counter,
      receivedAt: getTime(),
      acknowledgedSequence: 0,
      signedState: null,
      commands,
    };
    return sealRecord(syncResponseFormat, credentials, response, generateRandomBytes);
  }

  function answerPoll({ commands = [], delayMs = 0 } = {}) {
    return simulator.pollOnce(async (requestBody) => {
      const responseBody = buildResponse(requestBody, commands);
      advanceTime(delayMs);
      return responseBody;
    });
  }
  return { simulator, buildResponse, answerPoll };
}

describe('pollServer', () => {
  it('runs a command once, also when it is delivered again after a restart', async () => {
    const { simulator, answerPoll } = createPollingLock();
    await answerPoll({ commands: [COMMAND] });

    simulator.restart();
    await answerPoll({ commands: [COMMAND] });

    expect(simulator.actuations).toHaveLength(1);
  });

  it.each([
    [7999, 1],
    [8000, 0],
  ])(
    'with a slow clock and a response delayed by %d ms, actuates %d times',
    async (delayMs, expectedCount) => {
      const { simulator, answerPoll } = createPollingLock();
      simulator.setClockOffset(-HOUR_MS);

      await answerPoll({ commands: [COMMAND], delayMs });

      expect(simulator.actuations).toHaveLength(expectedCount);
    }
  );

  it('refuses the response to an earlier request', async () => {
    const { simulator, buildResponse } = createPollingLock();
    let withheldResponse;
    await simulator.pollOnce(async (requestBody) => {
      withheldResponse = buildResponse(requestBody, [COMMAND]);
      return buildResponse(requestBody, []);
    });

    await expect(simulator.pollOnce(async () => withheldResponse)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });

  it('takes no time from a held poll', async () => {
    const { simulator, answerPoll } = createPollingLock();
    await answerPoll();
    simulator.setClockOffset(HOUR_MS);

    await answerPoll();

    expect(simulator.getStatus().clockOffsetMs).toBe(HOUR_MS);
  });

  it('corrects its clock in the poll after the one that showed a skew', async () => {
    const { simulator, answerPoll } = createPollingLock();
    await answerPoll();
    simulator.setClockOffset(HOUR_MS);
    await answerPoll();

    await answerPoll();

    expect(simulator.getStatus().clockOffsetMs).toBe(0);
  });
});
