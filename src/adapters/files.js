import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

async function readAndDeleteFile(file) {
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

export const files = {
  /**
   * Opens the system file picker. Resolves to `{ name, size, readBytes }`, or null if cancelled.
   * `readBytes` works once, because it deletes the picker's copy of the file.
   */
  async pickFile() {
    // No type filter: Android providers report CSV and vCard files under many MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => readAndDeleteFile(file) };
  },

  /** Writes `text` or `base64` to a cache file and opens the system share sheet. */
  async shareFile({ fileName, mimeType, text, base64 }) {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
    file.create({ overwrite: true });
    file.write(text ?? base64, { encoding: text === undefined ? 'base64' : 'utf8' });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  /** Shared files stay until sign-out, because the receiving app can read them late. */
  async deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
