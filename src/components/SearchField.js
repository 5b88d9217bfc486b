import { estimateTextWidth } from '@metwell/core/globe/estimateTextWidth';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTextScale } from '../hooks/useTextScale';
import { createStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TEXT_VARIANTS, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** `placeholder` is also the accessible name. Where it would be clipped, "Search" is shown. */
export function SearchField({ value, onChangeText, placeholder, trailing, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [inputSize, handleInputLayout] = useLayoutSize({ width: Infinity });
  const fontSize = TEXT_VARIANTS.body.fontSize * useTextScale();
  const isPlaceholderClipped = estimateTextWidth(placeholder, fontSize) > inputSize.width;

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={isPlaceholderClipped ? t('actions.search') : placeholder}
        onLayout={handleInputLayout}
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
