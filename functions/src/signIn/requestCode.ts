import { randomInt } from 'node:crypto';

import {
  DomainError,
  HOUR_MS,
  MAX_CODES_PER_HOUR,
  requireMobilePhone,
  RESEND_INTERVAL_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type CallableRequest,
  type CallableResponse,
  type Locale,
} from '@soleira/domain';

import { hashCode, loadSignInState, saveSignInState } from './signInState';
import { findUserByPhone } from '../accounts/userRegistry';
import type { ServerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

const SMS_TEXTS: Record<Locale, (code: string) => string> = {
  en: (code) => `${code} is your Soleira code. Never share it.`,
  'pt-BR': (code) => `${code} é o seu código Soleira. Não compartilhe.`,
};

/** An unknown number gets the same state and response as a registered one, but no SMS. */
export async function requestCode(
  context: ServerContext,
  request: CallableRequest<'requestCode'>
): Promise<CallableResponse<'requestCode'>> {
  context.smsSender.assertConfigured();
  const phone = requireMobilePhone('phone', request.phone);
  const user = await findUserByPhone(context, phone);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  return runTransaction(context, async (scope) => {
    const { now } = scope;
    const state = await loadSignInState(scope, phone);
    const requestTimes = state.requestTimes.filter((time) => time > now - HOUR_MS);
    assertNotLocked(state.lockoutEndsAt, now);
    assertNotThrottled(requestTimes, now);

    saveSignInState(scope, {
      ...state,
      requestTimes: [...requestTimes, now],
      codes: [
        ...state.codes.filter(({ expiresAt }) => expiresAt > now),
        { hash: hashCode(scope, phone, code), expiresAt: now + SIGN_IN_CODE_LIFETIME_MS },
      ],
    });
    if (user) scope.outbox.smsMessages.push({ phone, text: SMS_TEXTS[user.locale](code) });
    return {};
  });
}

function assertNotLocked(lockoutEndsAt: number, now: number): void {
  const retryAfterMs = lockoutEndsAt - now;
  if (retryAfterMs > 0) {
    throw new DomainError('sign_in_locked', `phone is locked out for ${retryAfterMs} ms`, {
      retryAfterMs,
    });
  }
}

function assertNotThrottled(requestTimes: number[], now: number): void {
  const intervalEndsAt = (requestTimes.at(-1) ?? 0) + RESEND_INTERVAL_MS;
  const hourlyLimitEndsAt = (requestTimes.at(-MAX_CODES_PER_HOUR) ?? 0) + HOUR_MS;
  const retryAfterMs = Math.max(intervalEndsAt, hourlyLimitEndsAt) - now;
  if (retryAfterMs > 0) {
    throw new DomainError('resend_throttled', `phone can request a code in ${retryAfterMs} ms`, {
      retryAfterMs,
    });
  }
}
