import { fromBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';

const OBJECT_URL_LIFETIME_MS = 60_000;

export const files = {
  /** Opens the file dialog. Resolves to `{ name, size, readBytes }`, or null if cancelled. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const { file } = assets[0];
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  /** Downloads `text` or `base64` as a file. */
  async shareFile({ fileName, mimeType, text, base64 }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text ?? fromBase64(base64)], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

  /** A download leaves no copy with the app. */
  async deleteSharedFiles() {},
};
