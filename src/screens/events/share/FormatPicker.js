import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';

const FORMAT_ICONS = {
  picture: 'image-outline',
  story: 'cellphone',
  video: 'play-box-outline',
  link: 'link-variant',
};

function FormatTile({ format, isSelected, onPress }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isTextLarge && styles.wide, isSelected && styles.selected]}
    >
      <Icon name={FORMAT_ICONS[format]} color={color} />
      <Text variant="small" color={color} align="center">
        {t(`share.formats.${format}`)}
      </Text>
    </Touchable>
  );
}

export function FormatPicker({ value, onChange }) {
  return (
    <View role="radiogroup" style={useStyles().row}>
      {Object.keys(FORMAT_ICONS).map((format) => (
        <FormatTile
          key={format}
          format={format}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  wide: { minWidth: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
