import {z} from 'zod';
import {categoryNameSchema} from '../categories';
import {
  createOptionalSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '../model';
import type {OperationContracts} from '../operations/contract';
import {questionListSchema} from '../questions';
import type {RefusalReason} from '../refusals';
import type {LimitRefusal} from './checkAdmission';
import {
  guestDetailsSchema,
  newGuestSchema,
  partyDetailsSchema,
  partySizeSchema,
  registrationSchema,
} from './partySchemas';

export const MAX_BULK_GUEST_COUNT = 2000;

export type RegistrationResult = {
  eventId: string;
  guestId: string;
  status: 'registered' | 'waitlisted';
};

export type ImportResult = {
  addedCount: number;
  createdCategoryCount: number;
  /** For each of `input.rows`, the guest that it added or duplicates; null if it exceeded a limit. */
  guestIds: (string | null)[];
  skippedRows: {
    rowIndex: number;
    reason: 'existing_guest' | 'repeated_row' | LimitRefusal;
  }[];
};

export type PartyAdditionResult = {
  addedCount: number;
  refusedAdditions: {
    additionIndex: number;
    reason: RefusalReason;
    message: string;
  }[];
};

const eventInput = z.object({eventId: idSchema});
const guestInput = eventInput.extend({guestId: idSchema});
const bulkGuestInput = eventInput.extend({
  guestIds: z.array(idSchema).min(1).max(MAX_BULK_GUEST_COUNT),
});

const importRowSchema = newGuestSchema
  .pick({
    name: true,
    email: true,
    phone: true,
    partySize: true,
    companionNames: true,
  })
  .extend({category: createOptionalSchema(categoryNameSchema).default(null)});

export const admissionOperations = {
  registerGuest: {
    access: 'public',
    /** A signed-in caller's own email replaces `email`. `joinWaitlist` matters only if the party does not fit. */
    input: registrationSchema.extend({
      slug: idSchema,
      requestId: idSchema,
      joinWaitlist: z.boolean().default(false),
    }),
    output: z.custom<RegistrationResult>(),
  },
  resendGuestLink: {
    access: 'public',
    input: z.object({slug: idSchema, email: emailSchema}),
    output: z.null(),
  },
  /** Links every registration made with the caller's email, if it is verified. */
  linkRegistrations: {
    access: 'signedIn',
    input: z.object({}),
    output: z.custom<{linkedCount: number}>(),
  },
  linkGuestPage: {
    access: 'signedIn',
    input: z.object({accessToken: idSchema}),
    output: z.custom<{eventId: string; guestId: string}>(),
  },
  setReply: {
    access: 'hostOrGuest',
    /** `notComing` declines or cancels. Only the host can set `noReply` or enlarge the party. */
    input: guestInput.extend({
      replyStatus: z.enum(['coming', 'notComing', 'noReply']),
      ...partyDetailsSchema.partial().shape,
    }),
    output: z.null(),
  },
  /** A waiting guest leaves, or the host removes the party. */
  leaveWaitlist: {access: 'hostOrGuest', input: guestInput, output: z.null()},
  admitWaitingParty: {
    access: 'host',
    input: guestInput.extend({raiseCapacity: z.boolean().default(false)}),
    output: z.null(),
  },
  addGuest: {
    access: 'host',
    input: eventInput.extend({
      requestId: idSchema,
      details: newGuestSchema,
      /** A walk-in's guest ID is `requestId`, so that the phone can queue its check-in offline. */
      source: z.enum(['manual', 'walkIn']).default('manual'),
      /** Lets a walk-in who arrived before the event ended be synced after it. */
      arrivedAt: z.number().optional(),
      raiseCapacity: z.boolean().default(false),
    }),
    output: z.custom<{guestId: string}>(),
  },
  importGuests: {
    access: 'host',
    input: eventInput
      .extend({
        requestId: idSchema,
        rows: z.array(importRowSchema).min(1).max(MAX_BULK_GUEST_COUNT),
        /** If false, a row with an unknown category is added without one. */
        createCategories: z.boolean().default(false),
        allowMissingContact: z.boolean().default(false),
      })
      .refine(
        ({rows, allowMissingContact}) =>
          allowMissingContact ||
          rows.every(({email, phone}) => email !== null || phone !== null),
        {
          path: ['rows'],
          message: 'Every row needs an email or a phone number',
        },
      ),
    output: z.custom<ImportResult>(),
  },
  /** Adds each name as a companion of `guestId`, unless the party already has that name. */
  addToParties: {
    access: 'host',
    input: eventInput.extend({
      additions: z
        .array(
          z.object({
            guestId: idSchema,
            name: nameSchema,
            partySize: partySizeSchema.default(1),
          }),
        )
        .min(1)
        .max(MAX_BULK_GUEST_COUNT),
    }),
    output: z.custom<PartyAdditionResult>(),
  },
  /** An omitted field keeps its value. */
  updateGuest: {
    access: 'host',
    input: guestInput.extend({details: guestDetailsSchema.partial()}),
    output: z.null(),
  },
  deleteGuests: {access: 'host', input: bulkGuestInput, output: z.null()},
  setGuestCategory: {
    access: 'host',
    input: bulkGuestInput.extend({categoryId: idSchema.nullable()}),
    output: z.null(),
  },
  resendTicket: {access: 'host', input: guestInput, output: z.null()},
  sendInvitations: {
    access: 'host',
    input: eventInput,
    output: z.custom<{sentCount: number}>(),
  },
  sendReplyReminders: {
    access: 'host',
    input: eventInput,
    output: z.custom<{sentCount: number}>(),
  },
  /** An omitted option keeps its value. */
  updateEventOptions: {
    access: 'host',
    input: eventInput.extend({
      seatingMode: z.enum(['assigned', 'open']).optional(),
      maxPartySize: partySizeSchema.optional(),
      waitlistEnabled: z.boolean().optional(),
      questions: questionListSchema.optional(),
    }),
    output: z.null(),
  },
  holdTickets: {access: 'host', input: eventInput, output: z.null()},
  /** Ends the hold, and sends the tickets of `listUnsentTickets`. */
  sendTickets: {
    access: 'host',
    input: eventInput,
    output: z.custom<{sentCount: number; unreachableCount: number}>(),
  },
} satisfies OperationContracts;
