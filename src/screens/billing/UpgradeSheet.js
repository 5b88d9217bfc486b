import { getTierRank } from '@metwell/core/billing/products';
import { PAID_TIERS, TIER_LIMITS } from '@metwell/core/tiers';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useActiveTier } from '../../hooks/useActiveTier';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { OfferList } from './OfferList';
import { PurchaseButton, PurchaseLinks } from './PurchaseActions';
import { usePurchaseFlow } from './usePurchaseFlow';

/** Closes and calls `onUpgraded` when the tier rises, also through a purchase on another device. */
export function UpgradeSheet({ feature, contactName, onUpgraded, onClose }) {
  const { t } = useTranslation('billing');
  const showToast = useToast();
  const tier = useActiveTier();
  const [initialTier] = useState(tier);
  const isHigherTier = (otherTier) => getTierRank(otherTier) > getTierRank(initialTier);
  const flow = usePurchaseFlow(isHigherTier);
  const hasUpgraded = isHigherTier(tier);
  const canUpgrade = PAID_TIERS.some(isHigherTier);
  const isButtonInFooter = useIsShortLayout() && flow.hasStore && canUpgrade;

  const handleUpgrade = useEffectEvent(() => {
    onClose();
    showToast({ message: t('upgrade.welcome', { plan: t(`tiers.${tier}`) }) });
    onUpgraded?.();
  });
  useEffect(() => {
    if (hasUpgraded) handleUpgrade();
  }, [hasUpgraded]);

  return (
    <Sheet
      title={t(`upgrade.${feature}.title`, TIER_LIMITS[initialTier])}
      footer={isButtonInFooter && <PurchaseButton flow={flow} />}
      onClose={onClose}
    >
      {contactName ? (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message={t('upgrade.scanKept', { name: contactName })}
        />
      ) : (
        !flow.outcome && <Text color="textSecondary">{t(`upgrade.${feature}.message`)}</Text>
      )}
      {canUpgrade ? (
        <>
          {!flow.error && <OfflineBanner message={t('offers.offline')} />}
          <OfferList flow={flow} />
          {!isButtonInFooter && <PurchaseButton flow={flow} />}
          <PurchaseLinks flow={flow} onDismiss={onClose} />
        </>
      ) : (
        <Button label={t('actions.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
