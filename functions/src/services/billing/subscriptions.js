import { getProductTier } from '@metwell/core/billing/products';

import { ProviderError } from '../../integrations/providerHttp/ProviderError.js';
import { queryDocuments } from '../documents.js';
import { ServiceError } from '../ServiceError.js';
import { findEntitlingPurchase, getPurchaseQuery, savePurchase } from './purchases.js';
import { createStoreClient, getStoreConfig } from './storeClients.js';

export function isInvalidReceiptError(error) {
  return error.kind === 'rejected' || error.kind === 'notFound';
}

/**
 * Reads a subscription's current status from its store and saves it. Purchases and notifications
 * both end here, so their order and repetition do not matter. Returns the owner's id, or null.
 */
export async function refreshSubscription(dependencies, { store, receipt, claimantId }) {
  const client = await createStoreClient(dependencies, store);
  const readAt = dependencies.getCurrentTime().toISOString();
  const subscription = await client.readSubscription(receipt);
  if (!getProductTier(subscription.productId)) throw new ProviderError({ kind: 'rejected' });

  const ownerId = await savePurchase(dependencies, { store, subscription, readAt, claimantId });
  if (ownerId && subscription.needsAcknowledgement)
    await client.acknowledgeSubscription(subscription);
  return ownerId;
}

function throwServiceError(error) {
  if (isInvalidReceiptError(error)) {
    throw new ServiceError(
      'invalid-argument',
      'invalidReceipt',
      'The store does not accept receipt',
    );
  }
  if (error.isTransient) throw new ServiceError('unavailable', 'storeUnavailable', error.message);
  throw error;
}

/** Verifies a receipt that the user's device presents, and refuses one that another user owns. */
export async function claimPurchase(dependencies, userId, purchase) {
  const ownerId = await refreshSubscription(dependencies, {
    ...purchase,
    claimantId: userId,
  }).catch(throwServiceError);
  if (ownerId !== userId) {
    throw new ServiceError(
      'permission-denied',
      'purchaseOfOtherAccount',
      'receipt belongs to another user',
    );
  }
}

/** Returns the subscription in force, else one that waits for a payment, else null. */
export async function readSubscriptionSummary(dependencies, userId) {
  const purchases = await queryDocuments(getPurchaseQuery(dependencies, userId));
  const purchase =
    findEntitlingPurchase(purchases, dependencies.getCurrentTime()) ??
    purchases.find(({ state, isReplaced }) => state === 'onHold' && !isReplaced);
  if (!purchase) return null;

  const { store, tier, renewalTier, state, endsAt } = purchase;
  const { managementUrl } = getStoreConfig(dependencies, store);
  return { store, tier, renewalTier, state, endsAt, managementUrl };
}

/** Throws if a purchase in `store` would be billed beside a subscription that still renews. */
export async function assertCanPurchase(dependencies, userId, store) {
  const subscription = await readSubscriptionSummary(dependencies, userId);
  if (!subscription?.renewalTier) return;
  if (subscription.store !== store) {
    const message = `The caller renews in store ${subscription.store}`;
    throw new ServiceError('failed-precondition', 'subscribedInOtherStore', message);
  }
  // Play does not list a subscription on hold to the device, which therefore cannot replace it.
  if (store === 'google' && subscription.state === 'onHold') {
    const message = "The caller's subscription has state onHold";
    throw new ServiceError('failed-precondition', 'subscriptionOnHold', message);
  }
}
