import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_PADDING, FieldFrame, FieldLabel } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a field, and opens a picker when pressed. */
export function PickerField({
  label,
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}) {
  const { t } = useTranslation();
  const text = valueLabel || placeholder || t('states.choose');
  return (
    <FieldFrame {...frameProps}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.texts}>
          <FieldLabel>{label}</FieldLabel>
          <Text variant={valueLabel ? 'row' : 'body'} color={valueLabel ? 'text' : 'textSecondary'}>
            {text}
          </Text>
        </View>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...FIELD_PADDING, flex: 1, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
