import { getInitials } from '@metwell/core/text/getInitials';
import sumBy from 'lodash/sumBy';
import { StyleSheet, Text, View } from 'react-native';

import { getFontStyle } from '../theme/fonts';
import { AVATAR_COLORS } from '../theme/tokens';

/** Initials on a colour that follows from the name. It is decorative: show the name beside it. */
export function Avatar({ name, size = 44, style }) {
  const colorIndex =
    sumBy([...name], (character) => character.codePointAt(0)) % AVATAR_COLORS.length;
  const { color, tint } = AVATAR_COLORS[colorIndex];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint },
        style,
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[getFontStyle(700, initials), { color, fontSize: size * 0.35 }]}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
