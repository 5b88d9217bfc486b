import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { useTheme } from '../theme/ThemeProvider';
import { LIGHT_COLORS } from '../theme/tokens';
import { Icon } from './Icon';

const SIZE = 164;
const SHORT_LAYOUT_SCALE = 0.6;

/** Two cards on a disc. The front one shows `icon`, or a person's details without one. */
export function Illustration({ icon }) {
  const { colors, isDark } = useTheme();
  const scale = useIsShortLayout() ? SHORT_LAYOUT_SCALE : 1;
  const dimensions = { width: SIZE * scale, height: SIZE * scale };
  return (
    <View aria-hidden style={[styles.illustration, dimensions]}>
      <Svg {...dimensions} viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        <Circle cx={82} cy={82} r={82} fill={colors.accentTint} />
        <Rect
          x={12}
          y={38}
          width={136}
          height={84}
          rx={12}
          fill={colors.coral}
          transform="rotate(-9 82 82)"
        />
        <Rect
          x={14}
          y={40}
          width={138}
          height={86}
          rx={12}
          fill={colors.heroGradient[isDark ? 1 : 0]}
        />
        {!icon && (
          <>
            <Circle cx={44} cy={72} r={14} fill={LIGHT_COLORS.accentTint} />
            <Rect x={66} y={62} width={68} height={7} rx={3.5} fill={colors.onHeroSecondary} />
            <Rect x={66} y={76} width={44} height={7} rx={3.5} fill={colors.onHeroSecondary} />
            <Rect x={30} y={102} width={82} height={7} rx={3.5} fill={colors.onHeroSecondary} />
          </>
        )}
      </Svg>
      {icon && <Icon name={icon} size={46 * scale} color="onHeroSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
