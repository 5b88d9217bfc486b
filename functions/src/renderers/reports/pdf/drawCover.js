import { getCoverArtwork } from '../getCoverArtwork.js';
import { COLORS, PRODUCT_NAME } from '../reportTheme.js';

const ARTWORK_RADIUS = 150;
const SCREEN_PALETTE = {
  text: COLORS.white,
  secondary: COLORS.primaryTint,
  accent: COLORS.accentLight,
  ring: COLORS.primaryLight,
};
const PRINT_PALETTE = {
  text: COLORS.primary,
  secondary: COLORS.textSecondary,
  accent: COLORS.accent,
  ring: COLORS.primaryTint,
};

/** The print cover is white and stays inside the margins, which office printers cannot ink. */
export function drawCover(painter, cover, { page, contentBox, isPrint }) {
  const palette = isPrint ? PRINT_PALETTE : SCREEN_PALETTE;
  const { x, y: top, width, height } = contentBox;
  const drawText = (text, style, y) => painter.drawText(text, style, { x, y, width });

  if (!isPrint) painter.fillBox({ x: 0, y: 0, ...page }, COLORS.primary);
  const { rings, dots } = getCoverArtwork({
    x: x + width - ARTWORK_RADIUS,
    y: top + ARTWORK_RADIUS + 30,
    radius: ARTWORK_RADIUS,
  });
  rings.forEach((ring) => painter.strokeCircle(ring, palette.ring));
  dots.forEach((dot) =>
    painter.fillCircle(dot, dot.isAccent ? palette.accent : COLORS.primaryTint),
  );
  drawText(PRODUCT_NAME, { size: 16, isBold: true, color: palette.text }, top);

  const titleTop = drawText(
    cover.kind,
    { size: 14, isBold: true, color: palette.accent },
    top + height * 0.56,
  );
  const titleBottom = drawText(
    cover.title,
    { size: 34, isBold: true, color: palette.text, maxLines: 3 },
    titleTop + 2,
  );
  drawText(cover.subtitle, { size: 13, color: palette.secondary, maxLines: 2 }, titleBottom + 2);

  const authorTop = top + height - 52;
  const detailStyle = { size: 10, color: palette.secondary, maxLines: 1 };
  painter.fillBox({ x, y: authorTop - 16, width, height: 1 }, palette.ring);
  drawText(cover.date, { ...detailStyle, align: 'end' }, authorTop);
  const nameTop = drawText(cover.authorLabel, detailStyle, authorTop);
  const roleTop = drawText(
    cover.authorName,
    { size: 15, isBold: true, color: palette.text, maxLines: 1 },
    nameTop,
  );
  drawText(cover.authorRole, detailStyle, roleTop);
}
