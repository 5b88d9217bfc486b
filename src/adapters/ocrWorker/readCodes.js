import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';

// The library's default location is a CDN.
const overrides = { locateFile: (fileName) => new URL(fileName, self.location.href).href };

export async function loadCodeEngine() {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would cache the failure.
    purgeZXingModule();
    throw error;
  }
}

/** Returns the text and the four corners of each QR code in `pixels`. */
export async function readCodes(pixels) {
  await loadCodeEngine();
  const barcodes = await readBarcodes(pixels, { formats: ['QRCode'] });
  return barcodes.map(({ text, position }) => ({
    text,
    corners: [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft],
  }));
}
