import { randomUUID } from 'node:crypto';

import { DAY_MS, DEFAULT_LOCK_SETTINGS, SETUP_TOKEN_LIFETIME_MS } from '@soleira/domain';
import {
  deriveDeviceKey,
  encodeBase64,
  receiptAcknowledgementFormat,
  setupTokenFormat,
  signOpenToken,
  signRecord,
  stateFormat,
} from '@soleira/lock-protocol';

import { LockSimulator } from '../../dev/lockSimulator';
import { generateRandomBytes } from '../../functions/src/locks/randomBytes';

export const START_TIME = Date.parse('2027-03-01T12:00:00Z');

/** A paired simulator, with functions that sign for it as the server would. Needs no emulator. */
export function createPairedSimulator() {
  const credentials = { lockId: randomUUID(), lockSecret: generateRandomBytes(32) };
  const { lockId, lockSecret } = credentials;
  let time = START_TIME;
  const simulator = new LockSimulator({ getTime: () => time });
  simulator.installClaim(credentials);

  const signFields = (format, fields) =>
    encodeBase64(signRecord(format, lockSecret, { lockId, ...fields }));
  const getDeviceKey = ({ deviceId }) => encodeBase64(deriveDeviceKey(lockSecret, deviceId));
  const createHolder = () => ({ userId: randomUUID(), deviceId: randomUUID(), issuedAt: time });

  return {
    simulator,
    credentials,
    signFields,
    getTime: () => time,
    advanceTime(durationMs) {
      time += durationMs;
    },
    issueKey(claims = {}) {
      const token = signOpenToken(lockSecret, {
        ...createHolder(),
        lockId,
        grantId: randomUUID(),
        nonce: encodeBase64(generateRandomBytes(16)),
        expiresAt: time + DAY_MS,
        grantRevision: 0,
        isSingleUse: false,
        validWindows: [{ startsAt: time, endsAt: time + DAY_MS }],
        ...claims,
      });
      return { token, deviceKey: getDeviceKey(token) };
    },
    issueSetupAccess() {
      const claims = { ...createHolder(), expiresAt: time + SETUP_TOKEN_LIFETIME_MS };
      return { setupToken: signFields(setupTokenFormat, claims), deviceKey: getDeviceKey(claims) };
    },
    issueState(version, fields = {}) {
      const signedState = signFields(stateFormat, {
        version,
        issuedAt: time,
        settings: DEFAULT_LOCK_SETTINGS,
        minIssuedAt: 0,
        reducedGrants: [],
        revokedDeviceIds: [],
        ...fields,
      });
      return { stateVersion: version, signedState };
    },
    issueAcknowledgement: (sequence) => signFields(receiptAcknowledgementFormat, { sequence }),
  };
}
