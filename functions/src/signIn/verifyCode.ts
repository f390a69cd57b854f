import { randomUUID } from 'node:crypto';

import {
  MAX_FAILED_SIGN_IN_ATTEMPTS,
  normalizeName,
  requireMobilePhone,
  SIGN_IN_LOCKOUT_MS,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { hashCode, loadSignInState, saveSignInState, type SignInState } from './signInState';
import { findUserByPhone } from '../accounts/userRegistry';
import type { ServerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

type VerifyCodeResponse = CallableResponse<'verifyCode'>;

/** Refusals are responses, because a throw would roll back the attempt counter. */
export async function verifyCode(
  context: ServerContext,
  request: CallableRequest<'verifyCode'>
): Promise<VerifyCodeResponse> {
  const phone = requireMobilePhone('phone', request.phone);
  const user = await findUserByPhone(context, phone);
  const codeHash = hashCode(context, phone, request.code);

  return runTransaction(context, async (scope): Promise<VerifyCodeResponse> => {
    const { now } = scope;
    const state = await loadSignInState(scope, phone);
    if (state.lockoutEndsAt > now)
      return { status: 'locked', retryAfterMs: state.lockoutEndsAt - now };

    const unexpiredCodes = state.codes.filter(({ expiresAt }) => expiresAt > now);
    if (unexpiredCodes.length === 0) return { status: 'expired' };
    if (!user || !unexpiredCodes.some(({ hash }) => hash === codeHash)) {
      return recordFailedAttempt(scope, state);
    }

    const deviceId = randomUUID();
    // Signed before the commit, so that a signing failure leaves the code usable.
    const customToken = await scope.auth.createCustomToken(user.id, { deviceId });
    saveSignInState(scope, { ...state, codes: [], failedAttemptCount: 0 });
    scope.transaction.create(scope.collections.devices.doc(deviceId), {
      id: deviceId,
      userId: user.id,
      name: normalizeName(request.deviceName ?? ''),
      pushToken: null,
      pushPlatform: null,
      createdAt: now,
      revokedAt: null,
    });
    return { status: 'verified', customToken, deviceId };
  });
}

function recordFailedAttempt(scope: TransactionScope, state: SignInState): VerifyCodeResponse {
  const failedAttemptCount = state.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_SIGN_IN_ATTEMPTS) {
    saveSignInState(scope, { ...state, failedAttemptCount });
    return { status: 'invalid' };
  }

  const lockoutEndsAt = scope.now + SIGN_IN_LOCKOUT_MS;
  saveSignInState(scope, { ...state, codes: [], failedAttemptCount: 0, lockoutEndsAt });
  return { status: 'locked', retryAfterMs: SIGN_IN_LOCKOUT_MS };
}
