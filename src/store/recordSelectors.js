/** The synced records as the user sees them: confirmed values with pending operations applied. */
import { CONTACT_CHILD_COLLECTIONS } from '@metwell/core/contactChildren';
import { groupByContact } from '@metwell/core/network/groupByContact';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';

import { hasSameItems } from '../domain/caching/hasSameItems';
import { listRecords } from './updateCollections';

const NO_RECORDS = [];

/** `{ [id]: record }`. It can still hold children of a deleted contact; `selectRecords` does not. */
export const selectRecordsById = (state, collection) => state.records[collection];
export const selectRecord = (state, collection, id) => state.records[collection][id];

export const selectContactsById = (state) => state.records.contacts;
export const selectContact = (state, contactId) => state.records.contacts[contactId];

const getListSelector = memoize((collection) => {
  const selectList = (state) => listRecords(state.records[collection]);
  if (!CONTACT_CHILD_COLLECTIONS.includes(collection)) return selectList;
  return createSelector(
    [selectList, selectContactsById],
    (children, contacts) => children.filter(({ contactId }) => contacts[contactId]),
    // Editing a contact leaves this list identical, so selectors built on it do not run again.
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameItems } },
  );
});

/** A collection's records in no particular order, without the children of deleted contacts. */
export const selectRecords = (state, collection) => getListSelector(collection)(state);

export const selectContacts = (state) => selectRecords(state, 'contacts');
export const selectGroups = (state) => selectRecords(state, 'groups');
export const selectInteractions = (state) => selectRecords(state, 'interactions');
export const selectFollowUps = (state) => selectRecords(state, 'followUps');

export const selectInteractionsByContact = createSelector([selectInteractions], groupByContact);
export const selectFollowUpsByContact = createSelector([selectFollowUps], groupByContact);

export const selectContactInteractions = (state, contactId) =>
  selectInteractionsByContact(state).get(contactId) ?? NO_RECORDS;
export const selectContactFollowUps = (state, contactId) =>
  selectFollowUpsByContact(state).get(contactId) ?? NO_RECORDS;
