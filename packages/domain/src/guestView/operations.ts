import {z} from 'zod';
import {idSchema} from '../model';
import type {OperationContracts} from '../operations/contract';
import type {RegistrationView} from './registrationView';

export const guestViewOperations = {
  getRegistrationView: {
    access: 'public',
    input: z.object({slug: idSchema}),
    output: z.custom<RegistrationView>(),
  },
  /** `position` starts at 1, and is null once the party is no longer waiting. */
  getWaitlistPosition: {
    access: 'guest',
    input: z.object({eventId: idSchema, guestId: idSchema}),
    output: z.custom<{position: number | null}>(),
  },
} satisfies OperationContracts;
