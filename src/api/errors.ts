import {
  RefusalError,
  type Refusal,
  type RefusalReason,
} from '@foyer/domain/refusals';

const REASONS_BY_CODE: Record<string, RefusalReason> = {
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
};

type ServerError = {code?: unknown; details?: Partial<Refusal>};

/** Converts a Firestore or Functions error. A failure that the server did not explain is `unavailable`. */
export function convertToRefusalError(error: unknown): RefusalError {
  if (error instanceof RefusalError) {
    return error;
  }
  const {code, details: refusal} = (error ?? {}) as ServerError;
  if (refusal?.reason) {
    return new RefusalError(refusal.reason, refusal.details);
  }
  return new RefusalError(
    REASONS_BY_CODE[String(code).replace('functions/', '')] ?? 'unavailable',
  );
}
