import compact from 'lodash/compact';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { MapButton } from '../../../components/MapButton';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';

const CORNER_WIDTH = TOUCH_TARGET + SPACING.md;
const CHIP_WIDTH = 240;
/** A frame that is smaller on both sides has no free space around the clusters. */
const MIN_LARGE_FRAME_SIZE = 560;
const CLUSTER_BY_ICONS = { sector: 'shape-outline', company: 'office-building-outline' };

/**
 * Which controls a map of size `frame` shows, and the `reservedBoxes` that they cover. A small map
 * in a scroll view gets its zoom buttons once a gesture or a tap on a cluster has moved it.
 */
export function useControlLayout({ width, height }, { isHome, isInScrollView }) {
  const isLarge = Math.max(width, height) >= MIN_LARGE_FRAME_SIZE;
  const hasChip = !useIsTextLarge() && isLarge;
  const hasZoomButtons = isLarge || !isHome || !isInScrollView;

  return useMemo(() => {
    const size = { width: CORNER_WIDTH, height: TOUCH_TARGET };
    const right = width - CORNER_WIDTH;
    const reservedBoxes = compact([
      { ...size, x: 0, y: 0, width: hasChip ? CHIP_WIDTH : CORNER_WIDTH },
      { ...size, x: right, y: 0 },
      !isHome && { ...size, x: 0, y: height - TOUCH_TARGET },
      hasZoomButtons && {
        ...size,
        x: right,
        y: height - 2 * TOUCH_TARGET,
        height: 2 * TOUCH_TARGET,
      },
    ]);
    return { hasChip, hasZoomButtons, reservedBoxes };
  }, [hasChip, hasZoomButtons, height, isHome, width]);
}

export function MapControls({ camera, controlLayout, clusterBy, onClusterByChange, onShowList }) {
  const { t } = useTranslation('network');
  const otherClusterBy = clusterBy === 'sector' ? 'company' : 'sector';
  const ClusterByButton = controlLayout.hasChip ? Chip : MapButton;

  return (
    <>
      <View style={styles.clusterBy}>
        <ClusterByButton
          icon={CLUSTER_BY_ICONS[otherClusterBy]}
          label={t(`map.clusterBy.${otherClusterBy}`)}
          onPress={() => onClusterByChange(otherClusterBy)}
        />
      </View>
      <MapButton
        icon="format-list-bulleted"
        label={t('map.showList')}
        onPress={onShowList}
        style={styles.list}
      />
      {controlLayout.hasZoomButtons && (
        <>
          <MapButton
            icon="plus"
            label={t('map.zoomIn')}
            isDisabled={!camera.canZoomIn}
            onPress={camera.zoomIn}
            style={styles.zoomIn}
          />
          <MapButton
            icon="minus"
            label={t('map.zoomOut')}
            isDisabled={camera.isHome}
            onPress={camera.zoomOut}
            style={styles.zoomOut}
          />
        </>
      )}
      {!camera.isHome && (
        <MapButton
          icon="image-filter-center-focus"
          label={t('map.showAll')}
          onPress={camera.showWholeMap}
          style={styles.showAll}
        />
      )}
    </>
  );
}

// The map is never mirrored, so its corners are left and right.
const styles = StyleSheet.create({
  clusterBy: { position: 'absolute', left: SPACING.md, top: 0 },
  list: { position: 'absolute', right: SPACING.md, top: 0 },
  zoomIn: { position: 'absolute', right: SPACING.md, bottom: TOUCH_TARGET },
  zoomOut: { position: 'absolute', right: SPACING.md, bottom: 0 },
  showAll: { position: 'absolute', left: SPACING.md, bottom: 0 },
});
