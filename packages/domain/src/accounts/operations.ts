import {z} from 'zod';
import type {User} from '../model';
import type {OperationContracts} from '../operations/contract';
import {newProfileSchema} from '.';

export const accountOperations = {
  /** Returns the existing profile unchanged if there is one. */
  createProfile: {
    access: 'signedIn',
    input: newProfileSchema,
    output: z.custom<User>(),
  },
  becomeHost: {access: 'signedIn', input: z.object({}), output: z.null()},
  /** Requires a sign-in or reauthentication within the last five minutes. Deletes the Auth user last. */
  deleteAccount: {
    access: 'signedIn',
    isLong: true,
    input: z.object({}),
    output: z.null(),
  },
} satisfies OperationContracts;
