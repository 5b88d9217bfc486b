import { z } from 'zod';

import { getOrCreateAccountToken } from '../../services/billing/accountTokens.js';
import { getStoreConfig } from '../../services/billing/storeClients.js';
import {
  assertCanPurchase,
  claimPurchase,
  readSubscriptionSummary,
} from '../../services/billing/subscriptions.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { defineCallable } from '../defineCallable.js';

const VERIFICATION_LIMIT = { name: 'purchaseVerifications', maxCount: 120, windowSeconds: 3600 };
const storeSchema = z.enum(['apple', 'google']);

/** Refuses before the user pays if the purchase could not be verified or would bill them twice. */
export const preparePurchase = defineCallable({
  schema: z.object({ store: storeSchema }),
  async handler(dependencies, { user, input }) {
    getStoreConfig(dependencies, input.store);
    await assertCanPurchase(dependencies, user.id, input.store);
    return { accountToken: await getOrCreateAccountToken(dependencies, user.id) };
  },
});

export const verifyPurchase = defineCallable({
  schema: z.object({ store: storeSchema, receipt: z.string().min(10).max(20_000) }),
  async handler(dependencies, { user, input }) {
    await consumeRateLimit(dependencies, VERIFICATION_LIMIT, user.id);
    await claimPurchase(dependencies, user.id, input);
    return { subscription: await readSubscriptionSummary(dependencies, user.id) };
  },
});

export const getSubscription = defineCallable({
  handler: async (dependencies, { user }) => ({
    subscription: await readSubscriptionSummary(dependencies, user.id),
  }),
});
