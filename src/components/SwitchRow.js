import { Switch } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          thumbColor={colors.onHero}
          activeThumbColor={colors.onHero}
        />
      }
    />
  );
}
