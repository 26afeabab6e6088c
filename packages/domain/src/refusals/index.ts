import {admissionRefusals} from './admission';
import {categoryRefusals} from './categories';
import {checkInRefusals} from './checkIn';
import {coreRefusals} from './core';
import {printRefusals} from './print';
import {seatingRefusals} from './seating';
import type {RefusalDetails, RefusalMessages} from './types';

const refusalMessages = {
  ...coreRefusals,
  ...admissionRefusals,
  ...checkInRefusals,
  ...categoryRefusals,
  ...printRefusals,
  ...seatingRefusals,
};

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';
const TRANSIENT_REASONS: readonly RefusalReason[] = [
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
];

export type RefusalReason = keyof typeof refusalMessages;
export type Refusal = {reason: RefusalReason; details: RefusalDetails};
export type {RefusalDetails};

export class RefusalError extends Error {
  readonly reason: RefusalReason;
  readonly details: RefusalDetails;

  constructor(reason: RefusalReason, details: RefusalDetails = {}) {
    super(`Request refused: reason=${reason}`);
    this.name = 'RefusalError';
    this.reason = reason;
    this.details = details;
  }
}

export function isRefusal(
  error: unknown,
  ...reasons: RefusalReason[]
): error is RefusalError {
  return error instanceof RefusalError && reasons.includes(error.reason);
}

/** True if repeating the same request can succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    !(error instanceof RefusalError) || TRANSIENT_REASONS.includes(error.reason)
  );
}

export function getRefusalMessage(
  reason: string,
  details: RefusalDetails = {},
): string {
  const messages: RefusalMessages = refusalMessages;
  // A server may be newer than the app and send a reason that the app does not know.
  const message = messages[reason] ?? UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RefusalError
    ? getRefusalMessage(error.reason, error.details)
    : UNEXPECTED_ERROR_MESSAGE;
}
