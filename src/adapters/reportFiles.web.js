import { fromBase64 } from '@exodus/bytes/base64.js';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { files } from './files';

const store = createStore('metwell-reports', 'reports');
const getKey = (userId, report) => `${userId}/${report.id}`;
const readEntry = (userId, report) => get(getKey(userId, report), store);

let printFrame;

/** The frame must outlive the print dialog, so it is released by the next print. */
function printBlob(blob) {
  if (printFrame) {
    URL.revokeObjectURL(printFrame.src);
    printFrame.remove();
  }
  printFrame = document.createElement('iframe');
  printFrame.hidden = true;
  printFrame.onload = () => printFrame.contentWindow.print();
  printFrame.src = URL.createObjectURL(blob);
  document.body.append(printFrame);
}

/** Generated reports in this browser's IndexedDB. `report` is `{ id, fileName, mimeType }`. */
export const reportFiles = {
  saveReport(userId, report, { base64, preview }) {
    return set(getKey(userId, report), { base64, preview }, store);
  },

  async readPreview(userId, report) {
    return (await readEntry(userId, report))?.preview ?? null;
  },

  async shareReport(userId, report) {
    const { base64 } = await readEntry(userId, report);
    await files.shareFile({ fileName: report.fileName, mimeType: report.mimeType, base64 });
  },

  async printReport(userId, report) {
    const { base64 } = await readEntry(userId, report);
    printBlob(new Blob([fromBase64(base64)], { type: report.mimeType }));
  },

  deleteReport(userId, report) {
    return del(getKey(userId, report), store);
  },

  async deleteAll(userId) {
    const userKeys = (await keys(store)).filter((key) => key.startsWith(`${userId}/`));
    await delMany(userKeys, store);
  },
};
