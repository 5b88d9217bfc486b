import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ value, onChangeText, placeholder, trailing, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSecondary"
          label={t('actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET, marginHorizontal: SPACING.sm },
}));
