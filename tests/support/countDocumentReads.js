import { mock } from 'node:test';

import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy.js';

/** Runs `operation`, and returns how many documents the Admin SDK read meanwhile. */
export async function countDocumentReads(operation) {
  // DocumentReference.get calls Firestore.getAll.
  const spies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  try {
    await operation();
    const results = spies.flatMap((spy) => spy.mock.calls.map(({ result }) => result));
    return sumBy((await Promise.all(results)).flat(), (snapshot) => snapshot.size ?? 1);
  } finally {
    mock.reset();
  }
}
