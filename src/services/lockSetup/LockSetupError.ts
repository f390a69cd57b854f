import { DomainError } from '@soleira/domain';
import { LockProtocolError } from '@soleira/lock-protocol/phone';

export type LockSetupErrorReason =
  | 'not_in_bluetooth_range'
  | 'pairing_timeout'
  | 'unreachable'
  | 'connection_lost'
  | 'refused'
  | 'wrong_password'
  | 'network_not_found'
  | 'jammed'
  | 'confirmation_failed'
  | 'confirmation_unavailable';

/** A failure between phone and lock. `message` is for developers; the app translates `reason`. */
export class LockSetupError extends Error {
  readonly reason: LockSetupErrorReason;

  constructor(reason: LockSetupErrorReason, message: string) {
    super(message);
    this.name = 'LockSetupError';
    this.reason = reason;
  }
}

/** Classifies the failure of an exchange with a lock. An error that has a reason is kept. */
export function classifyExchangeError(error: unknown): LockSetupError | DomainError {
  if (error instanceof LockSetupError || error instanceof DomainError) return error;
  const isRefusal = error instanceof LockProtocolError && error.code === 'request_refused';
  return new LockSetupError(isRefusal ? 'refused' : 'connection_lost', String(error));
}
