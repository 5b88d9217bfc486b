import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { DIRECTION_STYLES } from '../../../components/directionStyles';
import { Text } from '../../../components/Text';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { useOpenContacts } from '../../contacts/useOpenContacts';

const PLOT_HEIGHT = 84;
/** The padding that Chart Kit leaves around a plot with empty axis labels. */
const PLOT_INSETS = { top: 18, right: 14, bottom: 34, left: 10 };
const CHART_HEIGHT = PLOT_INSETS.top + PLOT_HEIGHT + PLOT_INSETS.bottom;

const formatEmptyLabel = () => '';

/**
 * Chart Kit draws the bars. Labels and touch targets lie over them as native views, which shape
 * every script and are reachable by a screen reader. The last bar is highlighted.
 */
export function ColumnChart({ bars }) {
  const { t } = useTranslation('network');
  const { colors } = useTheme();
  const openContacts = useOpenContacts();
  const [{ width }, handleLayout] = useLayoutSize({ width: 320 });
  const visualBars = useIsRightToLeft() ? [...bars].reverse() : bars;

  function renderBar({ bar, radius }) {
    const fill = bar.raw === bars.at(-1) ? colors.accent : colors.primaryTint;
    return (
      <Rect x={bar.x} y={bar.y} width={bar.width} height={bar.height} rx={radius} fill={fill} />
    );
  }

  return (
    <View dir="ltr" onLayout={handleLayout} style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BarChart
          data={visualBars}
          xKey="key"
          yKey="fraction"
          yDomain={[0, 1]}
          width={width}
          height={CHART_HEIGHT}
          theme={{ background: 'transparent', plotBackground: 'transparent' }}
          barRadius={8}
          barWidthRatio={0.6}
          showHorizontalGridLines={false}
          formatXLabel={formatEmptyLabel}
          formatYLabel={formatEmptyLabel}
          renderBar={renderBar}
        />
      </View>
      {visualBars.map(({ key, label, shortLabel, valueText, fraction, contacts }) => (
        <View key={key} style={styles.column}>
          <Text
            aria-hidden
            variant="small"
            align="center"
            style={{ marginBottom: fraction * PLOT_HEIGHT + 2 }}
          >
            {valueText}
          </Text>
          <Text
            aria-hidden
            variant="small"
            weight={500}
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.label}
          >
            {shortLabel}
          </Text>
          <Pressable
            role="button"
            aria-label={t('insights.barDescription', { label, count: contacts.length })}
            disabled={contacts.length === 0}
            onPress={() => openContacts(label, contacts)}
            style={({ pressed }) => [
              StyleSheet.absoluteFill,
              pressed && { backgroundColor: colors.surface, opacity: 0.4 },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    ...DIRECTION_STYLES.ltr,
    flexDirection: 'row',
    height: CHART_HEIGHT,
    marginHorizontal: -SPACING.lg,
    marginBottom: -SPACING.md,
    paddingLeft: PLOT_INSETS.left,
    paddingRight: PLOT_INSETS.right,
  },
  column: { flex: 1, justifyContent: 'flex-end' },
  label: { height: PLOT_INSETS.bottom, paddingTop: SPACING.xs },
});
