import { createContext, useContext } from 'react';

import { useActiveTier } from '../../hooks/useActiveTier';

export const UpgradeSheetContext = createContext(null);

/**
 * Returns `showUpgradeSheet({ feature, contactName?, onUpgraded? })`. `feature` is 'scans',
 * 'searches', 'communities', 'crm' or 'reports'. `onUpgraded` runs once the store has the new tier.
 */
export function useUpgradeSheet() {
  return useContext(UpgradeSheetContext);
}

/** Returns `runPaidAction(action)`, which runs `action` at once or after the user has upgraded. */
export function usePaidAction(feature) {
  const showUpgradeSheet = useUpgradeSheet();
  const tier = useActiveTier();
  return (action) =>
    tier === 'free' ? showUpgradeSheet({ feature, onUpgraded: action }) : action();
}
