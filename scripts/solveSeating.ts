import {readFileSync} from 'node:fs';
import {solveSeating} from '@foyer/domain/solver';
import {z} from 'zod';

const problemSchema = z.object({
  tables: z.array(z.object({id: z.string(), seatCount: z.int().positive()})),
  guests: z.array(
    z.object({
      id: z.string(),
      partySize: z.int().positive(),
      categoryId: z.string().nullable(),
    }),
  ),
  rules: z.array(
    z.object({
      type: z.enum(['together', 'apart']),
      guestIds: z.array(z.string()).length(2),
    }),
  ),
});

function solveFile(filePath: string | undefined): void {
  if (filePath === undefined) {
    throw new Error('Usage: npm run -s seating:solve -- FILE');
  }
  const problem = problemSchema.parse(
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  const startTime = performance.now();
  const {assignment} = solveSeating(problem);
  console.log(
    JSON.stringify({
      assignment,
      durationMs: Math.round(performance.now() - startTime),
    }),
  );
}

try {
  solveFile(process.argv[2]);
} catch (error) {
  console.error(
    error instanceof z.ZodError ? z.prettifyError(error) : String(error),
  );
  process.exitCode = 1;
}
