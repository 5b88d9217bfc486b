import { z } from 'zod';

import { getConfigSection } from '../config.js';

const ZOHO_DOMAIN_SUFFIXES = ['com', 'eu', 'in', 'jp', 'sa', 'com.au', 'com.cn'];

/** `trustedOrigins` lists the origins that a CRM may name in a callback or a token response. */
const DEFAULT_ENDPOINTS = {
  salesforce: {
    authorizeUrl: 'https://login.salesforce.com/services/oauth2/authorize',
    accountsUrl: 'https://login.salesforce.com',
    trustedOrigins: ['https://*.salesforce.com'],
  },
  hubspot: {
    authorizeUrl: 'https://app.hubspot.com/oauth/authorize',
    accountsUrl: 'https://api.hubapi.com',
    trustedOrigins: ['https://api.hubapi.com'],
  },
  pipedrive: {
    authorizeUrl: 'https://oauth.pipedrive.com/oauth/authorize',
    accountsUrl: 'https://oauth.pipedrive.com',
    trustedOrigins: ['https://*.pipedrive.com'],
  },
  zoho: {
    authorizeUrl: 'https://accounts.zoho.com/oauth/v2/auth',
    accountsUrl: 'https://accounts.zoho.com',
    trustedOrigins: [
      ...ZOHO_DOMAIN_SUFFIXES.map((suffix) => `https://accounts.zoho.${suffix}`),
      'https://accounts.zohocloud.ca',
      ...[...ZOHO_DOMAIN_SUFFIXES, 'ca'].map((suffix) => `https://www.zohoapis.${suffix}`),
    ],
  },
  google: {
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://people.googleapis.com',
  },
  microsoft: {
    authorizeUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    apiUrl: 'https://graph.microsoft.com',
  },
};

const credentialsSchema = z.looseObject({
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
});

/** Returns `integrations.<provider>` of the operator's configuration over the default endpoints. */
export function getProviderConfig(dependencies, provider) {
  const section = getConfigSection(
    dependencies,
    'integrations',
    z.object({ [provider]: credentialsSchema }),
  );
  return { ...DEFAULT_ENDPOINTS[provider], ...section[provider] };
}
