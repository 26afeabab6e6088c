import {
  RefusalError,
  type Refusal,
  type RefusalReason,
} from '@foyer/domain/refusals';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  rate_limited: 'resource-exhausted',
  unavailable: 'unavailable',
};

/** A refusal travels in `details`. Any other error is logged and reported without its message. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (!(error instanceof RefusalError)) {
    logger.error('Unhandled error in a request handler', error);
    return new HttpsError('internal', 'Internal error');
  }
  const refusal: Refusal = {reason: error.reason, details: error.details};
  return new HttpsError(
    ERROR_CODES[error.reason] ?? 'failed-precondition',
    error.message,
    refusal,
  );
}
