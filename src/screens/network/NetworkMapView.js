import { useWindowDimensions, View } from 'react-native';

import { SIDE_PANEL_WIDTH, useHasSidePanel } from '../../hooks/useHasSidePanel';
import { selectNetwork } from '../../store/network/networkSelectors';
import { createStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { MapStates } from './map/MapStates';
import { NetworkMap } from './map/NetworkMap';
import { SuggestionList } from './suggestions/SuggestionList';
import { useBridges } from './useBridges';
import { useNetworkSelector } from './useNetworkSelector';

const MAP_HEIGHT_FRACTION = 0.42;
const MIN_MAP_HEIGHT = 270;

function MapWithSuggestions() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const hasSidePanel = useHasSidePanel();
  const network = useNetworkSelector(selectNetwork);
  const bridges = useBridges(network);

  if (!hasSidePanel) {
    const mapHeight = Math.max(MIN_MAP_HEIGHT, Math.round(height * MAP_HEIGHT_FRACTION));
    return (
      <SuggestionList
        bridges={bridges}
        header={<NetworkMap network={network} bridges={bridges} height={mapHeight} />}
      />
    );
  }
  return (
    <View style={styles.columns}>
      <NetworkMap network={network} bridges={bridges} />
      <View style={styles.sidePanel}>
        <SuggestionList bridges={bridges} />
      </View>
    </View>
  );
}

export function NetworkMapView() {
  return (
    <MapStates>
      <MapWithSuggestions />
    </MapStates>
  );
}

const useStyles = createStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row', paddingBottom: SPACING.xl },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderStartWidth: 1, borderColor: colors.divider },
}));
