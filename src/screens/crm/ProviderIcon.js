import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

const ICONS = {
  salesforce: 'salesforce',
  hubspot: 'hubspot',
  pipedrive: 'alpha-p-circle',
  zoho: 'alpha-z-box',
  google: 'google',
  microsoft: 'microsoft',
};

const STATUS_ICONS = {
  connected: { name: 'check-circle', color: 'success' },
  expired: { name: 'alert-circle', color: 'warning' },
};

/** `status` is that of the provider's link, if there is one. */
export function ProviderIcon({ provider, status }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={ICONS[provider]} />
      {STATUS_ICONS[status] && (
        <View style={styles.status}>
          <Icon {...STATUS_ICONS[status]} size={18} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.primaryTint,
  },
  status: {
    position: 'absolute',
    end: -6,
    bottom: -6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
