import {z} from 'zod';
import {MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_PHONE_LENGTH} from './limits';

/** A document ID or request ID. The alphabet keeps it inside one Firestore path segment. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(
      maxLength,
      `Use at most ${maxLength.toLocaleString('en-GB')} characters`,
    );
}

/** Accepts a form's empty string as null. */
export function createOptionalSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .trim()
    .nullable()
    .transform(value => value || null)
    .pipe(schema.nullable());
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  'Enter a name',
);

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .min(1, 'Enter an email address')
  .regex(
    /^(?:[^\s@<>()[\],;:"\\.]+\.)*[^\s@<>()[\],;:"\\.]+@(?:[^\s@<>()[\],;:"\\./]+\.)+[^\s@<>()[\],;:"\\./]{2,}$/,
    'Enter a complete email address',
  );

export const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).regex(
  /(\d\D*){5}/,
  'Enter a complete phone number',
);
