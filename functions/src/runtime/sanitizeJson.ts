import { DomainError } from '@soleira/domain';

const MAX_DEPTH = 8;

/**
 * Removes what validation and storage cannot handle: keys of `Object.prototype`, on which yup throws
 * a TypeError, and the lone surrogate of a truncated emoji, on which a Firestore commit fails.
 */
export function sanitizeJson(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return value.toWellFormed();
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_DEPTH) {
    throw new DomainError('invalid_request', `The request must have at most ${MAX_DEPTH} levels`);
  }
  if (Array.isArray(value)) return value.map((item) => sanitizeJson(item, depth + 1));

  const entries = Object.entries(value).filter(([key]) => !(key in Object.prototype));
  return Object.fromEntries(entries.map(([key, item]) => [key, sanitizeJson(item, depth + 1)]));
}
