import { createWorker } from '../../sync/createWorker';
import { isTransientError, verifyPurchase } from './purchaseThunks';

/** Verifies the purchases that the device holds at the start of a session, and those that complete later. */
const watchPurchases =
  () =>
  (dispatch, getState, { adapters: { billing } }) => {
    const queue = [];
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
      queue.push(purchase);
      worker.schedule();
    }

    // A device without a store account has no purchases.
    billing
      .entitlement()
      .catch(() => [])
      .then((purchases) => purchases.forEach(enqueuePurchase));
    const unsubscribe = billing.subscribeToPurchases(enqueuePurchase);
    return () => {
      unsubscribe();
      worker.stop();
    };
  };

export const billingTasks = [watchPurchases];
