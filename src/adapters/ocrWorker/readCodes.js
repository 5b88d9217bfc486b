import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// The library's default location is a CDN.
prepareZXingModule({
  overrides: { locateFile: (fileName) => new URL(fileName, self.location.href).href },
});

/** Returns the text and the four corners of each QR code in `pixels`. */
export async function readCodes(pixels) {
  const barcodes = await readBarcodes(pixels, { formats: ['QRCode'] });
  return barcodes.map(({ text, position }) => ({
    text,
    corners: [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft],
  }));
}
