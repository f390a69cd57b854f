import { DomainError, errorCodes } from '@soleira/domain';
import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';

import { isContentionError } from '../firestore/documents';

export function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof DomainError) {
    const details = { ...error.details, reason: error.reason };
    return new HttpsError(errorCodes[error.reason], error.message, details);
  }
  if (isContentionError(error)) {
    const message = `${functionName} conflicted with concurrent transactions; retry the request`;
    return new HttpsError(errorCodes.server_busy, message, { reason: 'server_busy' });
  }
  logger.error(`${functionName} failed`, error);
  return new HttpsError('internal', `${functionName} failed`);
}
