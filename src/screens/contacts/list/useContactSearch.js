import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { createSearchIndexCache } from '../../../domain/search/createSearchIndexCache';
import { searchContacts } from '../../../domain/search/searchContacts';
import { selectSearchDocuments } from '../../../store/contacts/listSelectors';

const IDLE_DELAY_MS = 1_000;

/** Returns the ids that match `query`, or null for an empty one. The index is built while the store is idle. */
export function useContactSearch(query) {
  const store = useStore();
  const [cache] = useState(createSearchIndexCache);
  const trimmedQuery = query.trim();
  const documents = useSelector((state) => (trimmedQuery ? selectSearchDocuments(state) : null));

  useEffect(() => {
    const scheduleIndexing = debounce(
      () => cache.prepareIndex(selectSearchDocuments(store.getState())),
      IDLE_DELAY_MS,
    );
    scheduleIndexing();
    const unsubscribe = store.subscribe(scheduleIndexing);
    return () => {
      unsubscribe();
      scheduleIndexing.cancel();
    };
  }, [cache, store]);

  return useMemo(
    () => documents && searchContacts(cache.getIndex(documents), trimmedQuery),
    [cache, documents, trimmedQuery],
  );
}
