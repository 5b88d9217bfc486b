import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useRefreshMatchesMutation } from '../../../store/messages/membersApi';
import { selectHasDownloaded, selectIsOffline } from '../../../store/sync/syncSelectors';

function useSourceMatching(source, isActive) {
  const [refreshMatches, { error, isLoading }] = useRefreshMatchesMutation();
  useEffect(() => {
    if (isActive) refreshMatches({ source });
  }, [isActive, refreshMatches, source]);

  return {
    error: isActive ? error : undefined,
    isLoading,
    checkAgain: () => isActive && refreshMatches({ source, isForced: true }),
  };
}

/** Keeps the matches of the held cards and, with `isPhoneSourceEnabled`, of the phone up to date. */
export function useMemberMatching(isPhoneSourceEnabled) {
  const isOnline = !useSelector(selectIsOffline);
  const hasDownloaded = useSelector(selectHasDownloaded);
  const cards = useSourceMatching('cards', isOnline && hasDownloaded);
  const phone = useSourceMatching('phone', isOnline && isPhoneSourceEnabled);

  return {
    error: cards.error ?? phone.error,
    isLoading: cards.isLoading || phone.isLoading || !hasDownloaded,
    isOnline,
    checkAgain: () => Promise.all([cards.checkAgain(), phone.checkAgain()]),
  };
}
