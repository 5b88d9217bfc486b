import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/ThemeProvider';
import { FORM_MAX_WIDTH, RADIUS, SHADOWS, SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useEntrance } from './useEntrance';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 7_000;
const HEADER_HEIGHT = 56;
const ICONS = { success: 'check-circle', warning: 'alert', error: 'alert-circle' };

const ToastContext = createContext(null);

/**
 * Returns `showToast({ message, tone?, action?: { label, onPress }, onExpire? })`.
 * `onExpire` is called when the toast goes without its action having been pressed.
 */
export function useToast() {
  return useContext(ToastContext);
}

function Toast({ toast: { message, tone = 'success', action }, onActionPress }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(-SPACING.lg);
  useAnnouncement(message);

  return (
    <Animated.View style={[styles.container, { top: insets.top + HEADER_HEIGHT }, entrance]}>
      <View role="alert" style={[styles.toast, !action && styles.passThrough]}>
        <Icon name={ICONS[tone]} color={tone} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" label={action.label} onPress={onActionPress} />}
      </View>
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const onExpireRef = useRef(null);

  const showToast = useCallback((nextToast) => {
    onExpireRef.current?.();
    onExpireRef.current = nextToast?.onExpire;
    setToast(nextToast);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => showToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [showToast, toast]);

  function handleActionPress() {
    onExpireRef.current = null;
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} toast={toast} onActionPress={handleActionPress} />}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: SHADOWS.floating,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: SPACING.md },
}));
