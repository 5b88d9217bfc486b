import sumBy from 'lodash/sumBy.js';

import { getFontFinder } from '../../fonts/getFontFinder.js';
import { replaceMissingLetters } from '../../fonts/missingLetters.js';
import { COLORS } from '../reportTheme.js';
import { getParagraphDirection } from '../text/bidirectionalText.js';
import { createTextWrapper, INDIC_CHARACTER } from '../text/createTextWrapper.js';
import { splitIntoGlyphRuns } from './splitIntoGlyphRuns.js';

const LINE_HEIGHT_EM = 1.4;
const BASELINE_EM = 1.05;
const ALIGNMENT_FRACTIONS = { start: 0, center: 0.5, end: 1 };

function truncateLines(lines, maxLines = Infinity) {
  if (lines.length <= maxLines) return lines;
  return [...lines.slice(0, maxLines - 1), `${lines[maxLines - 1]}…`];
}

/**
 * Attaches the original text to glyphs that shaping has reordered, for search and copy. Readers
 * locate that text in the coordinate system of the span, so the span undoes PDFKit's vertical flip.
 */
function drawWithActualText(document, text, drawGlyphs) {
  const flipVertically = () => document.save().transform(1, 0, 0, -1, 0, document.page.height);
  flipVertically().markContent('Span', { actual: text });
  flipVertically();
  drawGlyphs();
  document.restore().endMarkedContent().restore();
}

/**
 * Draws on a PDFKit document. `x` is measured from the start edge of the page, so the same layout
 * code is mirrored for right-to-left reports. A text style is
 * `{ size, isBold?, color?, align?, maxLines? }`.
 */
export function createPainter(document, { direction, locale, pageWidth }) {
  const wrapText = createTextWrapper(locale);
  const getLeft = (x, width) => (direction === 'rtl' ? pageWidth - x - width : x);

  function drawLine(line, { text, style, width }, x, baseline) {
    const findFont = getFontFinder({ locale, isBold: style.isBold });
    const runs = splitIntoGlyphRuns(line, getParagraphDirection(text, direction), findFont).map(
      (run) => ({
        ...run,
        width: document.font(run.face).widthOfString(run.text),
      }),
    );
    const lineWidth = sumBy(runs, 'width');
    let left = getLeft(
      x + (width - lineWidth) * ALIGNMENT_FRACTIONS[style.align ?? 'start'],
      lineWidth,
    );
    for (const run of runs) {
      document
        .font(run.face)
        .text(run.text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
      left += run.width;
    }
  }

  function layOutText(originalText, style, width) {
    const text = replaceMissingLetters(originalText);
    const lines = text ? truncateLines(wrapText(text, style, width), style.maxLines) : [];
    return { text, style, width, lines, height: lines.length * style.size * LINE_HEIGHT_EM };
  }

  /** Returns the `y` below the block. */
  function drawTextBlock(block, x, y) {
    const { size, color = COLORS.text } = block.style;
    document.fontSize(size).fillColor(color);
    block.lines.forEach((line, index) => {
      const drawGlyphs = () =>
        drawLine(line, block, x, y + size * (BASELINE_EM + index * LINE_HEIGHT_EM));
      if (INDIC_CHARACTER.test(line)) drawWithActualText(document, line, drawGlyphs);
      else drawGlyphs();
    });
    return y + block.height;
  }

  return {
    layOutText,
    drawTextBlock,
    drawText: (text, style, { x, y, width }) => drawTextBlock(layOutText(text, style, width), x, y),
    fillBox({ x, y, width, height }, color, cornerRadius = 0) {
      const radius = Math.min(cornerRadius, width / 2, height / 2);
      if (width > 0 && height > 0)
        document.roundedRect(getLeft(x, width), y, width, height, radius).fill(color);
    },
    fillCircle({ x, y, radius }, color) {
      document.circle(getLeft(x, 0), y, radius).fill(color);
    },
    strokeCircle({ x, y, radius }, color) {
      document.circle(getLeft(x, 0), y, radius).lineWidth(1).stroke(color);
    },
    drawImage(imageUrl, { x, y, width }) {
      document.image(imageUrl, getLeft(x, width), y, { width });
    },
  };
}
