import { listEventIds } from '@metwell/core/network/buildNetwork';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getCompanyKey } from '../../domain/companies/getCompanyKey';
import { buildListItems, buildListSections } from '../../domain/contactList/buildListItems';
import { filterContacts, hasActiveFilter } from '../../domain/contactList/filterContacts';
import { getContactStatus } from '../../domain/contactList/getContactStatus';
import { selectExportedContactIds } from '../crm/selectors';
import { selectLanguage } from '../deviceSlice';
import { selectEventsById } from '../events/eventCache';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import {
  selectContact,
  selectContactFollowUps,
  selectContactInteractions,
  selectContacts,
  selectFollowUpsByContact,
  selectInteractionsByContact,
  selectRecordsById,
} from '../recordSelectors';
import { selectContactSyncState } from '../sync/syncSelectors';

const POSITION_FIELDS = ['id', 'fullName', 'eventId', 'groupId', 'metAt'];

export const saveGrouping = (grouping) =>
  saveLocalRecords('listSettings', [{ id: 'connect', grouping }]);

export const selectGrouping = (state) =>
  selectLocalRecord(state, 'listSettings', 'connect')?.grouping ?? 'event';

const selectGroupsById = (state) => selectRecordsById(state, 'groups');

function hasSamePositions(first, second) {
  const isSameContact = (contact, index) =>
    contact === second[index] ||
    POSITION_FIELDS.every((field) => contact[field] === second[index][field]);
  return first.length === second.length && first.every(isSameContact);
}

/** Keeps its result through edits that move no row, so that they do not rebuild the list. */
const selectListedContacts = createSelector([selectContacts], (contacts) => [...contacts], {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: hasSamePositions },
});

const selectMatchingIds = createSelector(
  [
    selectContacts,
    (state, filters) => filters,
    (state, filters, currentTime) => currentTime,
    selectInteractionsByContact,
    selectFollowUpsByContact,
    selectExportedContactIds,
  ],
  (
    contacts,
    filters,
    currentTime,
    interactionsByContact,
    followUpsByContact,
    exportedContactIds,
  ) => {
    const matches = filterContacts(contacts, {
      filters,
      currentTime,
      interactionsByContact,
      followUpsByContact,
      exportedContactIds,
    });
    return new Set(matches.map(({ id }) => id));
  },
);

/** The Set of the ids that pass `filters`, or null while no filter is active. */
export function selectFilteredIds(state, filters, currentTime) {
  return hasActiveFilter(filters) ? selectMatchingIds(state, filters, currentTime) : null;
}

const selectListSections = createSelector(
  [
    selectListedContacts,
    selectGrouping,
    selectLanguage,
    selectInteractionsByContact,
    selectEventsById,
    selectGroupsById,
  ],
  (contacts, grouping, locale, interactionsByContact, eventsById, groupsById) =>
    buildListSections(contacts, {
      grouping,
      locale,
      interactionsByContact,
      eventsById,
      groupsById,
    }),
);

/** Takes `(state, filteredIds)`. See `buildListItems`. */
export const selectListItems = createSelector(
  [selectListSections, (state, filteredIds) => filteredIds],
  buildListItems,
);

export function selectContactStatus(state, contactId, currentTime) {
  const contact = selectContact(state, contactId);
  if (!contact) return null;
  return getContactStatus(contact, {
    syncState: selectContactSyncState(state, contactId),
    followUps: selectContactFollowUps(state, contactId),
    interactionCount: selectContactInteractions(state, contactId).length,
    currentTime,
  });
}

/** `{ key, name, count }` for each company, largest first. */
export const selectCompanies = createSelector([selectContacts], (contacts) => {
  const companies = new Map();
  for (const { company: name } of contacts) {
    const key = getCompanyKey(name);
    if (!key) continue;
    if (!companies.has(key)) companies.set(key, { key, name, count: 0 });
    companies.get(key).count += 1;
  }
  return [...companies.values()].sort(
    (first, second) => second.count - first.count || (first.key < second.key ? -1 : 1),
  );
});

function getHistoryText(interactions) {
  return interactions
    .map(({ topic, nextStep, note }) => `${topic} ${nextStep} ${note}`)
    .join(' ')
    .trim();
}

/** The contacts with the further texts that `createSearchIndex` reads. */
export const selectSearchDocuments = createSelector(
  [selectContacts, selectInteractionsByContact, selectEventsById, selectGroupsById],
  (contacts, interactionsByContact, eventsById, groupsById) =>
    contacts.map((contact) => {
      const interactions = interactionsByContact.get(contact.id) ?? [];
      const eventIds = listEventIds(contact, interactions);
      const { id, fullName, title, company, emails, phones, website, notes } = contact;
      return {
        id,
        fullName,
        title,
        company,
        emails,
        phones,
        website,
        notes,
        eventName: eventIds.map((eventId) => eventsById[eventId]?.name ?? '').join(' '),
        groupName: groupsById[contact.groupId]?.name,
        historyText: getHistoryText(interactions),
      };
    }),
);
