import fc from 'fast-check';

import { getRecordKey } from '../sync/changes';
import { listRecords, updateCollections } from './updateCollections';

const entryArbitrary = fc
  .tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.boolean())
  .map(([id, exists]) => [getRecordKey({ collection: 'contacts', id }), exists ? { id } : null]);

test("every version of a collection lists that version's records", () => {
  fc.assert(
    fc.property(fc.array(fc.array(entryArbitrary)), (updates) => {
      const versions = [{ contacts: {} }];
      for (const entries of updates) {
        listRecords(versions.at(-1).contacts);
        versions.push(updateCollections(versions.at(-1), entries));
      }
      for (const { contacts } of versions)
        expect(listRecords(contacts)).toEqual(Object.values(contacts));
    }),
    { seed: 1 },
  );
});
