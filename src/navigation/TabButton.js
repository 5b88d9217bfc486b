import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { UnreadBadge } from '../screens/messages/UnreadBadge';
import { selectUnreadConversationCount } from '../store/messages/conversationSelectors';
import { createStyles } from '../theme/ThemeProvider';
import { SHADOWS } from '../theme/tokens';

const SCAN_BUTTON_SIZE = 54;

/** As in the system's tab bars, the label barely scales; on iOS a long press shows it enlarged. */
export function TabButton({ tab, isActive, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useSelector((state) =>
    tab.name === 'Messages' ? selectUnreadConversationCount(state) : 0,
  );
  const label = t(tab.labelKey);
  const color = isActive ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      accessibilityHint={
        unreadCount > 0 ? t('messages:chats.unreadChats', { count: unreadCount }) : undefined
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View style={tab.isStackRoute && styles.scanButton}>
        <Icon
          name={tab.icon}
          size={tab.isStackRoute ? 28 : 24}
          color={tab.isStackRoute ? 'onAccent' : color}
        />
        <UnreadBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text
        variant="small"
        weight={isActive ? 700 : 500}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SCAN_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.floating,
  },
  badge: { position: 'absolute', top: -6, start: 14 },
  label: { fontSize: 11, lineHeight: 16 },
}));
