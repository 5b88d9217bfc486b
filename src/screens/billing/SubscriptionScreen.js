import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, OfflineBanner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useActiveTier } from '../../hooks/useActiveTier';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { CurrentPlan } from './CurrentPlan';
import { OfferList } from './OfferList';
import { PurchaseActions } from './PurchaseActions';
import { UsageMeters } from './UsageMeters';
import { usePurchaseFlow } from './usePurchaseFlow';
import { useSubscription } from './useSubscription';

export function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const tier = useActiveTier();
  const { subscription, isLoading, error, reloadSubscription } = useSubscription();
  const flow = usePurchaseFlow((offeredTier) => offeredTier !== tier);
  const isPaid = tier !== 'free';
  const scrollRef = useRef(null);

  // After a purchase, the new plan comes into view instead of the next offer.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [tier]);

  return (
    <Screen
      title={t('subscription.title')}
      maxWidth={FORM_MAX_WIDTH}
      scrollRef={scrollRef}
      refreshControl={<SyncRefreshControl reload={reloadSubscription} />}
    >
      <OfflineBanner message={t('offers.offline')} />
      <CurrentPlan tier={tier} subscription={subscription} />
      {isLoading && isPaid && <ListSkeleton rowCount={1} cardHeight={84} />}
      <ErrorBanner error={error} onRetry={reloadSubscription} />
      <SectionHeader title={t('usage.title')} />
      <UsageMeters tier={tier} />
      <SectionHeader title={isPaid ? t('subscription.change') : t('subscription.upgrade')} />
      <OfferList flow={flow} />
      <PurchaseActions flow={flow} />
    </Screen>
  );
}
