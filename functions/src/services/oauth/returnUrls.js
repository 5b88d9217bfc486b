import { APP_URL_SCHEME } from '@metwell/core/card/cardUrls';
import { z } from 'zod';

import { getConfigSection } from '../config.js';
import { ServiceError } from '../ServiceError.js';

const configSchema = z.object({ returnOrigins: z.array(z.string()).default([]) }).prefault({});

function isAllowedUrl({ protocol, hostname, host }, returnOrigins) {
  return (
    protocol === `${APP_URL_SCHEME}:` ||
    returnOrigins.includes(`${protocol}//${host}`) ||
    returnOrigins.includes(`${protocol}//${hostname}:*`)
  );
}

/**
 * Refuses a `returnUrl` unless it has the app's scheme or one of `oauth.returnOrigins`, in which
 * the port `*` matches any port.
 */
export function assertAllowedReturnUrl(dependencies, returnUrl) {
  const { returnOrigins } = getConfigSection(dependencies, 'oauth', configSchema);
  if (!URL.canParse(returnUrl) || !isAllowedUrl(new URL(returnUrl), returnOrigins)) {
    throw new ServiceError(
      'invalid-argument',
      'invalidInput',
      'returnUrl has neither the app scheme nor an origin in oauth.returnOrigins',
    );
  }
}

export function buildReturnUrl(returnUrl, parameters) {
  const url = new URL(returnUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}
