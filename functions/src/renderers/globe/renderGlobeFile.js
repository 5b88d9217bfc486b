import { describeGlobe } from '@metwell/core/events/sharing/describeGlobe';
import {
  POSTER_WIDTH,
  layOutPicture,
  layOutStory,
} from '@metwell/core/events/sharing/layOutPoster';
import { getFittedView } from '@metwell/core/globe/view';
import { createCanvas } from '@napi-rs/canvas';

import { createDateFormatter } from './createDateFormatter.js';
import { drawPoster } from './drawPoster.js';
import { renderGlobeVideo } from './renderGlobeVideo.js';

const IMAGE_SCALE = 3;

const createImageRenderer = (layOutPoster) => (globe) => {
  const layout = layOutPoster(globe);
  const canvas = createCanvas(POSTER_WIDTH * IMAGE_SCALE, layout.height * IMAGE_SCALE);
  drawPoster(canvas, { globe, layout, view: getFittedView(globe.events) });
  return canvas.encode('png');
};

const FORMATS = {
  picture: { render: createImageRenderer(layOutPicture), mimeType: 'image/png', extension: 'png' },
  story: { render: createImageRenderer(layOutStory), mimeType: 'image/png', extension: 'png' },
  video: { render: renderGlobeVideo, mimeType: 'video/mp4', extension: 'mp4' },
};

/** @returns {Promise<{ fileName: string, mimeType: string, base64: string }>} */
export async function renderGlobeFile({ format, language, ...content }) {
  const { render, mimeType, extension } = FORMATS[format];
  const globe = describeGlobe(content, { language, formatDates: createDateFormatter(language) });
  return {
    fileName: `metwell-${content.period}-${format}.${extension}`,
    mimeType,
    base64: (await render(globe)).toString('base64'),
  };
}
