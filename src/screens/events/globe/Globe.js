import { translateCities } from '@metwell/core/events/globeEvents';
import { findMarkerAt } from '@metwell/core/globe/markers';
import { createSceneBuilder } from '@metwell/core/globe/scene';
import { getInitialView } from '@metwell/core/globe/view';
import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced';
import { useLabelScale } from '../useLabelScale';
import { ClusterSheet } from './ClusterSheet';
import { GlobeScene } from './GlobeScene';
import { useGlobeMotion } from './useGlobeMotion';
import { usePressGestures } from './usePressGestures';

/**
 * A globe of `events` (a stable array in date order) that can be dragged and pinched. It rotates
 * while `isRotating`, unless motion is reduced; `onInteraction` reports a touch. `ref` has `zoomBy(factor)`.
 */
export function Globe({
  ref,
  events,
  size,
  isRotating = true,
  hasLabels,
  onSelectEvent,
  onLongPress,
  onInteraction,
}) {
  const { t, i18n } = useTranslation('events');
  const textScale = useLabelScale();
  const isMotionReduced = useIsMotionReduced();
  const [clusterEvents, setClusterEvents] = useState(null);
  const [initialView] = useState(() => getInitialView(events));
  const { view, isMoving, gesture, moveView } = useGlobeMotion({
    initialView,
    size,
    isRotating: isRotating && !isMotionReduced,
    hasInertia: !isMotionReduced,
    onInteraction,
  });
  const buildScene = useMemo(
    () => createSceneBuilder(translateCities(events, i18n.language), size, { textScale }),
    [events, i18n.language, size, textScale],
  );
  const scene = useMemo(() => buildScene(view, { isMoving }), [buildScene, isMoving, view]);
  const label = useMemo(() => t('globe.label', { count: events.length }), [events.length, t]);
  useImperativeHandle(ref, () => ({ zoomBy: (zoomFactor) => moveView({ zoomFactor }) }), [
    moveView,
  ]);

  function handleTap({ x, y }) {
    const marker = findMarkerAt(scene.markers, { x: x - size / 2, y: y - size / 2 });
    if (!marker || !onSelectEvent) return;
    if (marker.cluster.events.length === 1) onSelectEvent(marker.cluster.events[0]);
    else setClusterEvents(marker.cluster.events);
  }

  const gestures = usePressGestures(gesture, { onTap: handleTap, onLongPress });

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={{ width: size, height: size }}
        >
          <GlobeScene scene={scene} hasLabels={hasLabels} />
        </View>
      </GestureDetector>
      {clusterEvents && (
        <ClusterSheet
          events={clusterEvents}
          onSelectEvent={onSelectEvent}
          onClose={() => setClusterEvents(null)}
        />
      )}
    </>
  );
}
