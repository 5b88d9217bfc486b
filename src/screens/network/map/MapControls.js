import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { MapButton } from '../../../components/MapButton';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';

const CORNER_WIDTH = TOUCH_TARGET + SPACING.md;
const CHIP_WIDTH = 124;

/** The corners that the controls cover, which labels avoid. */
export function getControlBoxes({ width, height }) {
  const size = { width: CORNER_WIDTH, height: TOUCH_TARGET };
  return [
    { ...size, x: 0, y: 0, width: CHIP_WIDTH },
    { ...size, x: width - CORNER_WIDTH, y: 0 },
    { ...size, x: 0, y: height - TOUCH_TARGET },
    { ...size, x: width - CORNER_WIDTH, y: height - 2 * TOUCH_TARGET, height: 2 * TOUCH_TARGET },
  ];
}

export function MapControls({ camera, clusterBy, onClusterByChange, onShowList }) {
  const { t } = useTranslation('network');
  const { width } = useWindowDimensions();
  const isCompact = useIsTextLarge() || width < 3 * CHIP_WIDTH;
  const otherClusterBy = clusterBy === 'sector' ? 'company' : 'sector';
  const switchProps = {
    icon: 'swap-horizontal',
    label: t(`fields.${clusterBy}`),
    accessibilityHint: t(`map.clusterBy.${otherClusterBy}`),
    onPress: () => onClusterByChange(otherClusterBy),
  };

  return (
    <>
      <View style={styles.clusterBy}>
        {isCompact ? <MapButton {...switchProps} /> : <Chip {...switchProps} />}
      </View>
      <MapButton
        icon="format-list-bulleted"
        label={t('map.showList')}
        onPress={onShowList}
        style={styles.list}
      />
      <MapButton
        icon="plus"
        label={t('map.zoomIn')}
        isDisabled={!camera.canZoomIn}
        onPress={() => camera.zoomBy(2)}
        style={styles.zoomIn}
      />
      <MapButton
        icon="minus"
        label={t('map.zoomOut')}
        isDisabled={camera.isHome}
        onPress={() => camera.zoomBy(0.5)}
        style={styles.zoomOut}
      />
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
  clusterBy: { position: 'absolute', left: SPACING.lg, top: 0 },
  list: { position: 'absolute', right: SPACING.md, top: 0 },
  zoomIn: { position: 'absolute', right: SPACING.md, bottom: TOUCH_TARGET },
  zoomOut: { position: 'absolute', right: SPACING.md, bottom: 0 },
  showAll: { position: 'absolute', left: SPACING.md, bottom: 0 },
});
