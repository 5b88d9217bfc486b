import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';

/** The height that the floating tab bar covers, on the screens below it. */
export const TabBarInsetContext = createContext(0);

/** The bottom padding that keeps content clear of the tab bar and the home bar. */
export function useBottomInset() {
  return Math.max(useContext(TabBarInsetContext), useSafeAreaInsets().bottom) + SPACING.lg;
}
