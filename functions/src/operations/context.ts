import type {OperationContracts} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import type {DecodedIdToken} from 'firebase-admin/auth';
import type {z} from 'zod';
import type {Services} from '../services';

export type Caller = {
  userId: string;
  /** Lower-cased. */
  email: string;
  /** When the password was last entered. */
  authenticatedAt: number;
};

/** A new object per request; key per-instance state on `firestore`. */
export type OperationContext = Services & {caller: Caller | null};

export type OperationHandlers<Contracts extends OperationContracts> = {
  [Name in keyof Contracts]: (
    input: z.output<Contracts[Name]['input']>,
    context: OperationContext,
  ) => Promise<z.output<Contracts[Name]['output']>>;
};

export function createCaller(token: DecodedIdToken): Caller {
  if (token.email === undefined) {
    throw new RefusalError('unauthenticated');
  }
  return {
    userId: token.uid,
    email: token.email.toLowerCase(),
    authenticatedAt: token.auth_time * 1000,
  };
}

export function requireCaller({caller}: OperationContext): Caller {
  if (caller === null) {
    throw new RefusalError('unauthenticated');
  }
  return caller;
}
