import { AlignmentType, Paragraph, TextRun } from 'docx';

import { getParagraphDirection, splitByDirection } from '../text/bidirectionalText.js';

/** Word takes the direction of spaces and punctuation from the run, so each run has one direction. */
export function createTextRuns(text, direction) {
  return splitByDirection(text, direction).map(
    (run) => new TextRun({ text: run.text, rightToLeft: run.isRightToLeft || undefined }),
  );
}

/** A paragraph in the named `style`, aligned to the start edge of the report. */
export function createParagraph(text, style, reportDirection, { keepNext } = {}) {
  const direction = getParagraphDirection(text, reportDirection);
  return new Paragraph({
    style,
    keepNext,
    bidirectional:
      reportDirection === 'rtl' || direction === 'rtl' ? direction === 'rtl' : undefined,
    alignment: direction === reportDirection ? undefined : AlignmentType.END,
    children: createTextRuns(text, direction),
  });
}
