import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useActiveTier } from '../../../hooks/useActiveTier';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { searchEvents, selectLatestSearch } from '../../../store/events/eventSearch';
import { createId } from '../../../sync/changes';
import { useUpgradeSheet } from '../../billing/useUpgradeSheet';

/**
 * `run({ region, sector }, onUpgraded)` searches. The server counts a `searchId` once, so the id is
 * kept for a retry after a failure and for repeating the search that is on screen.
 */
export function useEventSearch() {
  const dispatch = useDispatch();
  const showUpgradeSheet = useUpgradeSheet();
  const latestSearch = useSelector(selectLatestSearch);
  const canUpgrade = useActiveTier() !== 'syndicate';
  const unconfirmedIdRef = useRef(null);

  return useAsyncAction(
    async (query, onUpgraded) => {
      const isRepeat =
        query.region === latestSearch?.region && query.sector === latestSearch.sector;
      unconfirmedIdRef.current ??= createId();
      try {
        await dispatch(
          searchEvents({
            ...query,
            searchId: isRepeat ? latestSearch.searchId : unconfirmedIdRef.current,
          }),
        );
        unconfirmedIdRef.current = null;
      } catch (error) {
        if (error.reason === 'searchLimitReached' && canUpgrade) {
          showUpgradeSheet({ feature: 'searches', onUpgraded });
        }
        throw error;
      }
    },
    { isErrorInline: true },
  );
}
