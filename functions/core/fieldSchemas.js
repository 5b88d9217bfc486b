/** Field rules shared by forms and functions. Each message is a key under `validation` in the app's strings. */
import { z } from 'zod';

export const MAX_EMAIL_LENGTH = 254;

const EMAIL_PATTERN =
  /^[^\s@"<>(),;:\\]{1,64}@(?:[^\s@"<>(),;:\\/.]+\.)+[^\s@"<>(),;:\\/.\d]{2}[^\s@"<>(),;:\\/.]*$/;

export function isValidEmail(text) {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

export function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'required');
}

export const emailSchema = z.string().trim().toLowerCase().refine(isValidEmail, 'invalidEmail');

/** A single Firestore path segment. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
