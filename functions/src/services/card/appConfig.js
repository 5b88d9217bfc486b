import { z } from 'zod';

import { getConfigSection } from '../config.js';

const appConfigSchema = z
  .object({
    ios: z.object({ teamId: z.string(), bundleId: z.string(), appStoreId: z.string() }).optional(),
    android: z
      .object({ packageName: z.string(), certificateFingerprints: z.array(z.string()) })
      .optional(),
  })
  .default({});

/** The store identities of the published apps. A platform that is not published is undefined. */
export function getAppConfig(dependencies) {
  return getConfigSection(dependencies, 'app', appConfigSchema);
}
