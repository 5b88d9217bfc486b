import { z } from 'zod';

import { ServiceError } from './ServiceError.js';

const siteSchema = z.object({ url: z.url() });

/**
 * Returns one validated section of the operator's configuration. A missing or invalid section
 * refuses only the feature that asks for it, with the reason `notConfigured`.
 */
export function getConfigSection({ getConfig }, sectionName, schema) {
  const result = schema.safeParse(getConfig()[sectionName]);
  if (!result.success) {
    const paths = result.error.issues.map(({ path }) => [sectionName, ...path].join('.'));
    const message = `METWELL_CONFIG has no valid value for ${paths.join(', ')}`;
    throw new ServiceError('failed-precondition', 'notConfigured', message);
  }
  return result.data;
}

/** The public base URL of the `site` function, without a trailing slash. */
export function getSiteUrl(dependencies) {
  return getConfigSection(dependencies, 'site', siteSchema).url.replace(/\/$/, '');
}
