import { apple } from '../../integrations/identityProviders/apple.js';
import { google } from '../../integrations/identityProviders/google.js';
import { microsoft } from '../../integrations/identityProviders/microsoft.js';
import { getConfigSection } from '../config.js';

const PROVIDERS = { apple, google, microsoft };

export const PROVIDER_NAMES = Object.keys(PROVIDERS);

/** Returns the provider's definition with the operator's `config` for it. */
export function getProvider(dependencies, providerName) {
  const provider = PROVIDERS[providerName];
  return {
    ...provider,
    config: getConfigSection(dependencies, provider.configSection, provider.configSchema),
  };
}

export async function getOAuthClient({ config, getClientSecret }) {
  return { clientId: config.clientId, clientSecret: await getClientSecret(config) };
}
