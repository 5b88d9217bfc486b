import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const PREVIEW_FILE_NAME = 'preview.json';

const getUserDirectory = (userId) => new Directory(Paths.document, 'reports', userId);
const getReportDirectory = (userId, report) => new Directory(getUserDirectory(userId), report.id);
const getReportFile = (userId, report) =>
  new File(getReportDirectory(userId, report), report.fileName);
const getPreviewFile = (userId, report) =>
  new File(getReportDirectory(userId, report), PREVIEW_FILE_NAME);

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

/** Generated reports on this device. `report` is `{ id, fileName, mimeType }`. */
export const reportFiles = {
  async saveReport(userId, report, { base64, preview }) {
    getReportDirectory(userId, report).create({ intermediates: true, idempotent: true });
    getReportFile(userId, report).write(base64, { encoding: 'base64' });
    // Written last: the presence of the preview marks the report as complete.
    getPreviewFile(userId, report).write(JSON.stringify(preview));
  },

  /** Resolves to null when the report is not stored on this device. */
  async readPreview(userId, report) {
    const file = getPreviewFile(userId, report);
    return file.exists ? JSON.parse(await file.text()) : null;
  },

  shareReport(userId, report) {
    return Sharing.shareAsync(getReportFile(userId, report).uri, { mimeType: report.mimeType });
  },

  async printReport(userId, report) {
    try {
      await Print.printAsync({ uri: getReportFile(userId, report).uri });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async deleteReport(userId, report) {
    deleteDirectory(getReportDirectory(userId, report));
  },

  async deleteAll(userId) {
    deleteDirectory(getUserDirectory(userId));
  },
};
