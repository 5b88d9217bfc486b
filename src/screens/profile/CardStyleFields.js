import { CARD_COLORS, CARD_GRADIENTS, CARD_LAYOUTS } from '@metwell/core/card/cardStyles';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';

const LAYOUT_ICONS = {
  classic: 'card-account-details-outline',
  centered: 'format-align-center',
  bold: 'format-bold',
};

function ColorSwatch({ color, isSelected, onPress }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t(`colors.${color}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, isSelected && styles.selectedTarget]}
    >
      <View style={[styles.swatch, { backgroundColor: CARD_GRADIENTS[color][1] }]}>
        {isSelected && <Icon name="check" size={20} color="onHero" />}
      </View>
    </Touchable>
  );
}

export function CardStyleFields({ control }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: layoutField } = useController({ control, name: 'layout' });
  const layoutOptions = CARD_LAYOUTS.map((value) => ({
    value,
    label: t(`layouts.${value}`),
    icon: LAYOUT_ICONS[value],
  }));

  return (
    <>
      <View role="radiogroup" aria-label={t('editor.color')} style={styles.swatches}>
        {CARD_COLORS.map((color) => (
          <ColorSwatch
            key={color}
            color={color}
            isSelected={color === colorField.value}
            onPress={() => colorField.onChange(color)}
          />
        ))}
      </View>
      <SegmentedControl
        options={layoutOptions}
        value={layoutField.value}
        onChange={layoutField.onChange}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTarget: { borderColor: colors.primary },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
}));
