import { AppState } from 'react-native';

import { createWorker } from '../../sync/createWorker';
import { isTransientError, verifyPurchase } from './purchaseThunks';

/**
 * Verifies each purchase of the device once per session. Play does not report one that completes
 * while the app is in the background, so the purchases are read again in the foreground.
 */
const watchPurchases =
  () =>
  (dispatch, getState, { adapters: { billing } }) => {
    const queue = [];
    const enqueuedReceipts = new Set();
    const worker = createWorker(async () => {
      while (queue.length > 0) {
        // A refusal is final; "Restore purchases" shows its reason.
        await dispatch(verifyPurchase(queue[0])).catch((error) => {
          if (isTransientError(error)) throw error;
        });
        queue.shift();
      }
    });

    function enqueuePurchase(purchase) {
      if (enqueuedReceipts.has(purchase.receipt)) return;
      enqueuedReceipts.add(purchase.receipt);
      queue.push(purchase);
      worker.schedule();
    }

    async function enqueueCurrentPurchases() {
      // A device without a store account has no purchases.
      const purchases = await billing.entitlement().catch(() => []);
      purchases.forEach(enqueuePurchase);
    }

    enqueueCurrentPurchases();
    const appStateSubscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && enqueueCurrentPurchases(),
    );
    const unsubscribe = billing.subscribeToPurchases(enqueuePurchase);
    return () => {
      appStateSubscription?.remove();
      unsubscribe();
      worker.stop();
    };
  };

export const billingTasks = [watchPurchases];
