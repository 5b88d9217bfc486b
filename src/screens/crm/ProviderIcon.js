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

export function ProviderIcon({ provider }) {
  return (
    <View style={useStyles().tile}>
      <Icon name={ICONS[provider]} />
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
}));
