import type { ErrorReason } from '../api';

export type ErrorCode =
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-argument'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable';

/** Values that a client needs to explain an error, such as `retryAfterMs` or `field`. */
export type ErrorDetails = Record<string, string | number>;

/** A refusal with a known cause. `message` is for developers; the app translates `reason`. */
export class DomainError extends Error {
  readonly reason: ErrorReason;
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
    this.details = details;
  }
}
