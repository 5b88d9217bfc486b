import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync } from 'expo-camera';

import { convertMlKitBlocks } from '../domain/cardImages/convertMlKitBlocks';
import { getBarcodePayload } from './getBarcodePayload';

const ML_KIT_SCRIPTS = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

async function readLines(imageUri, script) {
  const { blocks } = await TextRecognition.recognize(imageUri, ML_KIT_SCRIPTS[script]);
  return convertMlKitBlocks(blocks);
}

async function readCodes(imageUri) {
  // The barcode scanner rejects on Android devices without Google Play services,
  // where the bundled text models still work.
  const barcodes = await scanFromURLAsync(imageUri, ['qr']).catch(() => []);
  return barcodes.map(getBarcodePayload);
}

/** On-device recognition with ML Kit's bundled models, which read one script per call. */
export const textRecognizer = {
  supportedScripts: Object.keys(ML_KIT_SCRIPTS),

  /** The models are part of the app, so there is nothing to download. */
  async loadEngines() {},

  /** Resolves to `{ lines: [{ text, frame }], codes }`; `codes` holds the QR payloads in the image. */
  async recognize(imageUri, { script = 'latin', onProgress } = {}) {
    const [lines, codes] = await Promise.all([readLines(imageUri, script), readCodes(imageUri)]);
    onProgress?.(1);
    return { lines, codes };
  },
};
