import {z} from 'zod';
import {idSchema} from '../model';
import type {OperationContracts} from '../operations/contract';
import {EXPORT_FIELDS} from '.';

const MAX_QUESTION_COLUMN_COUNT = 100;

export const exportOperations = {
  exportGuests: {
    access: 'host',
    isLong: true,
    input: z.object({
      eventId: idSchema,
      fields: z.array(z.enum(EXPORT_FIELDS)).max(EXPORT_FIELDS.length),
      questionIds: z.array(idSchema).max(MAX_QUESTION_COLUMN_COUNT),
    }),
    output: z.custom<{fileName: string; base64: string; rowCount: number}>(),
  },
} satisfies OperationContracts;
