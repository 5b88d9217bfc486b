import { loadImage } from '@napi-rs/canvas';

import { renderGlobeFile } from './renderGlobeFile.js';

const event = {
  id: 'fair',
  name: 'Energy Fair',
  startDate: '2027-02-16',
  endDate: '2027-02-18',
  city: 'Essen',
  country: 'DE',
  lat: 51.43,
  lng: 6.99,
  isAttended: true,
  peopleCount: 4,
};

async function renderBytes(format, overrides) {
  const { base64 } = await renderGlobeFile({
    format,
    language: 'en',
    ownerName: 'Lena',
    period: 'year',
    events: [event],
    ...overrides,
  });
  return Buffer.from(base64, 'base64');
}

test.each([
  ['picture', 1080, 1350],
  ['story', 1080, 1920],
])('the %s is %i by %i pixels', async (format, width, height) => {
  const image = await loadImage(await renderBytes(format, { language: 'ar' }));
  expect([image.width, image.height]).toEqual([width, height]);
});

test('a name in a script without a font is omitted', async () => {
  const bytes = await renderBytes('picture', { ownerName: 'ᏣᎳᎩ' });
  expect(bytes.equals(await renderBytes('picture', { ownerName: '' }))).toBe(true);
});

test('the video is an MP4 with an H.264 track', async () => {
  const bytes = await renderBytes('video');
  expect(['ftyp', 'mdat', 'moov', 'avc1'].filter((boxType) => !bytes.includes(boxType))).toEqual(
    [],
  );
});
