import { createHmac } from 'node:crypto';

import { DAY_MS } from '@soleira/domain';

import { getCollection } from '../firestore/collections';
import { findDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

const STATE_LIFETIME_MS = DAY_MS;

/** The codes and counters of one number, registered or not. It holds no number and no code. */
export interface SignInState {
  id: string;
  codes: { hash: string; expiresAt: number }[];
  /** The times of the last hour's requests, oldest first. */
  requestTimes: number[];
  failedAttemptCount: number;
  lockoutEndsAt: number;
  expiresAt: number;
}

function getSignInStates(context: ServerContext) {
  return getCollection<SignInState>(context.firestore, 'signInCodes');
}

function hashWithSecret(context: ServerContext, text: string): string {
  return createHmac('sha256', context.secrets.getSignInSecret()).update(text).digest('hex');
}

export function hashCode(context: ServerContext, phone: string, code: string): string {
  return hashWithSecret(context, `${phone}:${code}`);
}

export async function loadSignInState(
  scope: TransactionScope,
  phone: string
): Promise<SignInState> {
  const id = hashWithSecret(scope, phone);
  const state = await findDocument(scope, getSignInStates(scope).doc(id));
  if (state && state.expiresAt > scope.now) return state;
  return { id, codes: [], requestTimes: [], failedAttemptCount: 0, lockoutEndsAt: 0, expiresAt: 0 };
}

export function saveSignInState(scope: TransactionScope, state: SignInState): void {
  const expiresAt = scope.now + STATE_LIFETIME_MS;
  scope.transaction.set(getSignInStates(scope).doc(state.id), { ...state, expiresAt });
}
