import {z} from 'zod';
import {idSchema} from '../model';
import type {OperationContracts} from '../operations/contract';
import {PAPER_SIZES, PRINT_SECTIONS, type PrintResult} from '.';

export const printOperations = {
  printSeating: {
    access: 'host',
    isLong: true,
    input: z.object({
      eventId: idSchema,
      sections: z
        .array(z.enum(PRINT_SECTIONS))
        .min(1, 'Choose something to print.')
        .max(PRINT_SECTIONS.length),
      paperSize: z.enum(PAPER_SIZES).default('A4'),
    }),
    output: z.custom<PrintResult>(),
  },
} satisfies OperationContracts;
