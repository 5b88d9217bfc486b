import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { useLazyGetSubscriptionQuery } from '../../store/billing/billingApi';
import { selectUser } from '../../store/session/sessionSlice';
import { selectIsOffline } from '../../store/sync/syncSelectors';

/** Loads the subscription, and again when the tier changes or the user returns from the store. */
export function useSubscription() {
  const { tier, tierExpiresAt } = useSelector(selectUser);
  const isOffline = useSelector(selectIsOffline);
  const [loadSubscription, { data, error, isLoading }] = useLazyGetSubscriptionQuery();

  useEffect(() => {
    if (isOffline) return undefined;
    loadSubscription();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && loadSubscription(),
    );
    return () => listener.remove();
  }, [isOffline, loadSubscription, tier, tierExpiresAt]);

  return {
    subscription: data?.subscription,
    isLoading,
    error: !isOffline && error,
    reloadSubscription: () => loadSubscription(),
  };
}
