import {RefusalError} from '@foyer/domain/refusals';
import {nanoid} from 'nanoid/non-secure';
import {convertToRefusalError} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Request IDs need to be unique, not secret. */
export function createRequestId(): string {
  return nanoid();
}

/** The Firebase SDK can leave a promise pending for minutes when the server does not answer. */
export function applyTimeout<T>(
  promise: Promise<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RefusalError('timeout')),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Awaits a Firestore or Functions call, and rejects only with a `RefusalError`. */
export async function awaitRequest<T>(
  request: Promise<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  try {
    return await applyTimeout(request, timeoutMs);
  } catch (error) {
    throw convertToRefusalError(error);
  }
}

/** Doubles from 1 s to 30 s. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(30_000, 1000 * 2 ** (failureCount - 1));
}
