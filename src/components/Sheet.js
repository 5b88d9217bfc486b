import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useIsTextLarge } from '../hooks/useTextScale';
import { createStyles } from '../theme/ThemeProvider';
import { FORM_MAX_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlays';
import { Text } from './Text';
import { useDismissRequest } from './useDismissRequest';
import { useDragToDismiss } from './useDragToDismiss';
import { useEntrance } from './useEntrance';
import { useIsOverflowing } from './useIsOverflowing';

function SheetHeader({ title, gesture, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isWideLayout = useIsWideLayout();
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.header}>
        {!isWideLayout && <View style={styles.dragHandle} />}
        <Text role="heading" variant={isTextLarge ? 'section' : 'header'} style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('actions.close')}
          color="textSecondary"
          onPress={onClose}
        />
      </View>
    </GestureDetector>
  );
}

function SheetPanel({ title, onClose, isScrollable = true, scrollRef, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const panelRef = useRef(null);
  const backdropEntrance = useEntrance(0);
  const panelEntrance = useEntrance(SPACING.xxl);
  const [isOverflowing, scrollViewProps] = useIsOverflowing();
  const drag = useDragToDismiss({ isEnabled: !isWideLayout, onDismiss: onClose });
  useDismissRequest(panelRef, onClose);
  useAnnouncement(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        isWideLayout && styles.centered,
        { paddingTop: insets.top + SPACING.lg },
      ]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropEntrance]}>
        <Pressable
          focusable={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View style={[styles.frame, !isScrollable && styles.tallFrame, panelEntrance]}>
        <Animated.View
          ref={panelRef}
          role="dialog"
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWideLayout ? styles.dialog : { paddingBottom: insets.bottom + SPACING.md },
            drag.style,
          ]}
        >
          <SheetHeader title={title} gesture={drag.gesture} onClose={onClose} />
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              {...scrollViewProps}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer && (
            <View
              style={[
                styles.footer,
                isWideLayout && styles.dialogFooter,
                isOverflowing && styles.dividedFooter,
              ]}
            >
              {footer}
            </View>
          )}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet on phones and a dialog on wide screens. Its children are mounted only while it is
 * visible. With `isScrollable={false}` it is tall and fixed, for a virtualised list.
 */
export function Sheet({ isVisible = true, ...props }) {
  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  centered: { justifyContent: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { width: '100%', maxWidth: FORM_MAX_WIDTH, flexShrink: 1 },
  tallFrame: { height: 640 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    borderTopStartRadius: RADIUS.panel,
    borderTopEndRadius: RADIUS.panel,
  },
  dialog: { borderRadius: RADIUS.panel, marginBottom: SPACING.lg, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 20,
    paddingEnd: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  dragHandle: {
    position: 'absolute',
    top: SPACING.sm,
    start: '45%',
    end: '45%',
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { paddingHorizontal: 20, paddingVertical: SPACING.sm, gap: SPACING.md },
  footer: {
    paddingHorizontal: 20,
    paddingTop: SPACING.sm,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  dialogFooter: { paddingBottom: SPACING.sm },
  dividedFooter: { borderColor: colors.divider },
  fill: { flex: 1 },
}));
