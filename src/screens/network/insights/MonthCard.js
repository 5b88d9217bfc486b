import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { BarList } from './BarList';
import { ColumnChart } from './ColumnChart';
import { createCountBars } from './createCountBars';
import { InsightCard } from './InsightCard';

const RECENT_MONTH_COUNT = 6;

/** Six months as columns. All twelve, and any at a large text size, are a list, newest first. */
export function MonthCard({ byMonth }) {
  const { t } = useTranslation('network');
  const { formatDate, formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const [isYearShown, setIsYearShown] = useState(false);

  const formatMonth = (monthKey, style) => formatDate(`${monthKey}-01`, style);
  const months = isYearShown ? byMonth : byMonth.slice(-RECENT_MONTH_COUNT);
  const bars = createCountBars(months, (key) => formatMonth(key, 'monthYear'), formatNumber);
  const action = {
    label: isYearShown ? t('insights.showHalfYear') : t('insights.showYear'),
    onPress: () => setIsYearShown(!isYearShown),
  };

  return (
    <InsightCard title={t('insights.byMonth')} action={action}>
      {isYearShown || isTextLarge ? (
        <BarList bars={[...bars].reverse()} initialCount={byMonth.length} />
      ) : (
        <ColumnChart
          bars={bars.map((bar) => ({ ...bar, shortLabel: formatMonth(bar.key, 'month') }))}
        />
      )}
    </InsightCard>
  );
}
