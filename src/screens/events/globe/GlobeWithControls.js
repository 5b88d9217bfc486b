import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapButton } from '../../../components/MapButton';
import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced';
import { useWheelZoom } from '../../../hooks/useWheelZoom';
import { ZoomButtons } from '../ZoomButtons';
import { Globe } from './Globe';

/** The globe with zoom and pause buttons in its corners. A touch pauses the rotation too. */
export function GlobeWithControls({ isInScrollView = true, ...globeProps }) {
  const { t } = useTranslation('events');
  const globeRef = useRef(null);
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();
  const [isPaused, setIsPaused] = useState(false);
  const pauseRotation = useCallback(() => setIsPaused(true), []);
  const zoomGlobe = (factor) => globeRef.current.zoomBy(factor);
  const wheelRef = useWheelZoom(zoomGlobe, { isInScrollView });

  return (
    <View ref={wheelRef} style={styles.frame}>
      <Globe
        {...globeProps}
        ref={globeRef}
        isRotating={isFocused && !isPaused}
        onInteraction={pauseRotation}
      />
      <ZoomButtons onZoom={zoomGlobe} style={styles.zoomButtons} />
      {!isMotionReduced && (
        <MapButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'globe.rotate' : 'globe.pause')}
          onPress={() => setIsPaused(!isPaused)}
          style={styles.pauseButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  zoomButtons: {
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
  pauseButton: { position: 'absolute', top: 0, end: 0 },
});
