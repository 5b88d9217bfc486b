import { randomUUID } from 'node:crypto';

/** Returns the random UUID that the app attaches to the user's purchases. */
export function getOrCreateAccountToken({ firestore }, userId) {
  const reference = firestore.collection('billingAccounts').doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) return snapshot.get('accountToken');
    const accountToken = randomUUID();
    transaction.create(reference, { userId, accountToken });
    return accountToken;
  });
}

/** Returns the id of the user that `accountToken` was issued to, or null. */
export async function findAccountTokenOwner({ firestore }, accountToken) {
  if (!accountToken) return null;
  const { docs } = await firestore
    .collection('billingAccounts')
    .where('accountToken', '==', accountToken)
    .get();
  return docs[0]?.id ?? null;
}
