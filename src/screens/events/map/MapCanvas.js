import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { MAP_LABEL_FONT_SIZE, isLabelVisible, selectMapLabels } from '../../../domain/maps/labels';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { useTheme } from '../../../theme/ThemeProvider';
import { MapLabel } from '../MapLabel';
import { useLabelScale } from '../useLabelScale';
import { LAYER_STYLES, MAP_COLORS } from './mapStyle';

const CITY_DOT_RADIUS = 2.2;

function MapLayer({ path, layer: { fill, stroke, units, points }, colors, scale }) {
  return (
    <Path
      d={path}
      fill={colors[fill] ?? 'none'}
      stroke={colors[stroke]}
      strokeWidth={points ? points / scale : units}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/**
 * Draws the part of `map` around `x`, `y` (map units) at `scale` points per unit. Labels avoid
 * `controlArea`, `{ width, height, signY }` at the end side's top (-1) or bottom (1) corner.
 */
export const MapCanvas = memo(function MapCanvas({
  map,
  width,
  height,
  scale,
  x = 0,
  y = 0,
  hasLabels = true,
  controlArea,
}) {
  const colors = MAP_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const signX = useIsRightToLeft() ? -1 : 1;
  const textScale = useLabelScale();
  const fontSize = MAP_LABEL_FONT_SIZE * textScale;
  const labels = useMemo(
    () => (hasLabels ? selectMapLabels(map.labels, scale, textScale) : []),
    [hasLabels, map, scale, textScale],
  );
  const projectLabel = (label) => ({
    ...label,
    fontSize,
    x: (label.x - x) * scale,
    y: (label.y - y) * scale + label.offsetEm * fontSize,
  });
  const visibleLabels = labels.filter((label) =>
    isLabelVisible(projectLabel(label), { width, height }, { ...controlArea, signX }),
  );
  const viewBox = [x - width / scale / 2, y - height / scale / 2, width / scale, height / scale];
  const backgroundColor = map.isRegional ? colors.water : colors.ground;

  return (
    <View aria-hidden style={[styles.canvas, { width, height, backgroundColor }]}>
      <Svg width={width} height={height} viewBox={viewBox.join(' ')}>
        {LAYER_STYLES.filter(({ name }) => map.layers[name]).map((layer) => (
          <MapLayer
            key={layer.name}
            path={map.layers[layer.name]}
            layer={layer}
            colors={colors}
            scale={scale}
          />
        ))}
        {visibleLabels
          .filter((label) => label.kind === 'city')
          .map((city, index) => (
            <Circle
              key={index}
              cx={city.x}
              cy={city.y}
              r={CITY_DOT_RADIUS / scale}
              fill={colors.label}
            />
          ))}
      </Svg>
      {visibleLabels.map((label, index) => (
        <MapLabel
          key={index}
          {...projectLabel(label)}
          weight={label.kind === 'country' ? 500 : 700}
          color={label.kind === 'country' ? colors.countryLabel : colors.label}
          shadowColor={colors.ground}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
