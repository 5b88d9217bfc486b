import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  /** Opens the system file picker. Resolves to `{ name, size, readBytes }`, or null if cancelled. */
  async pickFile() {
    // No type filter: Android providers report CSV and vCard files under many MIME types.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },

  /** Writes `text` or `base64` to a cache file and opens the system share sheet. */
  async shareFile({ fileName, mimeType, text, base64 }) {
    const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
    file.create({ overwrite: true });
    file.write(text ?? base64, { encoding: text === undefined ? 'base64' : 'utf8' });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
