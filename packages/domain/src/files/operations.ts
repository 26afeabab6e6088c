import {z} from 'zod';
import {idSchema} from '../model';
import type {OperationContracts} from '../operations/contract';

const fileInput = z.object({eventId: idSchema, fileId: idSchema});

export const fileOperations = {
  getFileUrl: {
    access: 'member',
    input: fileInput,
    output: z.custom<{url: string; expiresAt: number}>(),
  },
  deleteFile: {access: 'host', input: fileInput, output: z.null()},
} satisfies OperationContracts;
