import { z } from 'zod';

import { CONTACT_LIMITS } from '../contactSchema.js';
import { createTextSchema, isValidEmail } from '../fieldSchemas.js';
import { profileSchema } from '../profileSchema.js';
import { CARD_COLORS, CARD_LAYOUTS } from './cardStyles.js';

export const MAX_CARD_LINK_COUNT = 5;
export const MAX_REPLY_NOTE_LENGTH = 500;

/** The fields that appear on a shared card only if the member chose them. */
export const PUBLISHABLE_FIELDS = ['email', 'phone', 'links'];

const MAX_LINK_LENGTH = 200;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@:.\\]+(\.[^\s/?#@:.\\]+)+(:\d+)?([/?#]\S*)?$/i;

export function isValidCardLink(text) {
  return text.length <= MAX_LINK_LENGTH && WEB_URL_PATTERN.test(text);
}

function addDefaultScheme(link) {
  return link === '' || /^https?:\/\//i.test(link) ? link : `https://${link}`;
}

const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((email) => email === '' || isValidEmail(email), 'invalidEmail');

const linkSchema = createTextSchema(MAX_LINK_LENGTH)
  .transform(addDefaultScheme)
  .refine((link) => link === '' || isValidCardLink(link), 'invalidCardLink');

const { name, title, company } = profileSchema.shape;
const phone = createTextSchema(CONTACT_LIMITS.phone);

/** The card editor's form. Empty links are dropped. */
export const cardSchema = z.object({
  name,
  title,
  company,
  email: optionalEmailSchema,
  phone,
  links: z
    .array(linkSchema)
    .max(MAX_CARD_LINK_COUNT, 'tooMany')
    .transform((links) => [...new Set(links.filter(Boolean))]),
  color: z.enum(CARD_COLORS),
  layout: z.enum(CARD_LAYOUTS),
});

/** The public page's "Send my details back" form. */
export const cardReplySchema = z
  .object({
    fullName: name,
    title,
    company,
    email: optionalEmailSchema,
    phone,
    note: createTextSchema(MAX_REPLY_NOTE_LENGTH),
  })
  .refine((reply) => reply.email || reply.phone, {
    path: ['email'],
    error: 'emailOrPhoneRequired',
  });
