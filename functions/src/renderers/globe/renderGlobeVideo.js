import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';

import { createSceneBuilder } from '@metwell/core/globe/scene';

import { FRAME_RATE, listVideoFrames } from './listVideoFrames.js';
import {
  createPoster,
  drawBrand,
  drawEventCaption,
  drawGlobe,
  drawHeader,
  drawPanel,
  drawStatistics,
} from './poster.js';

// The package is a UMD bundle whose exports Node cannot detect for an import statement.
const { createH264MP4Encoder } = createRequire(import.meta.url)('h264-mp4-encoder');

const ENCODER_SETTINGS = {
  width: 720,
  height: 896,
  frameRate: FRAME_RATE,
  groupOfPictures: 2 * FRAME_RATE,
  quantizationParameter: 27,
  speed: 10,
};
const GLOBE_SIZE = 284;
const PANEL_TOP = 364;

function drawFrame(poster, view, event) {
  const buildScene = createSceneBuilder(poster.globe.events, GLOBE_SIZE, { focusedEvent: event });
  drawHeader(poster, 30);
  drawGlobe(poster, buildScene(view), 68);
  if (event) {
    drawPanel(poster, PANEL_TOP);
    drawEventCaption(poster, event, PANEL_TOP + 25);
  } else {
    drawStatistics(poster, PANEL_TOP);
  }
  drawBrand(poster, 438);
}

/** An H.264 MP4 of the result of `describeGlobe`, with each event's caption drawn in the frames. */
export async function renderGlobeVideo(globe) {
  const poster = createPoster(globe, ENCODER_SETTINGS);
  const encoder = Object.assign(await createH264MP4Encoder(), ENCODER_SETTINGS);
  try {
    encoder.initialize();
    for (const { view, event, repeatCount } of listVideoFrames(globe.events)) {
      drawFrame(poster, view, event);
      const pixels = poster.canvas.data();
      for (let count = 0; count < repeatCount; count += 1) encoder.addFrameRgba(pixels);
      // Native pixel buffers are released only between turns of the event loop.
      await setImmediate();
    }
    encoder.finalize();
    return Buffer.from(encoder.FS.readFile(encoder.outputFilename));
  } finally {
    encoder.delete();
  }
}
