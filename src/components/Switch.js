import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

export function Switch({ label, value, onChange, isDisabled }) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={12}
      trackColor={{ false: colors.inputBorder, true: colors.accent }}
      ios_backgroundColor={colors.inputBorder}
      thumbColor={colors.onHero}
    />
  );
}
