import { buffer as readStream } from 'node:stream/consumers';

import { PAPER_SIZES } from '@metwell/core/reports/reportOptions';
import PDFDocument from 'pdfkit';

import { COLORS, PRODUCT_NAME } from '../reportTheme.js';
import { splitBox } from '../splitBox.js';
import { addCharts } from './addCharts.js';
import { addTable } from './addTable.js';
import { createPageFlow } from './createPageFlow.js';
import { createPainter } from './createPainter.js';
import { drawCover } from './drawCover.js';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const SCREEN_MARGIN = 14 * POINTS_PER_MILLIMETER;
const PRINT_MARGIN = 20 * POINTS_PER_MILLIMETER;
const FOOTER_HEIGHT = 22;
const FOOTER_STYLE = { size: 7.5, color: COLORS.textSecondary, maxLines: 1 };
const SECTION_GAP = 24;

function addKeyFigures(flow, keyFigures) {
  const { painter } = flow;
  splitBox(flow.allocateBox(60, 20), keyFigures.length, 8).forEach((box, index) => {
    const { value, label } = keyFigures[index];
    const [background, valueColor, labelColor] =
      index === 0
        ? [COLORS.primary, COLORS.white, COLORS.white]
        : [COLORS.fill, COLORS.primary, COLORS.textSecondary];
    const textBox = { x: box.x + 12, y: box.y + 8, width: box.width - 20 };
    painter.fillBox(box, background, 10);
    const y = painter.drawText(value, { size: 21, isBold: true, color: valueColor }, textBox);
    painter.drawText(label, { size: 8.5, color: labelColor, maxLines: 1 }, { ...textBox, y });
  });
}

function addOrbit(flow, { title, caption, imageUrl, aspectRatio }) {
  const imageHeight = flow.width / aspectRatio;
  flow.addHeading(title, imageHeight + SECTION_GAP);
  flow.painter.drawImage(imageUrl, flow.allocateBox(imageHeight));
  flow.addParagraph(caption, { size: 8, color: COLORS.textSecondary }, 0);
}

function addContent(flow, { summary, keyFigures, charts, orbit, tables }) {
  flow.addHeading(summary.title, 0);
  flow.addParagraph(summary.sentences.join(' '), { size: 10.5 }, 16);
  addKeyFigures(flow, keyFigures);
  addCharts(flow, charts);
  addOrbit(flow, orbit);
  for (const table of tables) {
    flow.addMargin(SECTION_GAP);
    addTable(flow, table);
  }
}

/** Draws the footer as each page is added, so that no finished page has to stay in memory. */
function addFooters(document, painter, { cover, locale }, contentBox) {
  const box = { ...contentBox, y: contentBox.y + contentBox.height + FOOTER_HEIGHT / 2 };
  const titleBox = { ...box, width: box.width * 0.8 };
  let pageNumber = 1;
  document.on('pageAdded', () => {
    pageNumber += 1;
    painter.drawText(`${cover.title} · ${cover.date}`, FOOTER_STYLE, titleBox);
    painter.drawText(pageNumber.toLocaleString(locale), { ...FOOTER_STYLE, align: 'end' }, box);
  });
}

/** The `format` 'print' has wider margins and a cover without a full-bleed background. */
export function renderPdf(model, { format, paperSize }) {
  const isPrint = format === 'print';
  const page = PAPER_SIZES[paperSize];
  const margin = isPrint ? PRINT_MARGIN : SCREEN_MARGIN;
  const contentBox = {
    x: margin,
    y: margin,
    width: page.width - 2 * margin,
    height: page.height - 2 * margin - FOOTER_HEIGHT,
  };
  const document = new PDFDocument({
    size: [page.width, page.height],
    margin: 0,
    font: null,
    lang: model.locale,
    displayTitle: true,
    info: { Title: model.cover.title, Author: model.cover.authorName, Creator: PRODUCT_NAME },
  });
  const painter = createPainter(document, { ...model, pageWidth: page.width });

  drawCover(painter, model.cover, { page, contentBox, isPrint });
  addFooters(document, painter, model, contentBox);
  addContent(createPageFlow(document, painter, contentBox), model);
  document.end();
  return readStream(document);
}
