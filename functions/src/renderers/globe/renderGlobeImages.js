import { createSceneBuilder } from '@metwell/core/globe/scene';
import { getInitialView } from '@metwell/core/globe/view';

import {
  createPoster,
  drawBrand,
  drawEventCaption,
  drawGlobe,
  drawHeader,
  drawStatistics,
} from './poster.js';
import { selectHighlights } from './selectHighlights.js';

const STORY_HIGHLIGHT_COUNT = 3;
const STORY_ROW_HEIGHT = 38;

function buildOverview({ events }, size) {
  return createSceneBuilder(events, size)(getInitialView(events));
}

/** A 1080 × 1350 PNG of the result of `describeGlobe`. */
export function renderGlobePicture(globe) {
  const poster = createPoster(globe, { width: 1080, height: 1350 });
  drawHeader(poster, 30);
  drawGlobe(poster, buildOverview(globe, 284), 68);
  drawStatistics(poster, 364);
  drawBrand(poster, 439);
  return poster.canvas.encode('png');
}

/** A 1080 × 1920 PNG of the result of `describeGlobe`. */
export function renderGlobeStory(globe) {
  const poster = createPoster(globe, { width: 1080, height: 1920 });
  const highlights = selectHighlights(globe.events, STORY_HIGHLIGHT_COUNT);
  const top = 62 + ((STORY_HIGHLIGHT_COUNT - highlights.length) * STORY_ROW_HEIGHT) / 2;
  const listTop = top + 430;
  drawHeader(poster, top);
  drawGlobe(poster, buildOverview(globe, 296), top + 38);
  drawStatistics(poster, top + 346);
  highlights.forEach((event, index) =>
    drawEventCaption(poster, event, listTop + index * STORY_ROW_HEIGHT),
  );
  drawBrand(poster, listTop + highlights.length * STORY_ROW_HEIGHT + 6);
  return poster.canvas.encode('png');
}
