import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../theme/tokens';

const SUCCESS = { tone: 'success', icon: 'check-circle-outline' };
const PENDING = { tone: 'warning', icon: 'clock-outline' };
const FAILURE = { tone: 'error', icon: 'alert-circle-outline' };
const OUTCOME_APPEARANCES = {
  purchased: SUCCESS,
  scheduled: SUCCESS,
  restored: SUCCESS,
  pending: PENDING,
  unverified: PENDING,
  failed: FAILURE,
  restoreFailed: FAILURE,
  cancelled: { tone: 'primary' },
  nothingToRestore: { tone: 'primary' },
};
// After these, the purchase button is hidden so that nobody pays twice.
const PAYMENT_OUTCOMES = ['purchased', 'scheduled', 'pending', 'unverified'];

/** The stores require the renewal terms and both legal links beside a purchase button. */
function PurchaseTerms() {
  const { t } = useTranslation('billing');
  const { browser, legalUrls = {} } = useAdapters();
  const { run: openUrl } = useAsyncAction(browser.openUrl);
  const links = Object.entries(legalUrls).filter(([, url]) => url);
  return (
    <View>
      <Text variant="small" weight={500} color="textSecondary" align="center">
        {t('purchase.renewalTerms')}
      </Text>
      <View style={styles.links}>
        {links.map(([name, url]) => (
          <Button
            key={name}
            role="link"
            variant="link"
            label={t(`legal.${name}`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </View>
    </View>
  );
}

const hasPayment = ({ outcome }) => PAYMENT_OUTCOMES.includes(outcome);
const canPurchase = (flow) => Boolean(flow.selectedOffer) && !hasPayment(flow);

/** The last outcome and the purchase button. `flow` is the result of `usePurchaseFlow`. */
export function PurchaseButton({ flow }) {
  const { t } = useTranslation('billing');
  const { selectedOffer, outcome, error, runningOperation, purchase, restore } = flow;
  const retryAction = outcome === 'unverified' && { label: t('actions.retry'), onPress: restore };

  return (
    <>
      {outcome && (
        <Banner
          {...OUTCOME_APPEARANCES[outcome]}
          message={t(`outcomes.${outcome}`)}
          action={retryAction}
        />
      )}
      <ErrorBanner error={error} />
      {canPurchase(flow) && (
        <Button
          label={t('purchase.continue', { plan: t(`tiers.${selectedOffer.tier}`) })}
          isLoading={runningOperation === 'purchase'}
          onPress={purchase}
        />
      )}
    </>
  );
}

/** Restore, the terms, and with `onDismiss` the link that declines. */
export function PurchaseLinks({ flow, onDismiss }) {
  const { t } = useTranslation('billing');
  const { hasStore, runningOperation, restore } = flow;
  const dismissLabel = hasPayment(flow) ? t('actions.done') : t('actions.notNow');

  return (
    <View>
      <View style={[styles.links, hasStore && onDismiss && styles.spread]}>
        {hasStore && (
          <Button
            variant="link"
            label={t('purchase.restore')}
            isLoading={runningOperation === 'restore'}
            onPress={restore}
          />
        )}
        {onDismiss && <Button variant="link" label={dismissLabel} onPress={onDismiss} />}
      </View>
      {canPurchase(flow) && <PurchaseTerms />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.md,
  },
  spread: { justifyContent: 'space-between' },
});
