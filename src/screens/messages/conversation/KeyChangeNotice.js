import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';

export function KeyChangeNotice({ onCompareCodes }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Touchable onPress={onCompareCodes} style={styles.notice}>
      <Icon name="shield-key-outline" size={22} color="warning" />
      <View style={styles.texts}>
        <Text variant="caption">{t('thread.keyChange')}</Text>
        <Text variant="label" weight={700} color="warning">
          {t('thread.compareCodes')}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color="warning" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningTint,
  },
  texts: { flex: 1, gap: 2 },
}));
