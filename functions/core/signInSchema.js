import { z } from 'zod';

import { emailSchema } from './fieldSchemas.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const codeSchema = z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalidCode');

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const codeVerificationSchema = z.object({ email: emailSchema, code: codeSchema });
