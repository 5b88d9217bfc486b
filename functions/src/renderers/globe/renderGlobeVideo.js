import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';

import { layOutPicture } from '@metwell/core/events/sharing/layOutPoster';
import { FRAME_RATE, listVideoFrames } from '@metwell/core/events/sharing/videoTimeline';
import { createCanvas } from '@napi-rs/canvas';
import sumBy from 'lodash/sumBy.js';

import { drawPoster } from './drawPoster.js';

// The package is a UMD bundle whose exports Node cannot detect for an import statement.
const { createH264MP4Encoder } = createRequire(import.meta.url)('h264-mp4-encoder');

const FULL_SIZE = { width: 720, height: 896 };
const REDUCED_SIZE = { width: 512, height: 640 };
/** Encoding time grows with frames times pixels, so a longer video has half the pixels. */
const MAX_FULL_SIZE_FRAMES = 45 * FRAME_RATE;
const ENCODER_SETTINGS = {
  frameRate: FRAME_RATE,
  groupOfPictures: 2 * FRAME_RATE,
  quantizationParameter: 27,
  speed: 10,
};

/** An H.264 MP4 of the result of `describeGlobe`, with each event's caption drawn in the frames. */
export async function renderGlobeVideo(globe) {
  const frames = listVideoFrames(globe.events);
  const size = sumBy(frames, 'repeatCount') > MAX_FULL_SIZE_FRAMES ? REDUCED_SIZE : FULL_SIZE;
  const canvas = createCanvas(size.width, size.height);
  const encoder = Object.assign(await createH264MP4Encoder(), ENCODER_SETTINGS, size);
  try {
    encoder.initialize();
    for (const { view, event, repeatCount } of frames) {
      drawPoster(canvas, { globe, layout: layOutPicture(globe, event), view, focusedEvent: event });
      const pixels = canvas.data();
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
