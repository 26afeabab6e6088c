import type {z} from 'zod';

/**
 * Who may call an operation. The dispatcher enforces it before the handler runs.
 * - `host`: the owner of `input.eventId`.
 * - `guest`: the account linked to `input.guestId`.
 * - `member`: the host, or an account linked to a guest of the event, not to a waiting party.
 */
export type Access =
  'public' | 'signedIn' | 'host' | 'guest' | 'hostOrGuest' | 'member';

export type OperationContract = {
  access: Access;
  input: z.ZodType;
  /** Declares the result type only; results are not parsed. */
  output: z.ZodType;
  /** Served by `handleLongOperation`. */
  isLong?: true;
};

export type OperationContracts = Record<string, OperationContract>;
