import { PRODUCT_IDS } from '@metwell/core/billing/products';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

const storeBilling = requireNativeModule('StoreBilling');
const isAppStore = Platform.OS === 'ios';

/**
 * Subscriptions through the device's store. A purchase is `{ store, receipt, transactionId? }` and
 * grants nothing until the server has verified its receipt.
 */
export const billing = {
  /** 'apple', 'google', or null on a platform without a store. */
  store: isAppStore ? 'apple' : 'google',

  /** Resolves to `[{ productId, displayPrice }]`, in the currency of the store account. */
  getOffers: () => storeBilling.getProducts(PRODUCT_IDS),

  /** Resolves to `{ status: 'purchased', purchase }` or `{ status: 'pending' | 'cancelled' }`. */
  purchase: ({ productId, accountToken }) => storeBilling.purchaseProduct(productId, accountToken),

  /** Resolves to the store account's current purchases, without a prompt. */
  entitlement: () => storeBilling.getPurchases(),

  /** Like `entitlement`, but the App Store may prompt for a password: call it only on a tap. */
  async restore() {
    if (isAppStore) await storeBilling.syncPurchases();
    return storeBilling.getPurchases();
  },

  /** Finishes a verified App Store transaction. The server acknowledges Play purchases. */
  async finishPurchase({ transactionId }) {
    if (isAppStore) await storeBilling.finishTransaction(transactionId);
  },

  /** Reports purchases that complete outside `purchase`. Returns the unsubscribe function. */
  subscribeToPurchases(listener) {
    const subscription = storeBilling.addListener('onPurchase', listener);
    return () => subscription.remove();
  },
};
