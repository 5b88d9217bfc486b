import { importPKCS8, SignJWT } from 'jose';
import maxBy from 'lodash/maxBy.js';

import { fetchFromProvider } from '../providerHttp/fetchFromProvider.js';
import { ProviderError } from '../providerHttp/ProviderError.js';
import { requestJson } from '../providerHttp/requestJson.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const STATES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Renewal is off; the period that was paid for continues.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PENDING: 'unpaid',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'unpaid',
};

/** Authenticates the service account with a JWT bearer grant (RFC 7523). */
async function requestAuthorization({ serviceAccountEmail, privateKey, tokenUrl }) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccountEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'RS256'));
  const response = await fetchFromProvider(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok)
    throw new ProviderError({ kind: response.status >= 500 ? 'unavailable' : 'unauthorized' });
  return `Bearer ${(await response.json()).access_token}`;
}

/** HTTP 403 means that the service account lacks access, not that the purchase is invalid. */
function parseError({ error }) {
  return error?.code === 403 ? { kind: 'unauthorized' } : {};
}

function parseSubscription(purchaseToken, purchase) {
  const item = maxBy(purchase.lineItems, 'expiryTime') ?? purchase.lineItems[0];
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const state = STATES[purchase.subscriptionState] ?? 'ended';
  return {
    subscriptionId: purchaseToken,
    replacedSubscriptionId: state === 'unpaid' ? null : (purchase.linkedPurchaseToken ?? null),
    accountToken: identifiers?.obfuscatedExternalAccountId ?? null,
    productId: item.productId,
    renewalProductId: item.autoRenewingPlan?.autoRenewEnabled ? item.productId : null,
    state,
    endsAt: item.expiryTime ? new Date(item.expiryTime).toISOString() : null,
    needsAcknowledgement:
      state === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createPlayStoreClient(config) {
  const purchasesUrl = `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;
  let authorization;

  async function requestApi(path, options) {
    authorization ??= await requestAuthorization(config);
    return requestJson(`${purchasesUrl}${path}`, { ...options, authorization, parseError });
  }

  async function readSubscription(purchaseToken) {
    const purchase = await requestApi(
      `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    );
    return parseSubscription(purchaseToken, purchase);
  }

  /** Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgeSubscription({ productId, subscriptionId }) {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(subscriptionId)}:acknowledge`;
    try {
      await requestApi(path, { method: 'POST', body: {} });
    } catch (error) {
      if (error.kind !== 'rejected') throw error;
      // The app's request and Play's notification arrive together, and Play can refuse the second.
      const { needsAcknowledgement } = await readSubscription(subscriptionId);
      if (needsAcknowledgement) throw new ProviderError({ kind: 'unavailable' });
    }
  }

  return { readSubscription, acknowledgeSubscription };
}
