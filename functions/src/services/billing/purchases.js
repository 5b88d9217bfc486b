import { getProductTier, getTierRank } from '@metwell/core/billing/products';
import orderBy from 'lodash/orderBy.js';

import { getOwnerQuery } from '../documents.js';
import { hashToken } from '../oauth/randomTokens.js';
import { getUserReference } from '../users.js';
import { findAccountTokenOwner } from './accountTokens.js';

const ENTITLED_STATES = ['active', 'grace'];

function getPurchaseReference({ firestore }, store, subscriptionId) {
  return firestore.collection('purchases').doc(`${store}_${hashToken(subscriptionId)}`);
}

export function getPurchaseQuery(dependencies, userId) {
  return getOwnerQuery(dependencies, 'purchases', userId);
}

/** Returns the purchase that determines the tier: the highest unexpired one, or undefined. */
export function findEntitlingPurchase(purchases, currentTime) {
  const entitlingPurchases = purchases.filter(
    ({ isReplaced, state, endsAt }) =>
      !isReplaced && ENTITLED_STATES.includes(state) && new Date(endsAt) > currentTime,
  );
  return orderBy(entitlingPurchases, [({ tier }) => getTierRank(tier), 'endsAt']).at(-1);
}

function updateTier(dependencies, userId) {
  const userReference = getUserReference(dependencies, userId);
  return dependencies.firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(userReference)).exists) return;
    const { docs } = await transaction.get(getPurchaseQuery(dependencies, userId));
    const purchase = findEntitlingPurchase(
      docs.map((doc) => doc.data()),
      dependencies.getCurrentTime(),
    );
    transaction.update(userReference, {
      tier: purchase?.tier ?? 'free',
      tierExpiresAt: purchase?.endsAt ?? null,
    });
  });
}

/**
 * Stores the status that a store reported at `readAt`, updates the tiers that it affects and
 * returns the owner's id, or null.
 *
 * The owner is the user whose account token the purchase carries. A purchase without a known
 * token (an offer code, or a deleted account's) stays with the first user to claim it.
 */
export async function savePurchase(
  dependencies,
  { store, subscription, readAt, claimantId = null },
) {
  const reference = getPurchaseReference(dependencies, store, subscription.subscriptionId);
  const tokenOwnerId = await findAccountTokenOwner(dependencies, subscription.accountToken);

  const { ownerId, previousOwnerId } = await dependencies.firestore.runTransaction(
    async (transaction) => {
      const stored = (await transaction.get(reference)).data() ?? {};
      if (stored.readAt > readAt) return { ownerId: stored.userId };
      const userId = tokenOwnerId ?? stored.userId ?? claimantId;
      if (!userId) return { ownerId: null };

      const { productId, renewalProductId, state, endsAt, replacedSubscriptionId } = subscription;
      const tiers = {
        tier: getProductTier(productId),
        renewalTier: getProductTier(renewalProductId),
      };
      transaction.set(
        reference,
        { userId, store, ...tiers, state, endsAt, readAt },
        { merge: true },
      );
      if (replacedSubscriptionId) {
        const replacedReference = getPurchaseReference(dependencies, store, replacedSubscriptionId);
        transaction.set(replacedReference, { isReplaced: true }, { merge: true });
      }
      return { ownerId: userId, previousOwnerId: stored.userId };
    },
  );

  const replacedOwnerId = await findPurchaseOwner(
    dependencies,
    store,
    subscription.replacedSubscriptionId,
  );
  for (const userId of new Set([ownerId, previousOwnerId, replacedOwnerId].filter(Boolean))) {
    await updateTier(dependencies, userId);
  }
  return ownerId;
}

async function findPurchaseOwner(dependencies, store, subscriptionId) {
  if (!subscriptionId) return null;
  return (await getPurchaseReference(dependencies, store, subscriptionId).get()).get('userId');
}
