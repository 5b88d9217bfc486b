import { codeVerificationSchema } from '@metwell/core/signInSchema';

import { changeEmail, sendEmailChangeCode } from '../../services/account/emailChange.js';
import { defineCallable } from '../defineCallable.js';

export const requestEmailChange = defineCallable({
  schema: codeVerificationSchema.pick({ email: true }),
  handler: (dependencies, { user, input, clientAddress }) =>
    sendEmailChangeCode(dependencies, user, { ...input, clientAddress }),
});

export const confirmEmailChange = defineCallable({
  schema: codeVerificationSchema,
  handler: (dependencies, { user, input }) => changeEmail(dependencies, user, input),
});
