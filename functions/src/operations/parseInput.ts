import {RefusalError} from '@foyer/domain/refusals';
import type {z} from 'zod';

/** Refuses with the first issue's field path and message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // A message set in the schema takes precedence; this replaces zod's technical defaults.
  const result = schema.safeParse(input, {error: () => ''});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new RefusalError('invalid_input', {
    field: issue?.path.join('.') ?? '',
    message: issue?.message ?? '',
  });
}
