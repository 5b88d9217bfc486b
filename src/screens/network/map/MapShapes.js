import { getDiamondPath } from '@metwell/core/network/map/getDiamondPath';
import { StyleSheet } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeProvider';
import { useClusterColors } from './useClusterColors';
import { OVERSCAN } from './useMapCamera';

/** A dashed circle costs time in proportion to its length, also where it is off screen. */
const MAX_RING_RADIUS = 1200;
const SMALL_CLUSTER_RADIUS = 10;

const getCircleProps = ({ x, y, radius }) => ({ cx: x, cy: y, r: radius });

/** The tint is opaque, so that lines pass behind the cluster. A small empty one is darker. */
function ClusterShape({ mark, color, isCollapsed }) {
  const { colors } = useTheme();
  const strength = isCollapsed && mark.radius < SMALL_CLUSTER_RADIUS ? 0.5 : 0.12;
  const tint = interpolateColor(strength, [0, 1], [colors.surface, color], 'RGB', { gamma: 1 });
  return <Circle {...getCircleProps(mark)} fill={tint} />;
}

function NodeShape({ node, color }) {
  const { colors } = useTheme();
  if (node.isBridge) {
    return (
      <Path
        d={getDiamondPath(node)}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    );
  }
  if (!node.contact.isQuiet) return <Circle {...getCircleProps(node)} fill={color} />;
  return (
    <Circle
      {...getCircleProps(node)}
      fill={colors.surface}
      stroke={color}
      strokeWidth={Math.min(2, node.radius / 2.5)}
    />
  );
}

export function MapShapes({ scene, frame }) {
  const { colors } = useTheme();
  const getColor = useClusterColors();
  const width = frame.width + 2 * OVERSCAN;
  const height = frame.height + 2 * OVERSCAN;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
      style={styles.canvas}
    >
      {scene.ringRadii
        .filter((radius) => radius < MAX_RING_RADIUS)
        .map((radius, index) => (
          <Circle
            key={index}
            {...getCircleProps({ ...scene.center, radius })}
            fill="none"
            stroke={colors.inputBorder}
            strokeOpacity={0.35}
            strokeDasharray="3 5"
          />
        ))}
      {scene.spokes.map(({ key, path, colorIndex }) => (
        <Path key={key} d={path} stroke={getColor(colorIndex)} strokeOpacity={0.2} />
      ))}
      {scene.bridgeLines.map(({ key, path }) => (
        <Path key={key} d={path} fill="none" stroke={colors.primary} strokeOpacity={0.55} />
      ))}
      {scene.clusters.map((mark) => (
        <ClusterShape
          key={mark.cluster.key}
          mark={mark}
          color={getColor(mark.colorIndex)}
          isCollapsed={scene.isCollapsed}
        />
      ))}
      {scene.nodes.map((node) => (
        <NodeShape key={node.contact.id} node={node} color={getColor(node.colorIndex)} />
      ))}
      <Circle {...getCircleProps(scene.center)} fill={colors.primary} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
