import { z } from 'zod';

export const google = {
  configSection: 'googleSignIn',
  configSchema: z.object({
    clientId: z.string(),
    clientSecret: z.string(),
    issuer: z.string().default('https://accounts.google.com'),
    authorizeUrl: z.url().default('https://accounts.google.com/o/oauth2/v2/auth'),
    tokenUrl: z.url().default('https://oauth2.googleapis.com/token'),
    keysUrl: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  }),
  authorizeParameters: { scope: 'openid email profile', prompt: 'select_account' },
  getClientSecret: ({ clientSecret }) => clientSecret,
  listIssuers: ({ issuer }) => [issuer, issuer.replace(/^https?:\/\//, '')],
  isWorkAccount: (claims) => Boolean(claims.hd),

  /** For a mailbox that Google does not host, `email_verified` can predate a change of owner. */
  isEmailTrusted: (claims) =>
    claims.email_verified === true && (Boolean(claims.hd) || /@gmail\.com$/i.test(claims.email)),
};
