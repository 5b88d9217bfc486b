import { createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';

import { createCertificateChain } from './createCertificateChain.js';
import { generatePemKeyPair } from './generatePemKeyPair.js';
import { APP_IDENTIFIER, createSubscription } from './subscriptionEvents.js';

const APP_ID = 1234567890;
const ISSUER_ID = 'fake-issuer';
const STATUSES = { active: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };
const NOTIFICATION_TYPES = {
  active: 'DID_RENEW',
  expired: 'EXPIRED',
  onHold: 'GRACE_PERIOD_EXPIRED',
  grace: 'DID_FAIL_TO_RENEW',
  refunded: 'REFUND',
};

/** The App Store Server API and its notifications, signed by a certificate chain of its own. */
export function createFakeAppStore({ baseUrl, siteUrl, getCurrentMs = Date.now }) {
  const chain = createCertificateChain();
  const apiKey = generatePemKeyPair('ec');
  const subscriptions = new Map();

  function signPayload(payload) {
    return new SignJWT({ ...payload, signedDate: getCurrentMs() })
      .setProtectedHeader({ alg: 'ES256', x5c: chain.map((entry) => entry.certificate) })
      .sign(createPrivateKey(chain[0].privateKey));
  }

  async function signStatus(originalTransactionId) {
    const { productId, renewalProductId, accountToken, state, endsMs, isRenewing, environment } =
      subscriptions.get(originalTransactionId);
    const identity = { originalTransactionId, productId, environment };
    return {
      originalTransactionId,
      status: STATUSES[state],
      signedTransactionInfo: await signPayload({
        ...identity,
        bundleId: APP_IDENTIFIER,
        appAccountToken: accountToken,
        expiresDate: state === 'grace' ? getCurrentMs() : endsMs,
      }),
      signedRenewalInfo: await signPayload({
        ...identity,
        autoRenewStatus: Number(isRenewing),
        autoRenewProductId: renewalProductId ?? productId,
        ...(state === 'grace' && { gracePeriodExpiresDate: endsMs }),
      }),
    };
  }

  async function isAuthorized(request) {
    const token = request.get('Authorization')?.replace('Bearer ', '');
    const options = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' };
    const result = await jwtVerify(token, createPublicKey(apiKey.publicKey), options).catch(
      () => null,
    );
    return result?.payload.bid === APP_IDENTIFIER;
  }

  const router = Router().get(
    '/:environment/inApps/v1/subscriptions/:id',
    async (request, response) => {
      const { environment, id } = request.params;
      if (!(await isAuthorized(request))) return response.sendStatus(401);
      if (subscriptions.get(id)?.environment !== environment) {
        return response
          .status(404)
          .json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [await signStatus(id)] }];
      response.json({ environment, bundleId: APP_IDENTIFIER, appAppleId: APP_ID, data });
    },
  );

  return {
    router,
    subscriptions,
    config: {
      bundleId: APP_IDENTIFIER,
      appId: APP_ID,
      issuerId: ISSUER_ID,
      keyId: 'FAKEKEY',
      privateKey: apiKey.privateKey,
      rootCertificates: [chain[2].certificate],
      checksRevocation: false,
      apiUrl: `${baseUrl}/Production`,
      sandboxApiUrl: `${baseUrl}/Sandbox`,
    },

    async createPurchase({ environment = 'Production', ...purchase }) {
      const subscriptionId = String(2_000_000_000 + subscriptions.size);
      subscriptions.set(subscriptionId, {
        ...createSubscription(purchase, getCurrentMs()),
        environment,
      });
      return { subscriptionId, receipt: (await signStatus(subscriptionId)).signedTransactionInfo };
    },

    /** Returns `{ url, body }` of a notification about the subscription's present state. */
    async createNotification(subscriptionId) {
      const { state, environment } = subscriptions.get(subscriptionId);
      const signedPayload = await signPayload({
        notificationType: NOTIFICATION_TYPES[state],
        notificationUUID: randomUUID(),
        data: {
          ...(await signStatus(subscriptionId)),
          environment,
          bundleId: APP_IDENTIFIER,
          appAppleId: APP_ID,
        },
      });
      return { url: `${siteUrl}/billing/apple/notifications`, body: { signedPayload } };
    },
  };
}
