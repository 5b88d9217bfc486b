import { StyleSheet, View } from 'react-native';

import { useHasSidePanel } from '../hooks/useHasSidePanel';
import { FORM_MAX_WIDTH, SPACING } from '../theme/tokens';

/** The `maxWidth` of a `Screen` whose content is `Columns`. */
export function useColumnsMaxWidth() {
  return useHasSidePanel() ? 980 : FORM_MAX_WIDTH;
}

/** Shows `side` beside `children` on a wide landscape screen, and above them on any other. */
export function Columns({ side, children }) {
  const hasSidePanel = useHasSidePanel();
  return (
    <View style={hasSidePanel ? styles.row : styles.stack}>
      {(side || hasSidePanel) && (
        <View style={[styles.stack, hasSidePanel && styles.side]}>{side}</View>
      )}
      <View style={[styles.stack, hasSidePanel && styles.main]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xxl },
  stack: { gap: SPACING.sm },
  side: { flex: 2 },
  main: { flex: 3 },
});
