import { StyleSheet, View } from 'react-native';

import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

/**
 * An illustration, one sentence and the next step. An action holds the props of a `Button`.
 * `isIllustrationOptional` omits the illustration in a short layout, to keep the action in view.
 */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isIllustrationOptional = false,
  style,
}) {
  const isShortLayout = useIsShortLayout();
  return (
    <View style={[styles.state, isShortLayout && styles.compact, style]}>
      {!(isShortLayout && isIllustrationOptional) && <Illustration icon={icon} />}
      <Text
        role="heading"
        aria-level={2}
        variant={isShortLayout ? 'header' : 'title'}
        align="center"
      >
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={isShortLayout ? 'caption' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {Boolean(action || secondaryAction) && (
        <View style={isShortLayout ? styles.compactActions : styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  compact: { gap: SPACING.sm, padding: SPACING.sm },
  actions: { gap: SPACING.md, marginTop: SPACING.sm },
  compactActions: { gap: SPACING.sm, marginTop: SPACING.sm, marginHorizontal: SPACING.sm },
});
