import memoize from 'lodash/memoize';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { createSearchIndex } from '../../../domain/search/createSearchIndex';
import { searchContacts } from '../../../domain/search/searchContacts';
import { tokenizeText } from '../../../domain/search/searchTokens';
import { selectSearchDocuments } from '../../../store/contacts/listSelectors';
import { selectContacts } from '../../../store/recordSelectors';

const WARM_UP_DELAY_MS = 1_000;
const WARM_UP_CHUNK_SIZE = 25;

/** Fills the cache of `tokenize` a few contacts at a time, so that the first search is quick. */
function useTokenCacheWarmUp(tokenize) {
  const store = useStore();
  const contactCount = useSelector((state) => selectContacts(state).length);

  useEffect(() => {
    let documents;
    let timer = setTimeout(tokenizeChunk, WARM_UP_DELAY_MS, 0);
    function tokenizeChunk(start) {
      documents ??= selectSearchDocuments(store.getState());
      const end = start + WARM_UP_CHUNK_SIZE;
      createSearchIndex(documents.slice(start, end), { tokenize });
      if (end < contactCount) timer = setTimeout(tokenizeChunk, 0, end);
    }
    return () => clearTimeout(timer);
  }, [contactCount, store, tokenize]);
}

/**
 * Returns the ids that match `query`, or null for an empty one. The index exists only during a
 * search, or while `isExpected` says that one is about to be typed.
 */
export function useContactSearch(query, isExpected) {
  const [tokenize] = useState(() => memoize(tokenizeText));
  const trimmedQuery = query.trim();
  const needsIndex = isExpected || trimmedQuery !== '';
  const documents = useSelector((state) => (needsIndex ? selectSearchDocuments(state) : null));
  const searchIndex = useMemo(
    () => documents && createSearchIndex(documents, { tokenize }),
    [documents, tokenize],
  );
  useTokenCacheWarmUp(tokenize);

  return useMemo(
    () => (trimmedQuery ? searchContacts(searchIndex, trimmedQuery) : null),
    [trimmedQuery, searchIndex],
  );
}
