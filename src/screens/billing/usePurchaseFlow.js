import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useActiveTier } from '../../hooks/useActiveTier';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetOffersQuery } from '../../store/billing/billingApi';
import { purchaseOffer, restorePurchases } from '../../store/billing/purchaseThunks';

/** The state of choosing, buying and restoring among the tiers for which `isTierOffered` is true. */
export function usePurchaseFlow(isTierOffered) {
  const dispatch = useDispatch();
  const activeTier = useActiveTier();
  const hasStore = Boolean(useAdapters().billing.store);
  const offersQuery = useGetOffersQuery(undefined, { skip: !hasStore });
  const [selectedTier, setSelectedTier] = useState(null);
  const [progress, setProgress] = useState({ operation: null, outcome: null });
  // Once the tier has changed, the new plan is the outcome.
  if (progress.outcome && progress.initialTier !== activeTier) {
    setProgress({ ...progress, outcome: null });
  }

  const offers = (offersQuery.data ?? []).filter(({ tier }) => isTierOffered(tier));
  const selectedOffer = offers.find(({ tier }) => tier === selectedTier) ?? offers[0];

  const { run, isPending, error } = useAsyncAction(
    async (operation, thunk) => {
      setProgress({ operation, outcome: null });
      setProgress({ operation, initialTier: activeTier, outcome: await dispatch(thunk) });
    },
    { isErrorInline: true },
  );

  return {
    hasStore,
    offersQuery,
    offers,
    selectedOffer,
    setSelectedTier,
    outcome: progress.outcome,
    error,
    runningOperation: isPending ? progress.operation : null,
    purchase: () => run('purchase', purchaseOffer(selectedOffer)),
    restore: () => run('restore', restorePurchases()),
  };
}
