import { addBridgesToLayout } from '@metwell/core/network/map/addBridgesToLayout';
import { computeMapLayout } from '@metwell/core/network/map/computeMapLayout';
import { getDefaultClusterBy } from '@metwell/core/network/map/getDefaultClusterBy';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DIRECTION_STYLES } from '../../../components/directionStyles';
import { SECTOR_ICONS } from '../../../domain/sectorIcons';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { ClusterSheet } from './ClusterSheet';
import { MapCanvas } from './MapCanvas';

/** With a `height` the map is part of a scrolling page; without one it fills its parent. */
export function NetworkMap({ network, bridges, height }) {
  const { t } = useTranslation('network');
  const { width } = useWindowDimensions();
  const [frame, handleLayout] = useLayoutSize({ width, height: height ?? width });
  const [clusterBy, setClusterBy] = useState(() => getDefaultClusterBy(network));
  const [isListVisible, setIsListVisible] = useState(false);

  const baseLayout = useMemo(() => computeMapLayout(network, clusterBy), [clusterBy, network]);
  const layout = useMemo(
    () => addBridgesToLayout(baseLayout, bridges ?? []),
    [baseLayout, bridges],
  );
  const getClusterName = useCallback(
    ({ key, nodes }) => {
      if (!key) return t(`map.unassigned.${clusterBy}`);
      return clusterBy === 'sector' ? t(`sectors.${key}`) : nodes[0].contact.company;
    },
    [clusterBy, t],
  );
  const getClusterIcon = ({ key }) => (clusterBy === 'sector' ? SECTOR_ICONS[key] : undefined);

  return (
    <View dir="ltr" onLayout={handleLayout} style={[styles.map, height ? { height } : styles.fill]}>
      <MapCanvas
        key={clusterBy}
        layout={layout}
        frame={frame}
        getClusterName={getClusterName}
        getClusterIcon={getClusterIcon}
        isInScrollView={Boolean(height)}
        clusterBy={clusterBy}
        onClusterByChange={setClusterBy}
        onShowList={() => setIsListVisible(true)}
      />
      {isListVisible && (
        <ClusterSheet
          clusters={layout.clusters}
          getClusterName={getClusterName}
          getClusterIcon={getClusterIcon}
          onClose={() => setIsListVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', ...DIRECTION_STYLES.ltr },
  fill: { flex: 1 },
});
