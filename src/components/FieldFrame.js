import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export const FIELD_PADDING = { paddingHorizontal: SPACING.md, paddingVertical: 5 };

/** The outline of a field, with its error or hint below. */
export function FieldFrame({ error, hint, isFocused, isBorderless, style, children }) {
  const styles = useStyles();
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.frame,
          isBorderless && styles.borderless,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {Boolean(error || hint) && (
        <View role={error ? 'alert' : undefined} style={styles.note}>
          {Boolean(error) && <Icon name="alert-circle-outline" size={16} color="error" />}
          <Text variant="caption" color={error ? 'error' : 'textSecondary'} style={styles.noteText}>
            {error || hint}
          </Text>
        </View>
      )}
    </View>
  );
}

export function FieldLabel(props) {
  return <Text variant="small" weight={500} color="textSecondary" {...props} />;
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  borderless: { borderColor: 'transparent' },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  noteText: { flex: 1 },
}));
