/**
 * Cards captured one after another and reviewed later. A batch scan is
 * `{ id, recognition, scan, eventId, metAt, notes, priority }`, and holds text only.
 */
import { contactSchema } from '@metwell/core/contactSchema';
import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { flagDuplicateScans } from '../../domain/scans/flagDuplicateScans';
import { removeLocalRecords, saveLocalRecords, selectLocalRecords } from '../localRecords';
import { selectContacts } from '../recordSelectors';
import { saveMeeting } from './saveMeeting';

const COLLECTION = 'batchScans';

export const saveBatchScan = (batchScan) => saveLocalRecords(COLLECTION, [batchScan]);
export const removeBatchScan = (id) => removeLocalRecords(COLLECTION, [id]);

/** In the order of capture. */
export const selectBatchScans = createSelector(
  [(state) => selectLocalRecords(state, COLLECTION)],
  (batchScans) => sortBy(batchScans, 'metAt'),
);

function getConfidenceStatus({ contact, lowConfidenceFields }) {
  const isValid = contactSchema.partial().safeParse(contact).success;
  return isValid && lowConfidenceFields.length === 0 ? 'confident' : 'lowConfidence';
}

/** Adds a `status` to each: `confident`, `lowConfidence`, or `duplicate` of a contact or an earlier scan. */
export const selectAssessedBatchScans = createSelector(
  [selectBatchScans, selectContacts],
  (batchScans, contacts) => {
    const scannedContacts = batchScans.map(({ scan }) => scan.contact);
    const duplicateFlags = flagDuplicateScans(scannedContacts, contacts);
    return batchScans.map((batchScan, index) => ({
      ...batchScan,
      status: duplicateFlags[index] ? 'duplicate' : getConfidenceStatus(batchScan.scan),
    }));
  },
);

/** @returns {Promise<{ savedCount: number, overLimitCount: number }>} */
export const saveConfidentBatchScans = () => async (dispatch, getState) => {
  const confidentScans = selectAssessedBatchScans(getState()).filter(
    ({ status }) => status === 'confident',
  );
  let overLimitCount = 0;
  for (const { id, scan, eventId, metAt, notes, priority } of confidentScans) {
    const contact = {
      ...scan.contact,
      cardText: scan.cardText,
      source: 'scan',
      eventId,
      metAt,
      notes,
      priority,
    };
    const { isOverLimit } = await dispatch(
      saveMeeting({ contact, meeting: { topic: '', nextStep: '' }, group: null }),
    );
    await dispatch(removeBatchScan(id));
    if (isOverLimit) overLimitCount += 1;
  }
  return { savedCount: confidentScans.length - overLimitCount, overLimitCount };
};
