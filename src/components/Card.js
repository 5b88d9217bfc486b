import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

const GRADIENT_AXIS = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/**
 * `variant` is 'outlined', 'filled', 'list' (for `ListRow`s) or 'hero', a navy gradient whose text
 * takes the colours `onHero` and `onHeroSecondary`. With `onPress` the whole card is a button.
 */
export function Card({ variant = 'outlined', style, children, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, styles[variant], style]} {...props}>
      {variant === 'hero' && (
        <LinearGradient
          colors={colors.heroGradient}
          {...GRADIENT_AXIS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.card },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  list: { borderWidth: 1, borderColor: colors.divider, paddingVertical: SPACING.xs, gap: 0 },
  filled: { backgroundColor: colors.fill },
  hero: { overflow: 'hidden', backgroundColor: colors.navy },
}));
