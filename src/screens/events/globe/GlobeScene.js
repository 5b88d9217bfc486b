import { PATH_SCALE } from '@metwell/core/globe/projection';
import {
  GLOBE_COLORS,
  GRATICULE_WIDTH,
  MARKER_GLOW_WIDTH,
  MARKER_STROKE_WIDTH,
  ROUTE_DASH,
  ROUTE_WIDTH,
} from '@metwell/core/globe/style';
import { memo, useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { getFontStyle } from '../../../theme/fonts';
import { RADIUS } from '../../../theme/tokens';
import { MapLabel } from '../MapLabel';

const SCALED_ROUTE_DASH = ROUTE_DASH.map((length) => length * PATH_SCALE);

function getSquareProps(radius) {
  return {
    width: 2 * radius,
    height: 2 * radius,
    viewBox: `${-radius} ${-radius} ${2 * radius} ${2 * radius}`,
  };
}

const Ocean = memo(function Ocean({ size, discRadius }) {
  const gradientId = useId();
  return (
    <Svg {...getSquareProps(size / 2)} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="38%" cy="38%" fx="38%" fy="38%" r="65%">
          <Stop offset={0} stopColor={GLOBE_COLORS.oceanCenter} />
          <Stop offset={1} stopColor={GLOBE_COLORS.oceanEdge} />
        </RadialGradient>
      </Defs>
      <Circle r={size / 2} fill={GLOBE_COLORS.halo} />
      <Circle r={discRadius} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

const MarkerShape = memo(function MarkerShape({
  cluster: { radius, fill, peopleCount },
  fontSize,
}) {
  const diameter = 2 * radius + MARKER_STROKE_WIDTH;
  return (
    <View style={[styles.marker, { minWidth: diameter, height: diameter, backgroundColor: fill }]}>
      {peopleCount > 0 && (
        <Text allowFontScaling={false} style={[styles.count, { fontSize }]}>
          {peopleCount}
        </Text>
      )}
    </View>
  );
});

/** Draws one frame from `createSceneBuilder`. */
export function GlobeScene({ scene, hasLabels = true }) {
  const { size, discRadius, fontSize } = scene;
  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      <Ocean size={size} discRadius={discRadius} />
      <View style={[styles.disc, { borderRadius: discRadius }]}>
        <Svg {...getSquareProps(discRadius)}>
          <G transform={`scale(${1 / PATH_SCALE})`} fill="none">
            <Path
              d={scene.graticulePath}
              stroke={GLOBE_COLORS.graticule}
              strokeWidth={GRATICULE_WIDTH * PATH_SCALE}
            />
            <Path d={scene.landPath} fill={GLOBE_COLORS.land} fillRule="evenodd" />
            <Path
              d={scene.routePath}
              stroke={GLOBE_COLORS.marker}
              strokeWidth={ROUTE_WIDTH * PATH_SCALE}
              strokeDasharray={SCALED_ROUTE_DASH}
            />
          </G>
        </Svg>
      </View>
      {scene.markers.map(({ cluster, x, y }) => (
        <View
          key={cluster.id}
          style={[styles.glow, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          <MarkerShape cluster={cluster} fontSize={fontSize} />
        </View>
      ))}
      {hasLabels &&
        scene.labels.map(({ id, ...label }) => (
          <MapLabel
            key={id}
            {...label}
            fontSize={fontSize}
            color={GLOBE_COLORS.label}
            shadowColor={GLOBE_COLORS.background}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: { overflow: 'hidden' },
  glow: {
    position: 'absolute',
    padding: MARKER_GLOW_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: GLOBE_COLORS.markerGlow,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: MARKER_STROKE_WIDTH,
    borderColor: GLOBE_COLORS.marker,
  },
  count: { ...getFontStyle(700), color: GLOBE_COLORS.background },
});
