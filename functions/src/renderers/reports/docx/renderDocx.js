import { PAPER_SIZES } from '@metwell/core/reports/reportOptions';
import {
  AlignmentType,
  Document,
  Footer,
  ImageRun,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from 'docx';
import { ChartRun } from 'docx/charts';

import { OFFICE_COLORS as COLORS, OFFICE_FONT, PRODUCT_NAME } from '../reportTheme.js';
import { createParagraph, createTextRuns } from './createParagraph.js';
import { createStyles, TWIPS_PER_POINT } from './createStyles.js';
import { renderCoverImage } from './renderCoverImage.js';
import { createDataTable, createKeyFigureTable } from './tables.js';

const PAGE_MARGIN = 48 * TWIPS_PER_POINT;
const TWIPS_PER_PIXEL = 15;
const CHART_LINE = { height: 16, characterCount: 14 };

/** In pixels. A chart hides every other label unless each bar is as high as its wrapped label. */
function getBarChartHeight(items) {
  const maxLength = Math.max(...items.map(({ label }) => label.length));
  const lineCount = Math.ceil(maxLength / CHART_LINE.characterCount);
  return CHART_LINE.height * (2 + items.length * (lineCount + 0.5));
}

function createChart({ kind, title, items, isPercent }, { direction, width }) {
  const isColumn = kind === 'column';
  const isRightToLeft = direction === 'rtl';
  const chart = new ChartRun({
    type: kind,
    categories: items.map(({ label }) => label),
    series: [{ name: title, values: items.map(({ value }) => value), color: COLORS.primary }],
    categoryAxis: { labelRotation: 0, reverseOrder: !isColumn || isRightToLeft },
    valueAxis: {
      visible: false,
      gridlines: false,
      minimum: 0,
      reverseOrder: !isColumn && isRightToLeft,
    },
    dataLabels: { value: true, numberFormat: isPercent ? '0%' : '0' },
    legend: false,
    gapWidth: 60,
    font: { name: OFFICE_FONT, color: COLORS.text },
    chartArea: { border: 'none' },
    transformation: {
      width: Math.floor(width / TWIPS_PER_PIXEL),
      height: isColumn ? 180 : getBarChartHeight(items),
    },
  });
  return [createParagraph(title, 'Heading2', direction), new Paragraph({ children: [chart] })];
}

function createOrbit({ title, caption, imageUrl, aspectRatio }, { direction, width }) {
  const imageWidth = Math.floor(width / TWIPS_PER_PIXEL);
  const image = new ImageRun({
    type: 'jpg',
    data: imageUrl,
    transformation: { width: imageWidth, height: Math.round(imageWidth / aspectRatio) },
    altText: { name: title, description: caption },
  });
  return [
    createParagraph(title, 'Heading1', direction),
    new Paragraph({ children: [image], keepNext: true }),
    createParagraph(caption, 'CellDetail', direction),
  ];
}

function createCover({ cover, direction }) {
  const artwork = new ImageRun({
    type: 'png',
    data: renderCoverImage(),
    transformation: { width: 340, height: 340 },
  });
  const details = [
    [cover.kind, 'CoverKind'],
    [cover.title, 'Title'],
    [cover.subtitle, 'CoverDetail'],
    [cover.authorLabel, 'CoverAuthorLabel'],
    [cover.authorName, 'Brand'],
    [cover.authorRole, 'CoverDetail'],
    [cover.date, 'CoverDetail'],
  ].map(([text, style]) => createParagraph(text, style, direction));
  return [
    createParagraph(PRODUCT_NAME, 'Brand', direction),
    new Paragraph({
      children: [artwork],
      bidirectional: direction === 'rtl',
      alignment: AlignmentType.END,
    }),
    ...details,
  ];
}

function createBody({ summary, keyFigures, charts, orbit, tables, direction }, width) {
  const layout = { direction, width };
  return [
    createParagraph(summary.title, 'Heading1', direction),
    createParagraph(summary.sentences.join(' '), 'Summary', direction),
    createKeyFigureTable(keyFigures, layout),
    ...charts.flatMap((chart) => createChart(chart, layout)),
    ...createOrbit(orbit, layout),
    ...tables.flatMap((table) => [
      createParagraph(table.title, 'Heading1', direction),
      createDataTable(table, layout),
    ]),
  ];
}

function createFooter({ cover, direction }) {
  const children = [
    ...createTextRuns(`${cover.title} · ${cover.date} · `, direction),
    new TextRun({ children: [PageNumber.CURRENT] }),
  ];
  return new Footer({
    children: [
      new Paragraph({ style: 'CellDetail', bidirectional: direction === 'rtl', children }),
    ],
  });
}

export function renderDocx(model, { paperSize }) {
  const { width, height } = PAPER_SIZES[paperSize];
  const size = {
    width: Math.round(width * TWIPS_PER_POINT),
    height: Math.round(height * TWIPS_PER_POINT),
  };
  const margin = {
    top: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    footer: PAGE_MARGIN / 2,
  };
  const properties = { page: { size, margin } };

  return Packer.toBuffer(
    new Document({
      title: model.cover.title,
      creator: model.cover.authorName,
      styles: createStyles(model.locale),
      sections: [
        { properties, children: createCover(model) },
        {
          properties,
          footers: { default: createFooter(model) },
          children: createBody(model, size.width - 2 * PAGE_MARGIN),
        },
      ],
    }),
  );
}
