import { buildMapScene } from '@metwell/core/network/map/buildMapScene';
import { findTapTarget } from '@metwell/core/network/map/findTapTarget';
import { getClusterViewport } from '@metwell/core/network/map/viewport';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useFormatters } from '../../../hooks/useFormatters';
import { useTextScale } from '../../../hooks/useTextScale';
import { useWheelZoom } from '../../../hooks/useWheelZoom';
import { TEXT_VARIANTS } from '../../../theme/tokens';
import { MapControls, useControlLayout } from './MapControls';
import { MapLabels } from './MapLabels';
import { MapShapes } from './MapShapes';
import { OVERSCAN, useMapCamera } from './useMapCamera';

const DRAG_THRESHOLD = 10;

function createMoveGesture({ applyGesture, rebuildScene }, { width, height }, allowsScrolling) {
  // An omitted option would keep its previous value, so both modes set a limit.
  const verticalLimit = allowsScrolling ? DRAG_THRESHOLD - 1 : height;
  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-verticalLimit, verticalLimit])
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      applyGesture({ deltaX: changeX, deltaY: changeY });
    })
    .onEnd(rebuildScene);
  const pinch = Gesture.Pinch()
    .withTestId('network-map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      applyGesture({
        factor: scaleChange,
        focusX: focalX - width / 2,
        focusY: focalY - height / 2,
      });
    })
    .onEnd(rebuildScene);
  return Gesture.Simultaneous(pan, pinch);
}

/** With `isInScrollView`, a vertical drag scrolls the page until the map has been moved or zoomed. */
export function MapCanvas({
  layout,
  frame,
  getClusterName,
  getClusterIcon,
  isInScrollView,
  ...controlProps
}) {
  const { t } = useTranslation('network');
  const navigation = useNavigation();
  const { formatNumber: formatCount } = useFormatters();
  const fontSize = TEXT_VARIANTS.small.fontSize * useTextScale();
  const camera = useMapCamera(layout, frame);
  const { viewport } = camera;
  const allowsScrolling = isInScrollView && camera.isHome;
  const controlLayout = useControlLayout(frame, { isHome: camera.isHome, isInScrollView });
  const { reservedBoxes } = controlLayout;
  const scene = useMemo(() => {
    const labelOptions = { fontSize, getClusterName, formatCount, reservedBoxes };
    return buildMapScene(layout, { viewport, frame, overscan: OVERSCAN, ...labelOptions });
  }, [fontSize, formatCount, frame, getClusterName, layout, reservedBoxes, viewport]);

  function handleTap({ x, y }, isRecognized) {
    const target = isRecognized && findTapTarget(scene, { x, y });
    if (!target) return;
    if (target.contactId) {
      navigation.navigate('ContactDetail', target);
      return;
    }
    const clusterViewport = getClusterViewport(target.cluster, frame, layout.bridges);
    if (clusterViewport.scale > viewport.scale) camera.showViewport(clusterViewport);
  }

  function handleWheelZoom(factor, { x, y }) {
    camera.applyGesture({ factor, focusX: x - frame.width / 2, focusY: y - frame.height / 2 });
    camera.rebuildScene();
  }

  const wheelRef = useWheelZoom(handleWheelZoom, { isInScrollView });
  const tap = Gesture.Tap()
    .withTestId('network-map-tap')
    .maxDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onEnd(handleTap);

  return (
    <View ref={wheelRef} style={StyleSheet.absoluteFill}>
      <GestureDetector
        gesture={Gesture.Race(createMoveGesture(camera, frame, allowsScrolling), tap)}
        touchAction={allowsScrolling ? 'pan-y' : 'none'}
      >
        <View
          accessible
          role="img"
          aria-label={t('map.description', { count: layout.nodes.length })}
          testID="network-map"
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.layer, camera.liveStyle]}>
            <View style={[styles.layer, camera.sceneStyle]}>
              <MapShapes scene={scene} frame={frame} />
              <MapLabels scene={scene} getClusterIcon={getClusterIcon} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <MapControls camera={camera} controlLayout={controlLayout} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'none' } });
