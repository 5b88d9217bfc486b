import { RefreshControl } from 'react-native';

import { useRefresh } from '../hooks/useRefresh';
import { useTheme } from '../theme/ThemeProvider';

/** A `refreshControl` that synchronizes the user's records. The scroll view supplies `props`. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  return <RefreshControl {...props} {...useRefresh()} tintColor={colors.textSecondary} />;
}
