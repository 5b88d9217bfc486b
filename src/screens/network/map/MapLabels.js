import { LABEL_LINE_HEIGHT_EM } from '@metwell/core/network/map/positionLabels';
import { getInitials } from '@metwell/core/text/getInitials';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';

const BACKGROUND_ALPHA = 'D9';

/** `fontSize` already includes the system's text size, because the label's box was sized for it. */
function MapText({ fontSize, ...props }) {
  const style = { fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT_EM };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      align="center"
      weight={700}
      style={style}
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

function Label({ label: { x, y, width, height, text, kind }, fontSize }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        kind !== 'inner' && styles.background,
        { left: x, top: y, width, height },
      ]}
    >
      {text.split('\n').map((line, index) => (
        <MapText key={index} fontSize={fontSize} weight={kind === 'name' || index > 0 ? 500 : 700}>
          {line}
        </MapText>
      ))}
    </View>
  );
}

/** Native text, since SVG text does not shape Arabic or Devanagari on every platform. */
export function MapLabels({ scene, fontSize }) {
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
      <CircleLabel circle={scene.center} fontSize={13} color="onPrimary">
        {t('map.you')}
      </CircleLabel>
      {scene.labels.map((label) => (
        <Label key={label.key} label={label} fontSize={fontSize} />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  box: { position: 'absolute', justifyContent: 'center' },
  background: {
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.surface}${BACKGROUND_ALPHA}`,
  },
}));
