import { RefreshControl } from 'react-native';

import { useRefresh } from '../hooks/useRefresh';
import { useTheme } from '../theme/ThemeProvider';

/** A `refreshControl` that calls `reload`, or synchronizes without it. The scroll view supplies `props`. */
export function SyncRefreshControl({ reload, ...props }) {
  const { colors } = useTheme();
  return <RefreshControl {...props} {...useRefresh(reload)} tintColor={colors.textSecondary} />;
}
