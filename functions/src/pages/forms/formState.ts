import {idSchema} from '@foyer/domain/model';
import {
  getErrorMessage,
  RefusalError,
  type RefusalReason,
} from '@foyer/domain/refusals';
import * as logger from 'firebase-functions/logger';
import {ZodError} from 'zod';
import {createId} from '../../identifiers';

/** Keyed by field name, which is the field's schema path joined by dots. */
export type FormValues = Record<string, string>;

export type FormState = {
  values: FormValues;
  errors: FormValues;
  /** A failure that belongs to no field. */
  failure: {reason: RefusalReason; message: string} | null;
  statusCode: number;
};

const STATUS_CODES: Partial<Record<RefusalReason, number>> = {
  invalid_input: 422,
  rate_limited: 429,
  unavailable: 503,
};
const DEFAULT_REFUSAL_STATUS_CODE = 409;

/** Drops the arrays and objects that a repeated or bracketed field name parses to. */
export function readFormValues(body: unknown): FormValues {
  return Object.fromEntries(
    Object.entries(body ?? {}).flatMap(([name, value]) =>
      // Browsers submit each line break as CRLF, which would count twice against a length limit.
      typeof value === 'string' ? [[name, value.replaceAll('\r\n', '\n')]] : [],
    ),
  );
}

export function createFormState(values: FormValues = {}): FormState {
  return {values, errors: {}, failure: null, statusCode: 200};
}

/** Keeps `values` whatever `error` is, so that the guest never types them again. */
export function createFailedFormState(
  values: FormValues,
  error: unknown,
): FormState {
  if (error instanceof ZodError) {
    // Reversed, so that the first issue of a field is the one that remains.
    const errors = Object.fromEntries(
      error.issues
        .toReversed()
        .map(({path, message}) => [path.join('.'), message]),
    );
    return {values, errors, failure: null, statusCode: 422};
  }
  if (!(error instanceof RefusalError)) {
    logger.error('Unhandled error in a form handler', error);
    return createFailedFormState(values, new RefusalError('unavailable'));
  }
  return {
    values,
    errors: {},
    failure: {reason: error.reason, message: getErrorMessage(error)},
    statusCode: STATUS_CODES[error.reason] ?? DEFAULT_REFUSAL_STATUS_CODE,
  };
}

export function readRequestId(values: FormValues): string {
  return idSchema.catch(createId).parse(values.requestId);
}
