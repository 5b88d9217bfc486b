import { createPublicKey, randomUUID } from 'node:crypto';

import { Router, urlencoded } from 'express';
import { jwtVerify } from 'jose';

import { generatePemKeyPair } from './generatePemKeyPair.js';
import { APP_IDENTIFIER, createSubscription } from './subscriptionEvents.js';

const SERVICE_ACCOUNT_EMAIL = 'billing@metwell.example';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_IDENTIFIER}/purchases`;
const STATES = {
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};
const NOTIFICATION_TYPES = { active: 2, onHold: 5, grace: 6, refunded: 12, expired: 13 };

function sendError(response, code, status, message) {
  response.status(code).json({ error: { code, message, status } });
}

function formatSubscription({
  productId,
  accountToken,
  state,
  endsMs,
  isRenewing,
  isAcknowledged,
  linkedToken,
}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state === 'active' && !isRenewing ? 'CANCELED' : STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [
      {
        productId,
        expiryTime: new Date(endsMs).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: isRenewing },
      },
    ],
    ...(accountToken && {
      externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
    }),
    ...(linkedToken && { linkedPurchaseToken: linkedToken }),
  };
}

/**
 * The Play Developer API and its notifications. It learns of a purchase from the purchase token
 * itself, in the format of `dev/fakes/createFakeBilling.js`.
 */
export function createFakePlayStore({ baseUrl, siteUrl, getCurrentMs = Date.now }) {
  const serviceAccountKey = generatePemKeyPair('rsa');
  const accessToken = randomUUID();
  const subscriptions = new Map();
  const config = {
    packageName: APP_IDENTIFIER,
    serviceAccountEmail: SERVICE_ACCOUNT_EMAIL,
    privateKey: serviceAccountKey.privateKey,
    notificationToken: randomUUID(),
    tokenUrl: `${baseUrl}/token`,
    apiUrl: baseUrl,
  };

  function findSubscription(purchaseToken) {
    const [prefix, productId, accountToken, , ...linkedTokenParts] = purchaseToken.split('~');
    if (prefix === 'fake' && !subscriptions.has(purchaseToken)) {
      const subscription = createSubscription({ productId, accountToken }, getCurrentMs());
      subscriptions.set(purchaseToken, {
        ...subscription,
        linkedToken: linkedTokenParts.join('~'),
      });
    }
    return subscriptions.get(purchaseToken);
  }

  async function handleToken({ body }, response) {
    const options = { issuer: SERVICE_ACCOUNT_EMAIL, audience: config.tokenUrl };
    const result = await jwtVerify(
      body.assertion,
      createPublicKey(serviceAccountKey.publicKey),
      options,
    ).catch(() => null);
    if (!result?.payload.scope.endsWith('/androidpublisher'))
      return response.status(400).json({ error: 'invalid_grant' });
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 });
  }

  function loadSubscription(request, response, next) {
    if (request.get('Authorization') !== `Bearer ${accessToken}`)
      return sendError(response, 401, 'UNAUTHENTICATED', 'Invalid credentials');
    if (store.isUnavailable)
      return sendError(response, 503, 'UNAVAILABLE', 'The service is currently unavailable.');
    request.subscription = findSubscription(request.params.token);
    if (!request.subscription) return sendError(response, 400, 'INVALID_ARGUMENT', 'Invalid Value');
    next();
  }

  const router = Router()
    .post('/token', urlencoded(), handleToken)
    .get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      loadSubscription,
      ({ subscription }, response) => {
        response.json(formatSubscription(subscription));
      },
    )
    .post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
      loadSubscription,
      ({ subscription }, response) => {
        if (subscription.isAcknowledged)
          return sendError(response, 409, 'ABORTED', 'The purchase is already being updated.');
        subscription.isAcknowledged = true;
        response.sendStatus(204);
      },
    );

  const store = {
    router,
    subscriptions,
    config,
    isUnavailable: false,

    createPurchase({ productId, accountToken = '', linkedToken }) {
      const receipt = [
        'fake',
        productId,
        accountToken,
        randomUUID(),
        ...(linkedToken ? [linkedToken] : []),
      ].join('~');
      findSubscription(receipt);
      return { subscriptionId: receipt, receipt };
    },

    /** Returns `{ url, body }` of a Pub/Sub push about the subscription's present state. */
    createNotification(purchaseToken) {
      const notificationType = NOTIFICATION_TYPES[subscriptions.get(purchaseToken).state];
      const notification = {
        packageName: APP_IDENTIFIER,
        subscriptionNotification: { notificationType, purchaseToken },
      };
      return {
        url: `${siteUrl}/billing/google/notifications?token=${config.notificationToken}`,
        body: { message: { data: btoa(JSON.stringify(notification)), messageId: randomUUID() } },
      };
    },
  };
  return store;
}
