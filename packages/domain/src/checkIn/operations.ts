import {z} from 'zod';
import {idSchema, MAX_CAPACITY} from '../model';
import type {OperationContracts} from '../operations/contract';

export const attendanceOperations = {
  getServerTime: {
    access: 'signedIn',
    input: z.object({}),
    output: z.custom<{now: number}>(),
  },
  sendArrivalReminders: {
    access: 'host',
    isLong: true,
    input: z.object({
      requestId: idSchema,
      eventId: idSchema,
      /** The phone lists the recipients, because only it knows its unsynced check-ins. */
      guestIds: z.array(idSchema).min(1).max(MAX_CAPACITY),
    }),
    output: z.custom<{recipientCount: number}>(),
  },
} satisfies OperationContracts;
