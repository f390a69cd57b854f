import {
  DomainError,
  requestSchemas,
  type CallableName,
  type CallableRequest,
} from '@soleira/domain';
import { ValidationError } from 'yup';

import { sanitizeJson } from './sanitizeJson';

/** yup quotes a value of the wrong type in full, and that value may be megabytes long. */
const MAX_MESSAGE_LENGTH = 300;

export function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown
): CallableRequest<Name> {
  try {
    return requestSchemas[name].validateSync(sanitizeJson(data ?? {}), { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path ?? '';
    throw new DomainError('invalid_request', describeViolation(error), { field });
  }
}

function describeViolation(error: ValidationError): string {
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  const value = error.params?.originalValue;
  return typeof value === 'number' ? `${message}, received ${value}` : message;
}
