import { getTierRank } from '@metwell/core/billing/products';

import { callFunction } from '../../services/callFunction';
import { billingApi } from './billingApi';

const TRANSIENT_REASONS = ['unreachable', 'storeUnavailable'];

export const isTransientError = (error) => TRANSIENT_REASONS.includes(error.reason);

/** Has the server verify a store purchase. Resolves to the user's subscription, or null. */
export const verifyPurchase =
  (purchase) =>
  async (dispatch, getState, { adapters, firebase }) => {
    const { subscription } = await callFunction(firebase, 'verifyPurchase', purchase);
    await adapters.billing.finishPurchase(purchase);
    dispatch(billingApi.util.invalidateTags(['Subscription']));
    return subscription;
  };

function getPurchaseOutcome(offer, subscription) {
  if (subscription?.tier === offer.tier) return 'purchased';
  return getTierRank(subscription?.tier) > getTierRank(offer.tier) ? 'scheduled' : 'unverified';
}

/**
 * Resolves to 'purchased', 'scheduled' (a downgrade at the next renewal), 'unverified' (paid, but
 * not confirmed by the server yet), 'pending', 'cancelled' or 'failed'.
 */
export const purchaseOffer =
  (offer) =>
  async (dispatch, getState, { adapters: { billing }, firebase }) => {
    const { accountToken } = await callFunction(firebase, 'preparePurchase', {
      store: billing.store,
    });
    const { status, purchase } = await billing
      .purchase({ productId: offer.productId, accountToken })
      .catch(() => ({ status: 'failed' }));
    if (status !== 'purchased') return status;

    try {
      return getPurchaseOutcome(offer, await dispatch(verifyPurchase(purchase)));
    } catch (error) {
      if (isTransientError(error)) return 'unverified';
      throw error;
    }
  };

/** Resolves to 'restored', 'nothingToRestore' or 'restoreFailed'. */
export const restorePurchases =
  () =>
  async (dispatch, getState, { adapters }) => {
    const purchases = await adapters.billing.restore().catch(() => null);
    if (!purchases) return 'restoreFailed';
    let subscription = null;
    for (const purchase of purchases) subscription = await dispatch(verifyPurchase(purchase));
    return subscription && subscription.state !== 'onHold' ? 'restored' : 'nothingToRestore';
  };
