/** Slide geometry in points, with `x` measured from the start edge. */
import { OFFICE_COLORS as COLORS } from '../reportTheme.js';
import { getParagraphDirection } from '../text/bidirectionalText.js';

export const POINTS_PER_INCH = 72;
const SLIDE = { width: 960, height: 540 };
export const CONTENT_BOX = { x: 44, y: 88, width: 872, height: 410 };

/** PptxGenJS position options for `box`, mirrored in a right-to-left report. */
export function getPosition({ x, y, width, height }, direction) {
  const left = direction === 'rtl' ? SLIDE.width - x - width : x;
  return {
    x: left / POINTS_PER_INCH,
    y: y / POINTS_PER_INCH,
    w: width / POINTS_PER_INCH,
    h: height / POINTS_PER_INCH,
  };
}

/** PptxGenJS options for one paragraph, aligned to the start edge of the report. */
export function getTextOptions(
  text,
  { size, isBold = false, color = COLORS.text },
  { direction, locale },
) {
  return {
    fontSize: size,
    bold: isBold,
    color,
    lang: locale,
    align: direction === 'rtl' ? 'right' : 'left',
    rtlMode: getParagraphDirection(text, direction) === 'rtl',
  };
}

/** Turns `[text, style]` pairs into PptxGenJS paragraphs. Empty text is omitted. */
export function createParagraphs(entries, model) {
  return entries
    .filter(([text]) => text)
    .map(([text, style]) => ({
      text,
      options: { ...getTextOptions(text, style, model), breakLine: true },
    }));
}
