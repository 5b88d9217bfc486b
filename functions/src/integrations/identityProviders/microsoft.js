import { z } from 'zod';

const AUTHORITY = 'https://login.microsoftonline.com';
const PERSONAL_ACCOUNT_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';

export const microsoft = {
  configSection: 'microsoftSignIn',
  configSchema: z.object({
    clientId: z.string(),
    clientSecret: z.string(),
    issuer: z.string().default(`${AUTHORITY}/{tenantid}/v2.0`),
    authorizeUrl: z.url().default(`${AUTHORITY}/common/oauth2/v2.0/authorize`),
    tokenUrl: z.url().default(`${AUTHORITY}/common/oauth2/v2.0/token`),
    keysUrl: z.url().default(`${AUTHORITY}/common/discovery/v2.0/keys`),
  }),
  authorizeParameters: { scope: 'openid email profile', prompt: 'select_account' },
  getClientSecret: ({ clientSecret }) => clientSecret,
  listIssuers: ({ issuer }, claims) => [issuer.replace('{tenantid}', claims.tid)],
  isWorkAccount: (claims) => claims.tid !== PERSONAL_ACCOUNT_TENANT_ID,

  /** The administrator of any tenant can put any address in `email`. */
  isEmailTrusted: () => false,
};
