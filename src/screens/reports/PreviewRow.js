import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { createStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** A first-strong isolate: each value keeps its own direction, and a phone number is not mirrored. */
const isolateText = (text) => `\u2068${text}\u2069`;

/** A table row laid out for a phone: its first cell as the title, the others below with their labels. */
export function PreviewRow({ columns, row: { cells, remark } }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const [[title, subtitle], ...otherCells] = cells;
  const hasLabels = otherCells.length > 1;

  return (
    <View accessible style={styles.row}>
      <Text variant="row">{title}</Text>
      {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      {otherCells.map(
        (texts, index) =>
          texts.length > 0 && (
            <View key={index} style={!isTextLarge && styles.cell}>
              {hasLabels && (
                <Text variant="caption" color="textSecondary" style={!isTextLarge && styles.label}>
                  {columns[index + 1].label}
                </Text>
              )}
              <Text variant="caption" style={styles.value}>
                {texts.map(isolateText).join('\n')}
              </Text>
            </View>
          ),
      )}
      {Boolean(remark) && (
        <Text variant="caption" color="primary">
          {remark}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 2, paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.divider },
  cell: { flexDirection: 'row', columnGap: SPACING.sm },
  label: { width: '34%' },
  value: { flexShrink: 1 },
}));
