import { runRecordTransaction } from '../records.js';

/** Idempotent: an unknown or already deleted `reportId` writes nothing. */
export function deleteReportRecord(dependencies, userId, reportId) {
  return runRecordTransaction(dependencies, userId, async (records) => {
    if (await records.get('reports', reportId)) records.delete('reports', reportId);
  });
}
