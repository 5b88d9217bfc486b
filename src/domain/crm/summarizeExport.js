import { getCrmExportId } from '@metwell/core/crm/providers';
import partition from 'lodash/partition.js';

/**
 * The state of a selection's export to one CRM. `rows` are `{ contact, crmExport? }` with the
 * failures first; deleted contacts are left out.
 */
export function summarizeExport({ contactIds, provider, contactsById, exportsById }) {
  const rows = contactIds
    .filter((contactId) => contactsById[contactId])
    .map((contactId) => ({
      contact: contactsById[contactId],
      crmExport: exportsById[getCrmExportId(provider, contactId)],
    }));
  const hasState = (state) => (row) => row.crmExport?.state === state;
  const [failedRows, otherRows] = partition(rows, hasState('failed'));
  return {
    rows: [...failedRows, ...otherRows],
    failedExports: failedRows.map((row) => row.crmExport),
    doneCount: otherRows.filter(hasState('done')).length,
    pendingCount: otherRows.filter(hasState('pending')).length,
  };
}
