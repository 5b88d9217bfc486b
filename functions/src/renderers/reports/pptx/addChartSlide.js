import { OFFICE_COLORS as COLORS } from '../reportTheme.js';
import { CONTENT_BOX, getPosition } from './slideLayout.js';

const BAR_HEIGHT = 90;

/** One slide with an editable chart. */
export function addChartSlide(addSlide, { kind, title, items, isPercent }, { direction }) {
  const isColumn = kind === 'column';
  const isRightToLeft = direction === 'rtl';
  const height = Math.min(CONTENT_BOX.height, items.length * BAR_HEIGHT);
  const series = {
    name: title,
    labels: items.map(({ label }) => label),
    values: items.map(({ value }) => value),
  };

  addSlide(title).addChart('bar', [series], {
    ...getPosition(
      { ...CONTENT_BOX, y: CONTENT_BOX.y + (CONTENT_BOX.height - height) / 3, height },
      direction,
    ),
    altText: items.map(({ label, valueText }) => `${label}: ${valueText}`).join(', '),
    barDir: isColumn ? 'col' : 'bar',
    barGapWidthPct: 60,
    chartColors: [COLORS.primary],
    catAxisOrientation: !isColumn || isRightToLeft ? 'maxMin' : 'minMax',
    catAxisLabelFrequency: 1,
    catAxisLabelFontSize: 14,
    catAxisLabelColor: COLORS.text,
    catAxisLineShow: false,
    valAxisOrientation: !isColumn && isRightToLeft ? 'maxMin' : 'minMax',
    valAxisHidden: true,
    valAxisMinVal: 0,
    valGridLine: { style: 'none' },
    showValue: true,
    dataLabelPosition: 'outEnd',
    dataLabelFontSize: 14,
    dataLabelFontBold: true,
    dataLabelFormatCode: isPercent ? '0%' : '0',
  });
}
