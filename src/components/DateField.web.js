import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { View } from 'react-native';

import { useCurrentTime } from '../hooks/useCurrentTime';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTheme } from '../theme/ThemeProvider';
import { FIELD_PADDING, FieldFrame, FieldLabel } from './FieldFrame';
import { getTextStyle } from './textStyles';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateField({
  label,
  value,
  onChange,
  mode = 'date',
  minimumDate,
  maximumDate,
  ...frameProps
}) {
  const { colors, isDark } = useTheme();
  const currentTime = useCurrentTime();
  const isRightToLeft = useIsRightToLeft();
  const formatPart = (date, part = mode) => (date ? lightFormat(date, PATTERNS[part]) : '');
  const { fontFamily, fontSize } = getTextStyle('row');

  function handleChange({ target }) {
    const base = value ?? currentTime;
    const parts = {
      date: formatPart(base, 'date'),
      time: formatPart(base, 'time'),
      [mode]: target.value,
    };
    const date = new Date(`${parts.date}T${parts.time}`);
    if (isValid(date)) onChange(date);
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={{ ...FIELD_PADDING, flex: 1 }}>
        <FieldLabel>{label}</FieldLabel>
        <input
          type={mode}
          aria-label={label}
          value={formatPart(value)}
          min={formatPart(minimumDate)}
          max={formatPart(maximumDate)}
          onChange={handleChange}
          style={{
            fontFamily,
            fontSize,
            // The browser lays a date out from the left in any direction, so the input itself moves.
            alignSelf: isRightToLeft ? 'flex-start' : 'stretch',
            padding: 0,
            border: 0,
            background: 'none',
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </View>
    </FieldFrame>
  );
}
