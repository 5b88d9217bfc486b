import { z } from 'zod';

export const returnUrlField = { returnUrl: z.string().max(500) };
export const ticketField = { ticket: z.string().max(200) };
