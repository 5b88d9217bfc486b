import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { refreshCardUrl, selectCardUrl } from '../../store/account/cardLink';
import { selectIsCardPublished } from '../../store/account/ownCard';
import { selectIsOffline } from '../../store/sync/syncSelectors';

/** The stored URL of a published card, refreshed on focus. `error` is set only while there is no URL. */
export function useCardUrl() {
  const dispatch = useDispatch();
  const url = useSelector(selectCardUrl);
  const isPublished = useSelector(selectIsCardPublished);
  const isOffline = useSelector(selectIsOffline);
  const [error, setError] = useState(null);

  const refresh = useCallback(() => {
    setError(null);
    if (isPublished && !isOffline) dispatch(refreshCardUrl()).catch(setError);
  }, [dispatch, isOffline, isPublished]);
  useFocusEffect(refresh);

  return { url, error: url ? null : error, refresh };
}
