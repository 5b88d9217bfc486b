import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';

import { OFFICE_COLORS as COLORS } from '../reportTheme.js';
import { createTextWrapper } from '../text/createTextWrapper.js';
import { CONTENT_BOX, createParagraphs, getPosition, POINTS_PER_INCH } from './slideLayout.js';

const LINE_HEIGHT_EM = 1.3;
const CELL_MARGIN = { vertical: 4, horizontal: 7 };

/** Returns builders of `{ cells, height }` rows. Heights are estimated, since a slide cannot overflow. */
function createRowBuilders(columns, model) {
  const wrapText = createTextWrapper(model.locale);
  const size = columns.length > 4 ? 10 : 14;
  const columnWidths = columns.map(({ widthFraction }) => widthFraction * CONTENT_BOX.width);

  function createRow(cellEntries, widths, cellOptions) {
    const textHeights = cellEntries.map((entries, index) =>
      sumBy(entries, ([text, style]) => {
        const lineCount = wrapText(text, style, widths[index] - 2 * CELL_MARGIN.horizontal).length;
        return lineCount * style.size * LINE_HEIGHT_EM;
      }),
    );
    const cells = cellEntries.map((entries) => ({
      text: entries.length > 0 ? createParagraphs(entries, model) : '',
      options: { fontSize: size, valign: 'middle', ...cellOptions },
    }));
    if (model.direction === 'rtl') cells.reverse();
    return { cells, height: Math.max(...textHeights) + 2 * CELL_MARGIN.vertical };
  }

  /** A remark is a row of its own, with the stripe of the row that it belongs to. */
  function createBodyRows({ cells, remark }, rowIndex) {
    const cellEntries = cells.map((texts, columnIndex) =>
      texts.map((text, lineIndex) => [
        text,
        lineIndex === 0
          ? { size, isBold: columnIndex === 0 }
          : { size: size - 1, color: COLORS.textSecondary },
      ]),
    );
    const stripe = rowIndex % 2 === 1 ? { fill: { color: COLORS.fill } } : {};
    if (!remark) return [createRow(cellEntries, columnWidths, stripe)];
    const remarkEntry = [remark, { size: size - 1, color: COLORS.primaryLight }];
    return [
      createRow(cellEntries, columnWidths, stripe),
      createRow([[remarkEntry]], [CONTENT_BOX.width], { ...stripe, colspan: cells.length }),
    ];
  }

  function createHeaderRow() {
    const cellEntries = columns.map(({ label }) => [
      [label, { size, isBold: true, color: COLORS.white }],
    ]);
    return createRow(cellEntries, columnWidths, { fill: { color: COLORS.primary } });
  }

  return { columnWidths, createHeaderRow, createBodyRows };
}

/** Adds a table on as many slides as it needs, each with the header row. */
export function addTableSlides(addSlide, { title, columns, rows }, model) {
  const { columnWidths, createHeaderRow, createBodyRows } = createRowBuilders(columns, model);
  const pages = [];
  for (const [rowIndex, row] of rows.entries()) {
    const bodyRows = createBodyRows(row, rowIndex);
    if (
      pages.length === 0 ||
      sumBy([...pages.at(-1), ...bodyRows], 'height') > CONTENT_BOX.height
    ) {
      pages.push([createHeaderRow()]);
    }
    pages.at(-1).push(...bodyRows);
  }

  const visualWidths = model.direction === 'rtl' ? columnWidths.toReversed() : columnWidths;
  for (const pageRows of pages) {
    const heights = pageRows.map(({ height }) => height);
    addSlide(title).addTable(
      pageRows.map(({ cells }) => cells),
      {
        ...getPosition({ ...CONTENT_BOX, height: sum(heights) }, model.direction),
        colW: visualWidths.map((width) => width / POINTS_PER_INCH),
        rowH: heights.map((height) => height / POINTS_PER_INCH),
      },
    );
  }
}
