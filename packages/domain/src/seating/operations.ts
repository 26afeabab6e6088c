import {z} from 'zod';
import {idSchema, MAX_CAPACITY} from '../model';
import type {OperationContracts} from '../operations/contract';
import {MAX_ADDED_TABLE_COUNT} from './limits';
import type {SeatingProposal} from './proposal';
import {
  layoutChangeSchema,
  placementSchema,
  seatAssignmentSchema,
} from './schemas';

const guestIdsSchema = z.array(idSchema).min(1).max(MAX_CAPACITY);

// Every write is idempotent by its content, so none needs a request ID.
export const seatingOperations = {
  changeLayout: {
    access: 'host',
    input: z.object({
      eventId: idSchema,
      changes: z.array(layoutChangeSchema).min(1).max(MAX_ADDED_TABLE_COUNT),
    }),
    output: z.null(),
  },
  assignSeat: {
    access: 'host',
    input: seatAssignmentSchema.extend({eventId: idSchema}),
    output: z.null(),
  },
  unseatGuests: {
    access: 'host',
    input: z.object({eventId: idSchema, guestIds: guestIdsSchema}),
    output: z.null(),
  },
  proposeSeating: {
    access: 'host',
    input: z.object({eventId: idSchema, seed: z.int32().default(1)}),
    output: z.custom<SeatingProposal>(),
    isLong: true,
  },
  applySeatingProposal: {
    access: 'host',
    input: z.object({
      eventId: idSchema,
      fingerprint: idSchema,
      placements: z.array(placementSchema).min(1).max(MAX_CAPACITY),
    }),
    output: z.null(),
    isLong: true,
  },
} satisfies OperationContracts;
