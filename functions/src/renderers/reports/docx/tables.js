import {
  BorderStyle,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  WidthType,
} from 'docx';

import { OFFICE_COLORS as COLORS } from '../reportTheme.js';
import { createParagraph } from './createParagraph.js';

const CELL_MARGINS = { top: 70, bottom: 70, left: 90, right: 90 };
const DIVIDER = { style: BorderStyle.SINGLE, size: 4, color: COLORS.divider };
const NO_BORDER = { style: BorderStyle.NIL };
const SHADING = { fill: COLORS.fill };

/** `layout` is `{ direction, width }`, with the width of the text area in twips. */
function createTable(rows, widthFractions, { direction, width }, borders) {
  return new Table({
    rows,
    width: { size: width, type: WidthType.DXA },
    columnWidths: widthFractions.map((fraction) => Math.round(width * fraction)),
    layout: TableLayoutType.FIXED,
    margins: CELL_MARGINS,
    borders: { ...TableBorders.NONE, ...borders },
    visuallyRightToLeft: direction === 'rtl',
  });
}

function createCell(texts, styles, { direction }, { keepNext, ...options }) {
  const children = texts.map((text, index) =>
    createParagraph(text, styles[index], direction, { keepNext }),
  );
  return new TableCell({ children, ...options });
}

function createBodyRows({ cells, remark }, layout) {
  const cellOptions = remark ? { borders: { bottom: NO_BORDER }, keepNext: true } : {};
  const children = cells.map((texts, index) =>
    createCell(texts, [index === 0 ? 'CellTitle' : 'CellText', 'CellDetail'], layout, cellOptions),
  );
  const row = new TableRow({ children, cantSplit: true });
  if (!remark) return [row];
  const remarkOptions = {
    columnSpan: cells.length,
    borders: { top: NO_BORDER },
    margins: { top: 0 },
  };
  return [
    row,
    new TableRow({ children: [createCell([remark], ['CellRemark'], layout, remarkOptions)] }),
  ];
}

export function createDataTable({ columns, rows }, layout) {
  const header = new TableRow({
    tableHeader: true,
    children: columns.map(({ label }) =>
      createCell([label], ['CellHeader'], layout, { shading: SHADING }),
    ),
  });
  return createTable(
    [header, ...rows.flatMap((row) => createBodyRows(row, layout))],
    columns.map(({ widthFraction }) => widthFraction),
    layout,
    { insideHorizontal: DIVIDER, bottom: DIVIDER },
  );
}

export function createKeyFigureTable(keyFigures, layout) {
  const children = keyFigures.map(({ value, label }) =>
    createCell([value, label], ['FigureValue', 'FigureLabel'], layout, {
      shading: SHADING,
      margins: { left: 200, right: 200 },
    }),
  );
  return createTable(
    [new TableRow({ children })],
    keyFigures.map(() => 1 / keyFigures.length),
    layout,
    {
      insideVertical: { style: BorderStyle.SINGLE, size: 48, color: COLORS.white },
    },
  );
}
