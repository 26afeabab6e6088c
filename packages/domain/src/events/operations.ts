import {z} from 'zod';
import {idSchema} from '../model';
import type {OperationContracts} from '../operations/contract';
import {
  eventDetailsSchema,
  eventTimeSchema,
  eventTitleSchema,
} from './eventDetails';

const eventInput = z.object({eventId: idSchema});

export const eventOperations = {
  createEvent: {
    access: 'signedIn',
    input: z.object({
      requestId: idSchema,
      details: eventDetailsSchema,
      publish: z.boolean().default(false),
    }),
    output: z.custom<{eventId: string; slug: string}>(),
  },
  updateEvent: {
    access: 'host',
    /** `notifyGuests` takes effect only if the schedule or venue changes. */
    input: eventInput.extend({
      details: eventDetailsSchema,
      notifyGuests: z.boolean().default(false),
    }),
    output: z.null(),
  },
  publishEvent: {access: 'host', input: eventInput, output: z.null()},
  removeBanner: {access: 'host', input: eventInput, output: z.null()},
  duplicateEvent: {
    access: 'host',
    /** The copy is a draft with the original's duration. */
    input: eventInput.extend({
      requestId: idSchema,
      title: eventTitleSchema,
      startAt: eventTimeSchema,
    }),
    output: z.custom<{eventId: string; slug: string}>(),
  },
  deleteEvent: {
    access: 'host',
    isLong: true,
    /** Calling it for an event with `deletedAt` resumes the deletion. */
    input: eventInput.extend({
      confirmationTitle: eventTitleSchema,
      notifyGuests: z.boolean().default(false),
    }),
    output: z.null(),
  },
} satisfies OperationContracts;
