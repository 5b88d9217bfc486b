import { MAX_COMPANY_LOOKUPS_PER_CALL } from '@metwell/core/companies/getCompanyLookupKey';
import { createSelector } from '@reduxjs/toolkit';

import { callFunction } from '../../services/callFunction';
import { selectContacts, selectRecordsById } from '../recordSelectors';
import { startWorkerTask } from '../startWorkerTask';
import { selectHasDownloaded } from '../sync/syncSelectors';
import { selectIsContactUploaded } from './companyApi';

const selectScanIdsWithoutInfo = createSelector(
  [selectContacts, (state) => selectRecordsById(state, 'companyInfo')],
  (contacts, infoById) =>
    contacts.filter(({ id, source }) => source === 'scan' && !infoById[id]).map(({ id }) => id),
);

function selectNextLookupIds(state) {
  if (!selectHasDownloaded(state)) return [];
  const contactIds = [];
  for (const contactId of selectScanIdsWithoutInfo(state)) {
    if (contactIds.length === MAX_COMPANY_LOOKUPS_PER_CALL) break;
    if (selectIsContactUploaded(state, contactId)) contactIds.push(contactId);
  }
  return contactIds;
}

/** The results arrive as synced records, which starts the next batch. */
const lookUpScannedCompanies =
  () =>
  async (dispatch, getState, { firebase }) => {
    const contactIds = selectNextLookupIds(getState());
    if (contactIds.length > 0) await callFunction(firebase, 'lookUpCompanies', { contactIds });
  };

/** Scanned contacts are looked up after their upload; the others when they are first opened. */
export const companyTasks = [
  () => startWorkerTask((state) => selectNextLookupIds(state).join(), lookUpScannedCompanies),
];
