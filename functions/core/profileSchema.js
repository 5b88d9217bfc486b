import { z } from 'zod';

import { COUNTRY_CODES } from './countries.js';
import { createRequiredTextSchema, createTextSchema } from './fieldSchemas.js';
import { LANGUAGES } from './languages.js';
import { SECTORS } from './sectors.js';

export const MAX_PROFILE_TEXT_LENGTH = 200;

export const profileSchema = z.object({
  name: createRequiredTextSchema(MAX_PROFILE_TEXT_LENGTH),
  title: createTextSchema(MAX_PROFILE_TEXT_LENGTH),
  company: createTextSchema(MAX_PROFILE_TEXT_LENGTH),
  sector: z.enum(SECTORS, 'required'),
  region: z.enum(COUNTRY_CODES, 'required'),
  locale: z.enum(LANGUAGES),
});
