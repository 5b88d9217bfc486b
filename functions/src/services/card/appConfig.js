import { z } from 'zod';

import { getConfigSection } from '../config.js';

const iosSchema = z.object({ teamId: z.string(), bundleId: z.string(), appStoreId: z.string() });
const androidSchema = z.object({
  packageName: z.string(),
  certificateFingerprints: z.array(z.string()),
});
const appConfigSchema = z
  .object({ ios: iosSchema.catch(null), android: androidSchema.catch(null) })
  .catch({ ios: null, android: null });

/** The store identities of the published apps. A platform without valid settings is null. */
export function getAppConfig(dependencies) {
  return getConfigSection(dependencies, 'app', appConfigSchema);
}
