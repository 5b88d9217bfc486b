import { StyleSheet, Text } from 'react-native';

import { getFontStyle } from '../../theme/fonts';

const MAX_WIDTH_EM = 24;

/**
 * Text at `x`, `y` points from the centre of a parent that centres its children. It is not SVG
 * text, which phones draw letter by letter, without the shaping that Arabic and Thai need.
 * `fontSize` includes the system's text size, because the layout depends on it.
 */
export function MapLabel({ text, x, y, angle = 0, fontSize, weight = 700, color, shadowColor }) {
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        getFontStyle(weight, text),
        {
          width: fontSize * MAX_WIDTH_EM,
          fontSize,
          color,
          textShadowColor: shadowColor,
          transform,
        },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    textAlign: 'center',
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
    userSelect: 'none',
  },
});
