import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

async function runAttempt(update, transaction) {
  try {
    return await update(transaction);
  } catch (error) {
    if (error.message.includes('Transaction is invalid or closed')) error.code = GrpcStatus.ABORTED;
    throw error;
  }
}

/**
 * The emulator words the error of a transaction that lost its locks differently from Firestore, so
 * the Admin SDK does not retry it. This makes `firestore` retry it.
 */
export function retryClosedTransactions(firestore) {
  firestore.runTransaction = (update, options) =>
    Firestore.prototype.runTransaction.call(
      firestore,
      (transaction) => runAttempt(update, transaction),
      options,
    );
}
