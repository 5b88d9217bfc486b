import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { useTheme } from '../../theme/ThemeProvider';
import { ProviderIcon } from './ProviderIcon';

/** A service and the one action that pressing it performs. `actionColor` is a theme colour's name. */
export function ProviderRow({
  provider,
  status,
  subtitle,
  actionLabel,
  actionColor = 'accent',
  isLoading,
  ...rowProps
}) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const action = (
    <Text variant="label" weight={700} color={actionColor}>
      {actionLabel}
    </Text>
  );
  const stackedSubtitle = (
    <>
      {subtitle && `${subtitle}\n`}
      {action}
    </>
  );
  return (
    <ListRow
      aria-busy={isLoading}
      leading={<ProviderIcon provider={provider} status={status} />}
      subtitle={isTextLarge ? stackedSubtitle : subtitle}
      trailing={
        isLoading ? <ActivityIndicator aria-hidden color={colors.accent} /> : !isTextLarge && action
      }
      {...rowProps}
    />
  );
}
