import { json, Router } from 'express';

import { createStoreClient, getStoreConfig } from '../../services/billing/storeClients.js';
import {
  isInvalidReceiptError,
  refreshSubscription,
} from '../../services/billing/subscriptions.js';
import { hashToken } from '../../services/oauth/randomTokens.js';

/** A store redelivers a notification until it is answered with 200, which cannot help this one. */
function ignoreInvalidReceipt(error) {
  if (!isInvalidReceiptError(error)) throw error;
}

function readPlayPurchaseToken(pushMessage) {
  try {
    const notification = JSON.parse(Buffer.from(pushMessage.data, 'base64'));
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)
      ?.purchaseToken;
  } catch {
    return null;
  }
}

/** Store notifications. Their content is never applied: each only triggers a status read. */
export function createBillingRouter(dependencies) {
  const router = Router();

  router.post('/billing/apple/notifications', json(), async (request, response) => {
    const client = await createStoreClient(dependencies, 'apple');
    try {
      const receipt = await client.verifyNotification(request.body?.signedPayload);
      if (receipt) await refreshSubscription(dependencies, { store: 'apple', receipt });
      response.sendStatus(200);
    } catch (error) {
      if (!isInvalidReceiptError(error)) throw error;
      response.sendStatus(400);
    }
  });

  router.post('/billing/google/notifications', json(), async (request, response) => {
    const { notificationToken } = getStoreConfig(dependencies, 'google');
    if (hashToken(String(request.query.token)) !== hashToken(notificationToken))
      return response.sendStatus(403);
    const receipt = readPlayPurchaseToken(request.body?.message);
    if (receipt)
      await refreshSubscription(dependencies, { store: 'google', receipt }).catch(
        ignoreInvalidReceipt,
      );
    response.sendStatus(200);
  });

  return router;
}
