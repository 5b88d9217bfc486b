import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/tokens';

/** One bar of a horizontal chart, with its label and value as text. `fraction` runs from 0 to 1. */
export function BarRow({ label, valueText, fraction, onPress }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * fraction}%` }]} />
      </View>
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  label: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
