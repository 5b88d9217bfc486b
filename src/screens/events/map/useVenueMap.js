import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadVenueMap } from '../../../domain/maps/loadVenueMap';
import { useAdapters } from '../../../hooks/useAdapters';

/** Loads the map around an event that has coordinates. `map` and `error` are unset while it loads. */
export function useVenueMap({ lat, lng, isApproximate }) {
  const { mapAssets } = useAdapters();
  const { language } = useTranslation().i18n;
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = [lat, lng, isApproximate, attemptCount].join();

  useEffect(() => {
    let isCurrent = true;
    loadVenueMap(mapAssets, { lat, lng, isApproximate }, language).then(
      (map) => isCurrent && setResult({ requestKey, map }),
      (cause) => isCurrent && setResult({ requestKey, error: { reason: 'mapUnavailable', cause } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isApproximate, language, lat, lng, mapAssets, requestKey]);

  const { map, error } = result.requestKey === requestKey ? result : {};
  return { map, error, retryLoading: () => setAttemptCount(attemptCount + 1) };
}
