import { describeGlobe } from './describeGlobe.js';
import { renderGlobePicture, renderGlobeStory } from './renderGlobeImages.js';
import { renderGlobeVideo } from './renderGlobeVideo.js';

const FORMATS = {
  picture: { render: renderGlobePicture, mimeType: 'image/png', extension: 'png' },
  story: { render: renderGlobeStory, mimeType: 'image/png', extension: 'png' },
  video: { render: renderGlobeVideo, mimeType: 'video/mp4', extension: 'mp4' },
};

/** @returns {Promise<{ fileName: string, mimeType: string, base64: string }>} */
export async function renderGlobeFile({ format, language, ownerName, period, events }) {
  const { render, mimeType, extension } = FORMATS[format];
  const bytes = await render(describeGlobe({ ownerName, period, events }, language));
  return {
    fileName: `metwell-${period}-${format}.${extension}`,
    mimeType,
    base64: bytes.toString('base64'),
  };
}
