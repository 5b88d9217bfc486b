import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeProvider';
import { MapLabel } from '../MapLabel';
import { useLabelScale } from '../useLabelScale';

const LABEL_FONT_SIZE = 13;
const LABEL_GAP = 5;
const PIN_PATH = 'M0 0C-4-9-13-15-13-24a13 13 0 0 1 26 0C13-15 4-9 0 0z';

/** A pin whose tip is at the centre of its parent, with an optional `label` below. */
export function VenuePin({ label }) {
  const { colors } = useTheme();
  const fontSize = LABEL_FONT_SIZE * useLabelScale();
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={80} height={80} viewBox="-40 -40 80 80">
        <Circle r={9} fill={colors.coral} opacity={0.25} />
        <Path d={PIN_PATH} fill={colors.accent} stroke={colors.background} strokeWidth={2} />
        <Circle cy={-24} r={4.5} fill={colors.background} />
      </Svg>
      {Boolean(label) && (
        <MapLabel
          text={label}
          x={0}
          y={LABEL_GAP + fontSize}
          fontSize={fontSize}
          color={colors.text}
          shadowColor={colors.background}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    pointerEvents: 'none',
  },
});
