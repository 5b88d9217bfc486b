import { COLORS } from '../reportTheme.js';

const HEADING_STYLE = { size: 16, isBold: true, color: COLORS.primary };
const HEADING_HEIGHT = 32;

/** Hands out the content area of the pages from top to bottom, adding pages as they fill. */
export function createPageFlow(document, painter, contentBox) {
  const bottom = contentBox.y + contentBox.height;
  let y = Infinity;

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  function ensureSpace(height) {
    if (y + height <= bottom) return false;
    document.addPage();
    y = contentBox.y;
    return true;
  }

  function allocateBox(height, marginBottom = 0) {
    ensureSpace(height);
    const box = { ...contentBox, y, height };
    y += height + marginBottom;
    return box;
  }

  return {
    painter,
    width: contentBox.width,
    ensureSpace,
    allocateBox,
    addMargin(height) {
      y += height;
    },
    /** Adds a heading and its bookmark, on the same page as the next `contentHeight` points. */
    addHeading(title, contentHeight) {
      ensureSpace(HEADING_HEIGHT + contentHeight);
      document.outline.addItem(title);
      painter.drawText(title, HEADING_STYLE, allocateBox(HEADING_HEIGHT));
    },
    addParagraph(text, style, marginBottom) {
      const block = painter.layOutText(text, style, contentBox.width);
      const box = allocateBox(block.height, marginBottom);
      painter.drawTextBlock(block, box.x, box.y);
    },
  };
}
