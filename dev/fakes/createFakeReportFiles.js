/** In-memory `reportFiles`. `sharedFiles` and `printedFiles` hold `{ fileName, mimeType, base64 }`. */
export function createFakeReportFiles() {
  const entriesByReportId = new Map();
  const sharedFiles = [];
  const printedFiles = [];

  function getFile({ id, fileName, mimeType }) {
    return { fileName, mimeType, base64: entriesByReportId.get(id).base64 };
  }

  return {
    entriesByReportId,
    sharedFiles,
    printedFiles,
    async saveReport(userId, report, { base64, preview }) {
      entriesByReportId.set(report.id, { userId, base64, preview });
    },
    async readPreview(userId, report) {
      return entriesByReportId.get(report.id)?.preview ?? null;
    },
    async shareReport(userId, report) {
      sharedFiles.push(getFile(report));
    },
    async printReport(userId, report) {
      printedFiles.push(getFile(report));
    },
    async deleteReport(userId, report) {
      entriesByReportId.delete(report.id);
    },
    async deleteAll(userId) {
      entriesByReportId.forEach((entry, reportId) => {
        if (entry.userId === userId) entriesByReportId.delete(reportId);
      });
    },
  };
}
