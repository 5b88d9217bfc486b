import { TIER_LIMITS } from '@metwell/core/tiers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { SPACING } from '../../theme/tokens';

function getRenewalKey({ tier, renewalTier }) {
  if (!renewalTier) return 'subscription.ends';
  return renewalTier === tier ? 'subscription.renews' : 'subscription.changes';
}

/** `subscription` is the store's side of the plan; it is absent for a free user and while it loads. */
export function CurrentPlan({ tier, subscription }) {
  const { t } = useTranslation('billing');
  const { browser } = useAdapters();
  const { formatDate } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const openManagement = useAsyncAction(() => browser.openUrl(subscription.managementUrl));
  const date = subscription && formatDate(subscription.endsAt);
  const isActive = subscription?.state === 'active';

  return (
    <>
      <Card variant="hero">
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="caption" color="onHeroSecondary">
              {t('subscription.current')}
            </Text>
            <Text role="heading" aria-level={2} variant="title" color="onHero">
              {t(`tiers.${tier}`)}
            </Text>
          </View>
          {!isTextLarge && <Icon name="license" size={36} color="onHeroSecondary" />}
        </View>
        <Text variant="caption" color="onHeroSecondary">
          {t(`benefits.${tier}`, TIER_LIMITS[tier])}
        </Text>
        {isActive && (
          <Text variant="label" color="onHero">
            {t(getRenewalKey(subscription), {
              date,
              plan: t(`tiers.${subscription.renewalTier ?? 'free'}`),
            })}
          </Text>
        )}
      </Card>
      {subscription && !isActive && (
        <Banner
          tone="warning"
          icon="credit-card-off-outline"
          message={t(`subscription.${subscription.state}`, { date })}
        />
      )}
      {subscription && (
        <Card variant="list">
          <ListRow
            role="link"
            icon="credit-card-outline"
            title={t('subscription.manage')}
            subtitle={t('subscription.manageHint')}
            trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
            onPress={openManagement.run}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
