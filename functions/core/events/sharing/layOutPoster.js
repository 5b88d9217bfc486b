/** The layout of a picture, a story or a video frame. The server draws it, and the app previews it. */
import compact from 'lodash/compact.js';

import { GLOBE_COLORS } from '../../globe/style.js';
import { getTextDirection } from '../../languages.js';
import { selectHighlights } from './selectHighlights.js';

export const POSTER_WIDTH = 360;
export const PANEL = { x: 20, width: 320, height: 56, radius: 14, color: '#232E57' };

const STORY_EVENT_COUNT = 3;
const CAPTION_HEIGHT = 38;

/** `x` is the centre of the text and `y` its baseline. */
function createText(text, options) {
  const color = options.isBold ? GLOBE_COLORS.label : GLOBE_COLORS.labelSecondary;
  return { text, x: POSTER_WIDTH / 2, maxWidth: PANEL.width - 10, color, ...options };
}

function layOutHeader({ ownerName, title }, y) {
  return [
    createText(ownerName, { y, size: 12, isBold: true, color: GLOBE_COLORS.marker }),
    createText(title, { y: y + 24, size: 19, isBold: true }),
  ];
}

function layOutStatistics({ statistics, language }, panelY) {
  const maxWidth = PANEL.width / statistics.length;
  return statistics.flatMap(({ value, label }, index) => {
    const offset = PANEL.x + (index + 0.5) * maxWidth;
    const x = getTextDirection(language) === 'rtl' ? POSTER_WIDTH - offset : offset;
    return [
      createText(value, { x, y: panelY + 28, size: 20, isBold: true, maxWidth }),
      createText(label, { x, y: panelY + 44, size: 10, maxWidth }),
    ];
  });
}

function layOutCaption({ name, location, dates, status }, y) {
  return [
    createText(name, { y, size: 13, isBold: true }),
    createText(compact([status, dates, location]).join(' · '), { y: y + 16, size: 10 }),
  ];
}

function layOutBrand(y) {
  return createText('Metwell', { y, size: 10, isBold: true, color: GLOBE_COLORS.labelSecondary });
}

/**
 * The 4:5 layout of the result of `describeGlobe`. Its panel holds the caption of `event`, or else
 * the statistics.
 */
export function layOutPicture(globe, event) {
  const panelY = 364;
  const panelTexts = event ? layOutCaption(event, panelY + 25) : layOutStatistics(globe, panelY);
  const texts = [...layOutHeader(globe, 30), ...panelTexts, layOutBrand(438)];
  return { height: 450, globeY: 68, globeSize: 284, panelY, texts };
}

/** The 9:16 layout of the result of `describeGlobe`, which names its highlights. */
export function layOutStory(globe) {
  const highlights = selectHighlights(globe.events, STORY_EVENT_COUNT);
  const top = 62 + ((STORY_EVENT_COUNT - highlights.length) * CAPTION_HEIGHT) / 2;
  const panelY = top + 346;
  const getCaptionY = (index) => panelY + 84 + index * CAPTION_HEIGHT;
  const texts = [
    ...layOutHeader(globe, top),
    ...layOutStatistics(globe, panelY),
    ...highlights.flatMap((event, index) => layOutCaption(event, getCaptionY(index))),
    layOutBrand(getCaptionY(highlights.length) + 6),
  ];
  return { height: 640, globeY: top + 38, globeSize: 296, panelY, texts };
}
