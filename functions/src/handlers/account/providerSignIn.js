import { codeRequestSchema, codeVerificationSchema } from '@metwell/core/signInSchema';
import { z } from 'zod';

import { startAuthorization } from '../../services/providerSignIn/authorization.js';
import { PROVIDER_NAMES } from '../../services/providerSignIn/providers.js';
import { EMAIL_CODE_PURPOSE, redeemTicket } from '../../services/providerSignIn/redeemTicket.js';
import { sendEmailCode } from '../../services/signIn/emailCodes.js';
import { defineCallable } from '../defineCallable.js';
import { returnUrlField, ticketField } from '../oauthFields.js';

export const startProviderSignIn = defineCallable({
  access: 'public',
  schema: z.object({ providerName: z.enum(PROVIDER_NAMES), ...returnUrlField }),
  handler: (dependencies, { input, clientAddress }) =>
    startAuthorization(dependencies, { ...input, clientAddress }),
});

export const requestProviderEmailCode = defineCallable({
  access: 'public',
  schema: codeRequestSchema,
  handler: (dependencies, { input, clientAddress }) =>
    sendEmailCode(dependencies, { ...input, purpose: EMAIL_CODE_PURPOSE, clientAddress }),
});

export const completeProviderSignIn = defineCallable({
  access: 'public',
  schema: z.object({
    ...ticketField,
    attemptSecret: z.string().max(200),
    confirmation: codeVerificationSchema.nullish(),
  }),
  handler: (dependencies, { input }) => redeemTicket(dependencies, input),
});
