import { useEffect, useRef } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DIRECTION_STYLES } from '../../../components/directionStyles';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING, TONES } from '../../../theme/tokens';

const MIN_ACTION_WIDTH = 84;

/**
 * A pressable row that reveals `actions`, each `{ name, icon, label, tone, onPress }`, at its end.
 * They are hidden from screen readers and the keyboard, so the caller also offers them elsewhere.
 */
export function SwipeableRow({ rowId, actions, isEnabled, onPress, ...rowProps }) {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const swipeableRef = useRef(null);
  // In a browser, a swipe with the mouse ends in a click, which must not press the row.
  const isSwipedRef = useRef(false);
  const directionStyle = DIRECTION_STYLES[isRightToLeft ? 'rtl' : 'ltr'];

  // The list reuses a row's views for another item.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [rowId, isEnabled]);

  function handlePress(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  const renderActions = () => (
    <View aria-hidden style={[styles.actions, directionStyle]}>
      {actions.map((action) => {
        const { color, tint } = TONES[action.tone];
        return (
          <Touchable
            key={action.name}
            tabIndex={-1}
            onPress={() => handlePress(action)}
            style={[styles.action, { backgroundColor: colors[tint] }]}
          >
            <Icon name={action.icon} size={22} color={color} />
            <Text variant="small" color={color}>
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
      containerStyle={styles.container}
      childrenContainerStyle={[directionStyle, { backgroundColor: colors.surface }]}
    >
      <Touchable {...rowProps} onPress={() => !isSwipedRef.current && onPress()} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Swipeable lays itself out for the system's direction, which can differ from the app's.
  container: DIRECTION_STYLES[I18nManager.isRTL ? 'rtl' : 'ltr'],
  actions: { flexDirection: 'row' },
  action: {
    minWidth: MIN_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
