import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { selectNetwork } from '../../store/network/networkSelectors';
import { SPACING } from '../../theme/tokens';
import { MapStates } from './map/MapStates';
import { NetworkMap } from './map/NetworkMap';
import { useBridges } from './useBridges';
import { useNetworkSelector } from './useNetworkSelector';

function FullScreenMap() {
  const paddingBottom = useBottomInset();
  const network = useNetworkSelector(selectNetwork);
  const bridges = useBridges(network);
  return (
    <View style={[styles.content, { paddingBottom }]}>
      <NetworkMap network={network} bridges={bridges} />
    </View>
  );
}

export function NetworkMapScreen() {
  const { t } = useTranslation('network');
  return (
    <Screen title={t('map.title')} isScrollable={false} maxWidth="100%">
      <MapStates>
        <FullScreenMap />
      </MapStates>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: SPACING.md } });
