import { getClusterColor } from '@metwell/core/network/map/clusterColors';

import { useTheme } from '../../../theme/ThemeProvider';

/** Returns a function from a cluster's `colorIndex` to its color in the current scheme. */
export function useClusterColors() {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  return (colorIndex) => getClusterColor(colorIndex, colorScheme);
}
