import {
  KINDS_WITH_BACKGROUND,
  LABEL_LINE_HEIGHT_EM,
} from '@metwell/core/network/map/positionLabels';
import { getInitials } from '@metwell/core/text/getInitials';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';
import { useClusterColors } from './useClusterColors';

const BACKGROUND_ALPHA = 'D9';
/** Tall scripts are clipped in a lower line, so lines have this height and overlap. */
const GLYPH_HEIGHT_EM = 1.5;
const MIN_COUNT_FONT_SIZE = 10;
const FONT_WEIGHTS = { cluster: 700, compact: 600, bridge: 600, name: 500 };

/** `fontSize` already includes the system's text size, because the label's box was sized for it. */
function MapText({ fontSize, lineHeight = fontSize * LABEL_LINE_HEIGHT_EM, ...props }) {
  const glyphHeight = fontSize * GLYPH_HEIGHT_EM;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      align="center"
      weight={700}
      style={{ fontSize, lineHeight: glyphHeight, marginVertical: (lineHeight - glyphHeight) / 2 }}
      {...props}
    />
  );
}

function CircleLabel({ circle: { x, y, radius }, ...textProps }) {
  const box = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  return (
    <View style={[useStyles().box, box]}>
      <MapText {...textProps} />
    </View>
  );
}

/** The box is larger than the badge, so that a long count is not truncated. */
function ClusterBadge({ badge: { x, y, radius, colorIndex, cluster }, icon }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const getColor = useClusterColors();
  const fontSize = Math.max(MIN_COUNT_FONT_SIZE, 0.68 * radius);
  const box = { left: x - 3 * radius, top: y - 2 * radius, width: 6 * radius, height: 4 * radius };
  return (
    <View style={[styles.box, styles.badge, box]}>
      {icon && <Icon name={icon} size={1.15 * radius} color={getColor(colorIndex)} />}
      <MapText fontSize={fontSize} lineHeight={1.2 * fontSize}>
        {formatNumber(cluster.nodes.length)}
      </MapText>
    </View>
  );
}

/** A compact label is close to several clusters, so it has the color of its own. */
function Label({ label: { x, y, width, height, lines, kind, fontSize, cluster } }) {
  const styles = useStyles();
  const getColor = useClusterColors();
  const color = kind === 'compact' ? getColor(cluster.colorIndex) : 'text';
  const box = { left: x, top: y, width, height };
  return (
    <View style={[styles.box, KINDS_WITH_BACKGROUND.includes(kind) && styles.background, box]}>
      {lines.map((line, index) => (
        <MapText key={index} fontSize={fontSize} weight={FONT_WEIGHTS[kind]} color={color}>
          {line}
        </MapText>
      ))}
    </View>
  );
}

/** Native text, since SVG text does not shape Arabic or Devanagari on every platform. */
export function MapLabels({ scene, getClusterIcon }) {
  const { t } = useTranslation('network');
  return (
    <>
      {scene.hasInitials &&
        scene.nodes.map((node) => (
          <CircleLabel
            key={node.contact.id}
            circle={node}
            fontSize={node.radius * (node.isBridge ? 0.55 : 0.72)}
            color={node.isBridge || node.contact.isQuiet ? 'text' : 'onPrimary'}
          >
            {getInitials(node.contact.fullName)}
          </CircleLabel>
        ))}
      {scene.badges.map((badge) => (
        <ClusterBadge key={badge.cluster.key} badge={badge} icon={getClusterIcon(badge.cluster)} />
      ))}
      <CircleLabel circle={scene.center} fontSize={13} color="onPrimary">
        {t('map.you')}
      </CircleLabel>
      {scene.labels.map((label) => (
        <Label key={label.key} label={label} />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  box: { position: 'absolute', justifyContent: 'center' },
  badge: { alignItems: 'center' },
  background: {
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.surface}${BACKGROUND_ALPHA}`,
  },
}));
