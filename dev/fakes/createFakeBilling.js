import { PRODUCTS } from '@metwell/core/billing/products';

const DISPLAY_PRICES = { professional: '€9.00', syndicate: '€24.00' };

/**
 * A store that charges nothing. Its receipt is a purchase token that describes the purchase,
 * `fake~productId~accountToken~nonce[~replaced token]`, which only the fake Play server accepts.
 *
 * Tests set `nextOutcome` to 'purchased', 'pending', 'cancelled' or 'failed'.
 */
export function createFakeBilling() {
  const listeners = new Set();
  let pendingRequest = null;

  function completePurchase({ productId, accountToken }) {
    const nonce = Math.random().toString(36).slice(2);
    const replacedTokens = billing.purchases.map((purchase) => purchase.receipt);
    const receipt = ['fake', productId, accountToken, nonce, ...replacedTokens].join('~');
    billing.purchases = [{ store: billing.store, receipt }];
    return billing.purchases[0];
  }

  const billing = {
    store: 'google',
    nextOutcome: 'purchased',
    purchases: [],
    finishedPurchases: [],

    getOffers: async () =>
      PRODUCTS.map(({ productId, tier }) => ({ productId, displayPrice: DISPLAY_PRICES[tier] })),

    async purchase(request) {
      const status = billing.nextOutcome;
      billing.nextOutcome = 'purchased';
      if (status === 'failed') throw new Error('The fake store declined the payment');
      if (status === 'pending') pendingRequest = request;
      return status === 'purchased' ? { status, purchase: completePurchase(request) } : { status };
    },

    entitlement: async () => billing.purchases,
    restore: async () => billing.purchases,

    async finishPurchase(purchase) {
      billing.finishedPurchases.push(purchase);
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    approvePendingPurchase() {
      const purchase = completePurchase(pendingRequest);
      listeners.forEach((listener) => listener(purchase));
    },
  };
  return billing;
}
