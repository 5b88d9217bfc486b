import { PANEL, POSTER_WIDTH } from '@metwell/core/events/sharing/layOutPoster';
import { drawScene } from '@metwell/core/globe/drawScene';
import { createSceneBuilder } from '@metwell/core/globe/scene';
import { GLOBE_COLORS } from '@metwell/core/globe/style';
import { getTextDirection } from '@metwell/core/languages';
import { Path2D } from '@napi-rs/canvas';

import { getFontFamilies } from '../fonts/fontFamilies.js';
import { hasMissingLetters } from '../fonts/missingLetters.js';
import { getCanvasFont } from '../fonts/registerCanvasFonts.js';
import { truncateCanvasText } from '../fonts/truncateCanvasText.js';

/**
 * Fills `canvas` with a `layout` of `globe` (from `describeGlobe`), turned to `view`. The optional
 * `focusedEvent` names its marker.
 */
export function drawPoster(canvas, { globe, layout, view, focusedEvent }) {
  const { language, events } = globe;
  const context = canvas.getContext('2d');
  const scale = canvas.width / POSTER_WIDTH;
  context.setTransform(scale, 0, 0, scale, 0, 0);
  context.direction = getTextDirection(language);
  context.textAlign = 'center';

  context.fillStyle = GLOBE_COLORS.background;
  context.fillRect(0, 0, POSTER_WIDTH, layout.height);
  context.beginPath();
  context.roundRect(PANEL.x, layout.panelY, PANEL.width, PANEL.height, PANEL.radius);
  context.fillStyle = PANEL.color;
  context.fill();

  for (const { text, x, y, size, isBold, color, maxWidth } of layout.texts) {
    if (hasMissingLetters(text)) continue;
    context.font = getCanvasFont({ size, isBold, locale: language });
    context.fillStyle = color;
    context.fillText(truncateCanvasText(context, text, maxWidth), x, y);
  }

  const scene = createSceneBuilder(events, layout.globeSize, { focusedEvent })(view);
  const fontFamily = getFontFamilies(language)
    .map(({ name }) => name)
    .join(', ');
  context.translate(POSTER_WIDTH / 2, layout.globeY + layout.globeSize / 2);
  drawScene(context, scene, { Path2D, fontFamily });
}
