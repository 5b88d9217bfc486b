import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

const ISSUER = 'https://appleid.apple.com';

export const apple = {
  configSection: 'appleSignIn',
  configSchema: z.object({
    clientId: z.string(),
    teamId: z.string(),
    keyId: z.string(),
    privateKey: z.string(),
    issuer: z.string().default(ISSUER),
    authorizeUrl: z.url().default(`${ISSUER}/auth/authorize`),
    tokenUrl: z.url().default(`${ISSUER}/auth/token`),
    keysUrl: z.url().default(`${ISSUER}/auth/keys`),
    revokeUrl: z.url().default(`${ISSUER}/auth/revoke`),
  }),
  // Apple requires form_post whenever a scope is requested.
  authorizeParameters: { scope: 'name email', response_mode: 'form_post' },

  async getClientSecret({ clientId, teamId, keyId, privateKey, issuer }) {
    const { SignJWT } = await import('jose');
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(issuer)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(createPrivateKey(privateKey));
  },

  listIssuers: ({ issuer }) => [issuer],
  isWorkAccount: () => false,
  isEmailTrusted: (claims) => [true, 'true'].includes(claims.email_verified),
};
