import sumBy from 'lodash/sumBy.js';

import { COLORS } from '../reportTheme.js';

const CELL_PADDING = 5;
const MAX_LINES = 12;
/** Enough to keep the table of top companies on one page. */
const MIN_ROWS_AFTER_HEADING = 6;

function createStyles(size) {
  const main = { size, maxLines: MAX_LINES };
  return {
    main,
    firstColumn: { ...main, isBold: true },
    secondary: { ...main, size: size - 0.5, color: COLORS.textSecondary },
    header: { ...main, size: size - 0.5, isBold: true, color: COLORS.primary },
    remark: { ...main, size: size - 0.5, color: COLORS.primaryLight },
  };
}

function layOutRow({ painter, width }, columns, { cells, remark }, getStyle, remarkStyle) {
  const cellBlocks = cells.map((texts, columnIndex) => {
    const textWidth = width * columns[columnIndex].widthFraction - 1.5 * CELL_PADDING;
    return texts.map((text, lineIndex) =>
      painter.layOutText(text, getStyle(columnIndex, lineIndex), textWidth),
    );
  });
  const cellHeight = Math.max(...cellBlocks.map((blocks) => sumBy(blocks, 'height')));
  const remarkBlock = painter.layOutText(remark, remarkStyle, width - 2 * CELL_PADDING);
  return {
    cellBlocks,
    cellHeight,
    remarkBlock,
    height: cellHeight + remarkBlock.height + 2 * CELL_PADDING,
  };
}

function addRow(flow, columns, { cellBlocks, cellHeight, remarkBlock, height }, backgroundColor) {
  const { painter } = flow;
  const box = flow.allocateBox(height);
  if (backgroundColor) painter.fillBox(box, backgroundColor, 4);
  else painter.fillBox({ ...box, y: box.y + height, height: 0.5 }, COLORS.divider);

  const top = box.y + CELL_PADDING;
  let x = box.x + CELL_PADDING;
  cellBlocks.forEach((blocks, columnIndex) => {
    let y = top;
    for (const block of blocks) y = painter.drawTextBlock(block, x, y);
    x += box.width * columns[columnIndex].widthFraction;
  });
  painter.drawTextBlock(remarkBlock, box.x + CELL_PADDING, top + cellHeight);
}

/** A row is never split between pages, and the header repeats on each page. */
export function addTable(flow, { title, columns, rows }) {
  const styles = createStyles(columns.length > 4 ? 7.5 : 8.5);
  function getCellStyle(columnIndex, lineIndex) {
    if (lineIndex > 0) return styles.secondary;
    return columnIndex === 0 ? styles.firstColumn : styles.main;
  }
  const headerRow = { cells: columns.map(({ label }) => [label]), remark: '' };
  const header = layOutRow(flow, columns, headerRow, () => styles.header, styles.remark);
  const bodyRows = rows.map((row) => layOutRow(flow, columns, row, getCellStyle, styles.remark));

  flow.addHeading(title, sumBy([header, ...bodyRows.slice(0, MIN_ROWS_AFTER_HEADING)], 'height'));
  bodyRows.forEach((row, index) => {
    if (index === 0 || flow.ensureSpace(row.height)) addRow(flow, columns, header, COLORS.fill);
    addRow(flow, columns, row);
  });
}
