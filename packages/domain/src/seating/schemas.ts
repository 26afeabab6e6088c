import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  LANDMARK_TYPES,
  MAX_PARTY_SIZE,
  MAX_SEAT_COUNT,
  TABLE_SHAPES,
} from '../model';
import {
  MAX_COORDINATE,
  MAX_LABEL_LENGTH,
  MAX_LANDMARK_SIZE,
  MIN_LANDMARK_SIZE,
} from './limits';

const OUT_OF_BOUNDS_MESSAGE = 'That’s too far from the rest of the plan.';
const coordinateSchema = z
  .number()
  .min(-MAX_COORDINATE, OUT_OF_BOUNDS_MESSAGE)
  .max(MAX_COORDINATE, OUT_OF_BOUNDS_MESSAGE);
const landmarkSizeSchema = z
  .number()
  .min(MIN_LANDMARK_SIZE)
  .max(MAX_LANDMARK_SIZE);
const seatIndexSchema = z
  .int()
  .min(0)
  .max(MAX_SEAT_COUNT - 1);

export const labelSchema = createTextSchema(MAX_LABEL_LENGTH).min(
  1,
  'Enter a name',
);

const itemFieldsSchema = z.object({
  label: labelSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  rotation: z.number().min(0).lt(360),
});

const tableFieldsSchema = itemFieldsSchema.extend({
  shape: z.enum(TABLE_SHAPES),
  seatCount: z.int().min(1).max(MAX_SEAT_COUNT),
  isReserved: z.boolean(),
  isOneSided: z.boolean().optional(),
});

const landmarkFieldsSchema = itemFieldsSchema.extend({
  type: z.enum(LANDMARK_TYPES),
  width: landmarkSizeSchema,
  height: landmarkSizeSchema,
});

/** An update carries only the changed fields, so that two phones can edit different fields of one item. */
export const layoutChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addTable'),
    id: idSchema,
    fields: tableFieldsSchema,
  }),
  z.object({
    type: z.literal('updateTable'),
    id: idSchema,
    fields: tableFieldsSchema.partial(),
  }),
  z.object({
    type: z.literal('addLandmark'),
    id: idSchema,
    fields: landmarkFieldsSchema,
  }),
  z.object({
    type: z.literal('updateLandmark'),
    id: idSchema,
    fields: landmarkFieldsSchema.partial(),
  }),
  z.object({type: z.literal('deleteItem'), id: idSchema}),
]);

export const seatAssignmentSchema = z.object({
  guestId: idSchema,
  tableId: idSchema,
  seatIndex: seatIndexSchema,
  /** The guest whom the host saw on the seat and means to swap with. */
  swapGuestId: idSchema.nullable().default(null),
});

export const placementSchema = z.object({
  guestId: idSchema,
  tableId: idSchema,
  seatIndexes: z.array(seatIndexSchema).min(1).max(MAX_PARTY_SIZE),
});

export type TableFields = z.output<typeof tableFieldsSchema>;
export type LandmarkFields = z.output<typeof landmarkFieldsSchema>;
export type LayoutChange = z.output<typeof layoutChangeSchema>;
export type SeatAssignment = z.output<typeof seatAssignmentSchema>;
export type Placement = z.output<typeof placementSchema>;
