/** A link's queue is its `crmExports` records in the state `pending`. */
import { getCrmExportId } from '@metwell/core/crm/providers';

import { readDocuments } from '../documents.js';
import { getRecordCollection, readRecords, runRecordTransaction } from '../records.js';
import { ServiceError } from '../ServiceError.js';

const FAILURE_BATCH_SIZE = 400;

export function createJobReference({ firestore }) {
  return firestore.collection('crmExportJobs').doc();
}

function getRecordsById(transaction, collectionReference, ids) {
  const references = ids.map((id) => collectionReference.doc(id));
  return readDocuments(transaction, references);
}

/** Marks the contacts as pending and creates the job whose trigger exports them. */
export function enqueueExports(
  dependencies,
  { userId, provider },
  { contactIds, includesPrivateNotes },
) {
  const jobReference = createJobReference(dependencies);
  const exportIds = contactIds.map((contactId) => getCrmExportId(provider, contactId));
  const getCollection = (name) => getRecordCollection(dependencies, userId, name);

  return runRecordTransaction(dependencies, userId, async (records, transaction) => {
    if ((await records.get('crmLinks', provider))?.status !== 'connected') {
      throw new ServiceError(
        'failed-precondition',
        'crmNotConnected',
        `provider ${provider} is not connected`,
      );
    }
    const contacts = await getRecordsById(transaction, getCollection('contacts'), contactIds);
    const storedExports = await getRecordsById(transaction, getCollection('crmExports'), exportIds);

    const request = {
      state: 'pending',
      error: null,
      errorDetail: '',
      requestId: jobReference.id,
      requestedAt: dependencies.getCurrentTime().toISOString(),
      includesPrivateNotes,
    };
    contactIds.forEach((contactId, index) => {
      if (!contacts[index]) return;
      if (storedExports[index]) records.update('crmExports', exportIds[index], request);
      else
        records.set('crmExports', exportIds[index], {
          ...request,
          contactId,
          provider,
          externalId: null,
          exportedAt: null,
        });
    });
    transaction.create(jobReference, { userId, provider, createdAt: request.requestedAt });
    return {
      missingContactIds: contactIds.filter((id, index) => !contacts[index]),
    };
  });
}

export function readPendingExports(dependencies, { userId, provider }, maxCount) {
  return readRecords(dependencies, userId, 'crmExports', (query) =>
    query.where('provider', '==', provider).where('state', '==', 'pending').limit(maxCount),
  );
}

/** Stores which CRM record a contact maps to. Devices receive it with the export's result. */
export async function saveExportMapping(dependencies, userId, exportId, mapping) {
  const reference = getRecordCollection(dependencies, userId, 'crmExports').doc(exportId);
  await reference.update(mapping);
}

/**
 * Publishes `[{ crmExport, fields }]`. An export that was requested again meanwhile stays pending.
 * One whose contact was deleted meanwhile gets a new tombstone, without the saved mapping.
 */
export function saveExportResults(dependencies, { userId, provider }, results) {
  const exportIds = results.map(({ crmExport }) => crmExport.id);
  const lastExportAt = results.findLast(({ fields }) => fields.exportedAt)?.fields.exportedAt;

  return runRecordTransaction(dependencies, userId, async (records, transaction) => {
    const storedExports = await getRecordsById(
      transaction,
      getRecordCollection(dependencies, userId, 'crmExports'),
      exportIds,
    );
    results.forEach(({ crmExport, fields }, index) => {
      if (!storedExports[index]) records.delete('crmExports', crmExport.id);
      else if (storedExports[index].requestId === crmExport.requestId)
        records.update('crmExports', crmExport.id, fields);
    });
    if (lastExportAt) records.update('crmLinks', provider, { lastExportAt });
  });
}

export async function failPendingExports(dependencies, link, error) {
  let crmExports;
  do {
    crmExports = await readPendingExports(dependencies, link, FAILURE_BATCH_SIZE);
    const results = crmExports.map((crmExport) => ({
      crmExport,
      fields: { state: 'failed', error },
    }));
    if (results.length > 0) await saveExportResults(dependencies, link, results);
  } while (crmExports.length === FAILURE_BATCH_SIZE);
}
