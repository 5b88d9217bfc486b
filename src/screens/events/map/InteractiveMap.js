import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useWheelZoom } from '../../../hooks/useWheelZoom';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { ZoomButtons } from '../ZoomButtons';
import { MapCanvas } from './MapCanvas';
import { useMapCamera } from './useMapCamera';
import { VenuePin } from './VenuePin';

const ZOOM_BUTTON_AREA = {
  width: SPACING.md + TOUCH_TARGET,
  height: SPACING.md + 2 * TOUCH_TARGET,
  signY: 1,
};

/**
 * A gesture only transforms two drawings: the whole map at its smallest scale, and on top of it a
 * sharp one of the viewport, which is drawn again when the camera settles.
 */
export function InteractiveMap({ map, size, label, pinLabel }) {
  const { camera, settledCamera, minScale, gesture, zoomBy } = useMapCamera(map, size);
  const wheelRef = useWheelZoom(zoomBy);
  const overviewSide = 2 * map.radius * minScale;

  const mapStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return {
      transform: [
        { translateX: -x * scale },
        { translateY: -y * scale },
        { scale: scale / minScale },
      ],
    };
  });
  const pinStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: -x * scale }, { translateY: -y * scale }] };
  });
  const viewportTransform = [
    { translateX: settledCamera.x * minScale },
    { translateY: settledCamera.y * minScale },
    { scale: minScale / settledCamera.scale },
  ];

  return (
    <View ref={wheelRef} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.layer}>
          <Animated.View style={[styles.layer, mapStyle]}>
            <MapCanvas
              map={map}
              width={overviewSide}
              height={overviewSide}
              scale={minScale}
              hasLabels={false}
            />
            <View style={[styles.layer, { transform: viewportTransform }]}>
              <MapCanvas map={map} {...size} {...settledCamera} controlArea={ZOOM_BUTTON_AREA} />
            </View>
          </Animated.View>
          <Animated.View style={[styles.layer, pinStyle]}>
            <VenuePin label={pinLabel} />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons onZoom={zoomBy} style={styles.zoomButtons} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  zoomButtons: { end: SPACING.md, bottom: SPACING.md },
});
