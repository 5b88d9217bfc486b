import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner, OfflineBanner } from '../../components/Banner';
import { Columns, useColumnsMaxWidth } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useActiveTier } from '../../hooks/useActiveTier';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { SPACING } from '../../theme/tokens';
import { CurrentPlan } from './CurrentPlan';
import { OfferList } from './OfferList';
import { PurchaseButton, PurchaseLinks } from './PurchaseActions';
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
  const maxWidth = useColumnsMaxWidth();
  const isButtonInFooter = useIsShortLayout() && flow.hasStore && !isPaid;

  // After a purchase, the new plan comes into view instead of the next offer.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [tier]);

  const currentPlan = (
    <>
      <CurrentPlan tier={tier} subscription={subscription} />
      {isLoading && isPaid && <ListSkeleton rowCount={1} cardHeight={84} />}
      <ErrorBanner error={error} onRetry={reloadSubscription} />
      <SectionHeader title={t('usage.title')} style={styles.header} />
      <UsageMeters tier={tier} />
    </>
  );

  return (
    <Screen
      title={t('subscription.title')}
      maxWidth={maxWidth}
      scrollRef={scrollRef}
      refreshControl={<SyncRefreshControl reload={reloadSubscription} />}
      footer={isButtonInFooter && <PurchaseButton flow={flow} />}
    >
      <OfflineBanner message={t('offers.offline')} />
      <Columns side={currentPlan}>
        <SectionHeader
          title={isPaid ? t('subscription.change') : t('subscription.upgrade')}
          style={styles.header}
        />
        <OfferList flow={flow} />
        {!isButtonInFooter && <PurchaseButton flow={flow} />}
        <PurchaseLinks flow={flow} />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.sm } });
