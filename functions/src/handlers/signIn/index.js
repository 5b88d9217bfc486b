import { codeRequestSchema, codeVerificationSchema } from '@metwell/core/signInSchema';

import { consumeEmailCode, sendEmailCode } from '../../services/signIn/emailCodes.js';
import { findOrCreateUser } from '../../services/signIn/findOrCreateUser.js';
import { defineCallable } from '../defineCallable.js';

const PURPOSE = 'signIn';

/** Never looks the address up, so known and unknown addresses get the same answer. */
export const requestSignInCode = defineCallable({
  access: 'public',
  schema: codeRequestSchema,
  handler: (dependencies, { input, clientAddress }) =>
    sendEmailCode(dependencies, { ...input, purpose: PURPOSE, clientAddress }),
});

export const verifySignInCode = defineCallable({
  access: 'public',
  schema: codeVerificationSchema,
  async handler(dependencies, { input }) {
    await consumeEmailCode(dependencies, { ...input, purpose: PURPOSE });
    const userId = await findOrCreateUser(dependencies, input.email);
    return { customToken: await dependencies.auth.createCustomToken(userId) };
  },
});
