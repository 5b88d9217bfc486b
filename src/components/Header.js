import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTextLarge } from '../hooks/useTextScale';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

function useLeadingAction(leading) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.goBack();
  if (leading === 'back') return { icon: 'arrow-left', label: t('actions.back'), onPress };
  if (leading === 'close') return { icon: 'close', label: t('actions.close'), onPress };
  return leading;
}

/** An action is `{ icon, label, onPress }`. `leading` is an action, 'back', 'close' or null. */
export function Header({ title, leading = 'back', actions = [] }) {
  const insets = useSafeAreaInsets();
  const leadingAction = useLeadingAction(leading);
  const isTextLarge = useIsTextLarge();
  // Sides of equal width keep the title centred, but large text needs that space.
  const sideStyle = { minWidth: (isTextLarge ? 1 : Math.max(actions.length, 1)) * TOUCH_TARGET };

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={sideStyle}>{leadingAction && <IconButton {...leadingAction} />}</View>
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isTextLarge ? 'section' : 'header'}
            align="center"
            numberOfLines={isTextLarge ? 3 : 2}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.actions, sideStyle]}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
