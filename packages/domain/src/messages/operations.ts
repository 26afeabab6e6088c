import {z} from 'zod';
import {idSchema, ROLES} from '../model';
import type {OperationContracts} from '../operations/contract';
import {audienceSchema, messageBodySchema} from '.';

/** `role` is explicit because a host can also be a guest of their own event. The handlers verify it. */
const threadInput = z.object({
  eventId: idSchema,
  guestId: idSchema,
  role: z.enum(ROLES),
});

export const messageOperations = {
  sendMessage: {
    access: 'hostOrGuest',
    input: threadInput.extend({requestId: idSchema, body: messageBodySchema}),
    output: z.custom<{messageId: string}>(),
  },
  markThreadRead: {access: 'hostOrGuest', input: threadInput, output: z.null()},
  sendAnnouncement: {
    access: 'host',
    isLong: true,
    input: z.object({
      requestId: idSchema,
      eventId: idSchema,
      audience: audienceSchema,
      body: messageBodySchema,
    }),
    output: z.custom<{recipientCount: number}>(),
  },
} satisfies OperationContracts;
