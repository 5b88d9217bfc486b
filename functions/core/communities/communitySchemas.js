import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../fieldSchemas.js';
import { SECTORS } from '../sectors.js';

export const COMMUNITY_LIMITS = { name: 80, description: 500, postText: 3_000 };

export const POST_REPORT_REASONS = ['spam', 'harassment', 'offTopic', 'other'];

export const communitySchema = z.object({
  name: createRequiredTextSchema(COMMUNITY_LIMITS.name),
  description: createTextSchema(COMMUNITY_LIMITS.description),
  sector: z.enum(SECTORS, 'required'),
});

export const postSchema = z.object({ text: createRequiredTextSchema(COMMUNITY_LIMITS.postText) });
