import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DARK_COLORS } from '../../theme/tokens';

const CORNERS =
  'M2 36V18A16 16 0 0 1 18 2H36 M304 2H322A16 16 0 0 1 338 18V36 M338 184V202A16 16 0 0 1 322 218H304 M36 218H18A16 16 0 0 1 2 202V184';

/** Four corners in the proportions of a business card. */
export function EdgeGuide() {
  return (
    <View aria-hidden style={styles.guide}>
      <Svg viewBox="0 0 340 220" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS}
          fill="none"
          stroke={DARK_COLORS.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ guide: { width: '100%', flexBasis: 340, flexShrink: 1 } });
