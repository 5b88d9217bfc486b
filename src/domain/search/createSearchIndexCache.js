import memoize from 'lodash/memoize.js';

import { createTimeSlicer } from '../scheduling/createTimeSlicer.js';
import { mapInSlices } from '../scheduling/mapInSlices.js';
import { createIndexBuilder, createSearchIndex } from './createSearchIndex.js';
import { tokenizeText } from './searchTokens.js';

/**
 * Keeps a search index per `contacts` array. `prepareIndex` builds it ahead in time slices;
 * `getIndex` builds a missing one at once. Both tokenize only texts that they have not seen.
 */
export function createSearchIndexCache() {
  const tokenize = memoize(tokenizeText);
  const indexes = new WeakMap();

  function getIndex(contacts) {
    if (!indexes.has(contacts)) indexes.set(contacts, createSearchIndex(contacts, { tokenize }));
    return indexes.get(contacts);
  }

  async function prepareIndex(contacts) {
    if (indexes.has(contacts)) return;
    const builder = createIndexBuilder(tokenize);
    await mapInSlices(contacts, builder.addContact, createTimeSlicer());
    if (!indexes.has(contacts)) indexes.set(contacts, builder.buildIndex());
  }

  return { getIndex, prepareIndex };
}
