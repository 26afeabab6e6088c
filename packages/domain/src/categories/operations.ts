import {z} from 'zod';
import {idSchema} from '../model';
import type {OperationContracts} from '../operations/contract';
import {categoryDetailsSchema} from '.';

const categoryTarget = z.object({eventId: idSchema, categoryId: idSchema});

export const categoryOperations = {
  createCategory: {
    access: 'host',
    input: z.object({
      requestId: idSchema,
      eventId: idSchema,
      details: categoryDetailsSchema,
    }),
    output: z.custom<{categoryId: string}>(),
  },
  updateCategory: {
    access: 'host',
    input: categoryTarget.extend({details: categoryDetailsSchema}),
    output: z.null(),
  },
  deleteCategory: {access: 'host', input: categoryTarget, output: z.null()},
} satisfies OperationContracts;
