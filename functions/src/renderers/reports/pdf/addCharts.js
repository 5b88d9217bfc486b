import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';

import { COLORS } from '../reportTheme.js';
import { splitBox } from '../splitBox.js';

const TITLE_STYLE = { size: 10.5, isBold: true, maxLines: 1 };
const LABEL_STYLE = { size: 8, maxLines: 1 };
const TITLE_HEIGHT = 22;
const MAX_COLUMN_HEIGHT = 64;
const LABEL_HEIGHT = 14;
const BAR_ROW_HEIGHT = 22;
const VALUE_WIDTH = 44;
const CHART_GAP = 18;

function addColumnChart(flow, { title, items, maxValue }) {
  const { painter } = flow;
  const box = flow.allocateBox(TITLE_HEIGHT + MAX_COLUMN_HEIGHT + 2 * LABEL_HEIGHT, CHART_GAP);
  const baseline = box.y + box.height - LABEL_HEIGHT;
  const labelStyle = { ...LABEL_STYLE, align: 'center' };
  painter.drawText(title, TITLE_STYLE, box);

  splitBox(box, items.length, 0).forEach(({ x, width }, index) => {
    const { label, value, valueText } = items[index];
    const height = Math.max(1, (MAX_COLUMN_HEIGHT * value) / maxValue);
    const color = index === items.length - 1 ? COLORS.accent : COLORS.primaryTint;
    painter.fillBox(
      { x: x + width * 0.2, y: baseline - height, width: width * 0.6, height },
      color,
      4,
    );
    painter.drawText(
      valueText,
      { ...labelStyle, isBold: true },
      { x, y: baseline - height - LABEL_HEIGHT, width },
    );
    painter.drawText(
      label,
      { ...labelStyle, color: COLORS.textSecondary },
      { x, y: baseline + 3, width },
    );
  });
}

function drawBarChart(painter, { title, items, maxValue }, box) {
  painter.drawText(title, TITLE_STYLE, box);
  items.forEach(({ label, value, valueText }, index) => {
    const row = { ...box, y: box.y + TITLE_HEIGHT + index * BAR_ROW_HEIGHT };
    const track = { ...row, y: row.y + 12.5, height: 4.5 };
    painter.drawText(label, LABEL_STYLE, { ...row, width: row.width - VALUE_WIDTH });
    painter.drawText(valueText, { ...LABEL_STYLE, isBold: true, align: 'end' }, row);
    painter.fillBox(track, COLORS.fill, 3);
    painter.fillBox({ ...track, width: (track.width * value) / maxValue }, COLORS.primary, 3);
  });
}

/** A column chart takes the full width; bar charts stand in pairs. */
export function addCharts(flow, charts) {
  const [columnCharts, barCharts] = partition(charts, { kind: 'column' });
  columnCharts.forEach((chart) => addColumnChart(flow, chart));
  for (const pair of chunk(barCharts, 2)) {
    const rowCount = Math.max(...pair.map(({ items }) => items.length));
    const box = flow.allocateBox(TITLE_HEIGHT + rowCount * BAR_ROW_HEIGHT, CHART_GAP);
    splitBox(box, pair.length, 28).forEach((chartBox, index) =>
      drawBarChart(flow.painter, pair[index], chartBox),
    );
  }
}
