import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles } from '../theme/ThemeProvider';
import { CONTENT_MAX_WIDTH, RADIUS, SHADOWS, SPACING } from '../theme/tokens';
import { Header } from './Header';

/**
 * A header above the rounded content panel. The content scrolls, with padding and gaps; pass
 * `isScrollable={false}` to lay out a list yourself, with `useBottomInset`.
 * `footer` stays above the keyboard. Other props go to `Header`.
 */
export function Screen({
  children,
  footer,
  isScrollable = true,
  maxWidth = CONTENT_MAX_WIDTH,
  refreshControl,
  scrollRef,
  ...headerProps
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const columnStyle = [styles.column, { maxWidth }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar and the tab bar, so their inset slides under it.
      keyboardVerticalOffset={SPACING.md - bottomInset}
      style={styles.screen}
    >
      <Header {...headerProps} />
      <View style={styles.panel}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              columnStyle,
              styles.content,
              !footer && { paddingBottom: bottomInset },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={[columnStyle, styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopStartRadius: RADIUS.panel,
    borderTopEndRadius: RADIUS.panel,
    boxShadow: SHADOWS.panel,
  },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
}));
