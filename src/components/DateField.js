import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { useFormatters } from '../hooks/useFormatters';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** The system's picker. `value` is a Date or null; `mode` is 'date' or 'time', and the other part is kept. */
export function DateField({
  label,
  value,
  onChange,
  mode = 'date',
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatDate, locale } = useFormatters();
  const currentTime = useCurrentTime();
  const [pendingValue, setPendingValue] = useState(null);
  const pickerProps = { mode, minimumDate, maximumDate };

  function openPicker() {
    const initialValue = value ?? minimumDate ?? currentTime;
    if (Platform.OS === 'ios') setPendingValue(initialValue);
    else
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialValue,
        onValueChange: (event, date) => onChange(date),
      });
  }

  function handleDone() {
    setPendingValue(null);
    onChange(pendingValue);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={value && formatDate(value, mode)}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        onPress={openPicker}
        {...fieldProps}
      />
      <Sheet isVisible={Boolean(pendingValue)} title={label} onClose={() => setPendingValue(null)}>
        <DateTimePicker
          {...pickerProps}
          value={pendingValue}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(event, date) => setPendingValue(date)}
          style={styles.picker}
        />
        <Button label={t('actions.done')} onPress={handleDone} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
