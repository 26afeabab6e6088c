import {z} from 'zod';
import {
  createOptionalSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
  ROLES,
} from '../model';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const newProfileSchema = z.object({
  name: nameSchema,
  role: z.enum(ROLES),
});

export const signUpSchema = newProfileSchema.extend({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
});

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export const profileSchema = z.object({
  name: nameSchema,
  phone: createOptionalSchema(phoneSchema),
});
