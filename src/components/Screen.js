import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles } from '../theme/ThemeProvider';
import { CONTENT_MAX_WIDTH, RADIUS, SHADOWS, SPACING } from '../theme/tokens';
import { Header } from './Header';
import { useIsOverflowing } from './useIsOverflowing';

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
  const [isOverflowing, scrollViewProps] = useIsOverflowing();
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
            {...scrollViewProps}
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
          <View style={[styles.footer, (isOverflowing || !isScrollable) && styles.dividedFooter]}>
            <View style={[columnStyle, styles.footerContent, { paddingBottom: bottomInset }]}>
              {footer}
            </View>
          </View>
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
  footer: { borderTopWidth: 1, borderColor: 'transparent' },
  dividedFooter: { borderColor: colors.divider },
  footerContent: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
}));
