import { z } from 'zod';

import { getConfigSection } from '../config.js';

const appStoreSchema = z.object({
  bundleId: z.string(),
  appId: z.number(),
  issuerId: z.string(),
  keyId: z.string(),
  privateKey: z.string(),
  rootCertificates: z.array(z.base64()).min(1),
  checksRevocation: z.boolean().default(true),
  apiUrl: z.url().default('https://api.storekit.apple.com'),
  sandboxApiUrl: z.url().default('https://api.storekit-sandbox.apple.com'),
  managementUrl: z.url().default('https://apps.apple.com/account/subscriptions'),
});

const playStoreSchema = z.object({
  packageName: z.string(),
  serviceAccountEmail: z.string(),
  privateKey: z.string(),
  notificationToken: z.string().min(32),
  tokenUrl: z.url().default('https://oauth2.googleapis.com/token'),
  apiUrl: z.url().default('https://androidpublisher.googleapis.com'),
  managementUrl: z.url().default('https://play.google.com/store/account/subscriptions'),
});

export function getStoreConfig(dependencies, store) {
  return store === 'apple'
    ? getConfigSection(dependencies, 'appStore', appStoreSchema)
    : getConfigSection(dependencies, 'playStore', playStoreSchema);
}

/**
 * Each client's `readSubscription(receipt)` returns the store's current view as `{ subscriptionId,
 * replacedSubscriptionId, accountToken, productId, renewalProductId, state, endsAt,
 * needsAcknowledgement }`, where `state` is active, grace, onHold, unpaid or ended.
 */
export async function createStoreClient(dependencies, store) {
  const config = getStoreConfig(dependencies, store);
  if (store === 'apple') {
    const { createAppStoreClient } =
      await import('../../integrations/stores/createAppStoreClient.js');
    return createAppStoreClient(config);
  }
  const { createPlayStoreClient } =
    await import('../../integrations/stores/createPlayStoreClient.js');
  return createPlayStoreClient(config);
}
