import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { createStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

export const FORMAT_ICONS = {
  pdf: 'file-chart-outline',
  docx: 'file-document-edit-outline',
  pptx: 'presentation',
  print: 'printer-outline',
};

export function FormatPicker({ value, onChange }) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const flexBasis = useIsTextLarge() ? '100%' : '40%';

  return (
    <View role="radiogroup" aria-label={t('format')} style={styles.grid}>
      {Object.entries(FORMAT_ICONS).map(([format, icon]) => {
        const isSelected = format === value;
        return (
          <Card
            key={format}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(format)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
          >
            <View style={styles.icons}>
              <Icon name={icon} color={isSelected ? 'accent' : 'primary'} />
              {isSelected && <Icon name="check-circle" size={20} color="accent" />}
            </View>
            <Text variant="row">{t(`formats.${format}.name`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`formats.${format}.hint`)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, padding: SPACING.md, borderWidth: 1.5 },
  selected: { borderColor: colors.accent },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
}));
