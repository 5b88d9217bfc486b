import { z } from 'zod';

import { createRequiredTextSchema } from '../fieldSchemas.js';

export const MAX_UPDATE_POST_LENGTH = 500;

export const updatePostSchema = z.object({
  text: createRequiredTextSchema(MAX_UPDATE_POST_LENGTH),
});
