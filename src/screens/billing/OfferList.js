import { TIER_LIMITS } from '@metwell/core/tiers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

function OfferCard({ offer: { tier, displayPrice }, isSelected, onPress }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="row">{t(`tiers.${tier}`)}</Text>
          <Text variant="row">{t('offers.monthlyPrice', { price: displayPrice })}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {t(`benefits.${tier}`, TIER_LIMITS[tier])}
        </Text>
      </View>
    </Card>
  );
}

/** `flow` is the result of `usePurchaseFlow`. */
export function OfferList({
  flow: { hasStore, offersQuery, offers, selectedOffer, setSelectedTier },
}) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  if (!hasStore) return <Banner tone="primary" icon="cellphone" message={t('offers.phoneOnly')} />;
  if (offersQuery.isFetching) return <ListSkeleton rowCount={2} cardHeight={88} />;
  if (offersQuery.error)
    return <ErrorBanner error={offersQuery.error} onRetry={offersQuery.refetch} />;

  return (
    <View role="radiogroup" aria-label={t('offers.title')} style={styles.list}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.tier}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => setSelectedTier(offer.tier)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
  },
  selected: { borderColor: colors.accent },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
