import { getTierLimits } from '@metwell/core/tiers';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGetJoinedCommunitiesQuery } from '../../store/communities/communitiesApi';
import { selectUser } from '../../store/session/sessionSlice';
import { useUpgradeSheet } from '../billing/useUpgradeSheet';
import { QUERY_OPTIONS } from './queryOptions';

/** The user's `communities` (undefined until loaded) and the tier's `limit`. */
export function useJoinedCommunities() {
  const user = useSelector(selectUser);
  const showUpgradeSheet = useUpgradeSheet();
  const limit = getTierLimits(user, useCurrentTime()).communityCount;
  const { data, error, refetch } = useGetJoinedCommunitiesQuery(user.id, QUERY_OPTIONS);

  /** Runs `action`, which adds a membership, at once or after an upgrade. */
  function runWithinLimit(action) {
    if (data?.length >= limit) showUpgradeSheet({ feature: 'communities', onUpgraded: action });
    else action();
  }

  return { communities: data, limit, error, refetch, runWithinLimit };
}
