import { z } from 'zod';
import {
  isValidEmail,
  LANGUAGES,
  normalizeEmail,
  SIGN_IN_CODE_LENGTH,
} from '../../../domain/src/index.ts';

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'Invalid email address.')
  .meta({ format: 'email' });

export const codeRequestSchema = z
  .object({ email: emailSchema, language: z.enum(LANGUAGES).default('en') })
  .meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
  })
  .meta({ id: 'CodeVerification' });

export const sessionSchema = z.object({ token: z.string() }).meta({ id: 'Session' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type Session = z.infer<typeof sessionSchema>;
