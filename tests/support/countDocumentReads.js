import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy.js';

/** Runs `operation`, and returns how many documents the Admin SDK read meanwhile. */
export async function countDocumentReads(operation) {
  // DocumentReference.get calls Firestore.getAll.
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await operation();
    const results = spies.flatMap(({ mock }) => mock.results.map(({ value }) => value));
    return sumBy((await Promise.all(results)).flat(), (snapshot) => snapshot.size ?? 1);
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
