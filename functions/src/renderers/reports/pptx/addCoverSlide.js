import { getCoverArtwork } from '../getCoverArtwork.js';
import { OFFICE_COLORS as COLORS, PRODUCT_NAME } from '../reportTheme.js';
import { CONTENT_BOX, createParagraphs, getPosition } from './slideLayout.js';

const TEXT_WIDTH = 500;
const LONG_TITLE_LENGTH = 60;

export function addCoverSlide(presentation, model) {
  const { cover, direction } = model;
  const slide = presentation.addSlide();
  slide.background = { color: COLORS.primary };

  function addCircle({ x, y, radius }, options) {
    const box = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    slide.addShape('ellipse', { ...getPosition(box, direction), ...options });
  }
  const { rings, dots } = getCoverArtwork({ x: 740, y: 270, radius: 175 });
  rings.forEach((ring) => addCircle(ring, { line: { color: COLORS.primaryLight, width: 1 } }));
  dots.forEach((dot) =>
    addCircle(dot, { fill: { color: dot.isAccent ? COLORS.accentLight : COLORS.primaryTint } }),
  );

  function addText(y, height, entries) {
    const position = getPosition({ x: CONTENT_BOX.x, y, width: TEXT_WIDTH, height }, direction);
    slide.addText(createParagraphs(entries, model), { ...position, margin: 0, paraSpaceAfter: 4 });
  }
  const detailStyle = { size: 13, color: COLORS.primaryTint };
  const nameStyle = { size: 18, isBold: true, color: COLORS.white };
  addText(36, 30, [[PRODUCT_NAME, nameStyle]]);
  addText(100, 290, [
    [cover.kind, { size: 18, isBold: true, color: COLORS.accentLight }],
    [cover.title, { ...nameStyle, size: cover.title.length > LONG_TITLE_LENGTH ? 26 : 42 }],
    [cover.subtitle, { ...detailStyle, size: 16 }],
  ]);
  addText(410, 96, [
    [cover.authorLabel, detailStyle],
    [cover.authorName, nameStyle],
    [cover.authorRole, detailStyle],
    [cover.date, detailStyle],
  ]);
}
