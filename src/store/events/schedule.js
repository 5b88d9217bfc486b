import { normalizeCustomEvent } from '@metwell/core/events/globeEvents';
import { appendToList } from '@metwell/core/network/appendToList';
import { createSelector } from '@reduxjs/toolkit';

import { createRecord, deleteRecord, updateRecord } from '../../sync/changes';
import {
  selectContacts,
  selectContactsById,
  selectFollowUpsByContact,
  selectInteractions,
  selectRecord,
  selectRecords,
  selectRecordsById,
} from '../recordSelectors';
import { saveChanges } from '../sync/syncThunks';
import { selectEvent, selectEvents } from './eventCache';

const normalizeEvent = (event) => (event?.isCustom ? normalizeCustomEvent(event) : event);

export const selectAttendance = (state, eventId) => selectRecord(state, 'attendance', eventId);

/** Like `selectEvent`, but a custom event has dates too. */
export const selectNormalizedEvent = createSelector([selectEvent], normalizeEvent, {
  devModeChecks: { identityFunctionCheck: 'never' },
});

/** A Map from event id to the ids of the contacts met there, for the first time or again. */
const selectMetContactIdsByEvent = createSelector(
  [selectContacts, selectContactsById, selectInteractions],
  (contacts, contactsById, interactions) => {
    const idsByEvent = new Map();
    contacts.forEach(({ eventId, id }) => eventId && appendToList(idsByEvent, eventId, id));
    interactions.forEach(({ kind, eventId, contactId }) => {
      const isLaterMeeting =
        kind === 'meeting' && eventId && eventId !== contactsById[contactId].eventId;
      if (isLaterMeeting && !idsByEvent.get(eventId)?.includes(contactId))
        appendToList(idsByEvent, eventId, contactId);
    });
    return idsByEvent;
  },
);

/** `{ event, status, peopleCount }` for each planned, attended or custom event. */
export const selectScheduleEntries = createSelector(
  [selectEvents, (state) => selectRecordsById(state, 'attendance'), selectMetContactIdsByEvent],
  (events, attendanceById, contactIdsByEvent) =>
    events
      .filter((event) => event.isCustom || attendanceById[event.id]?.status)
      .map((event) => ({
        event: normalizeEvent(event),
        status: attendanceById[event.id]?.status ?? null,
        peopleCount: contactIdsByEvent.get(event.id)?.length ?? 0,
      })),
);

/** @param {{ status?: string | null, contactIds?: string[] }} values */
export const saveAttendance = (eventId, values) => (dispatch, getState) => {
  const attendance = selectAttendance(getState(), eventId);
  const change = attendance
    ? updateRecord('attendance', attendance, values)
    : createRecord('attendance', { ...values, id: eventId });
  return dispatch(saveChanges([change]));
};

/** The `contacts` met at `eventId`, and the Set of `followedUpIds` among them. */
export const selectPeopleMet = createSelector(
  [
    (state, eventId) => selectMetContactIdsByEvent(state).get(eventId),
    selectContactsById,
    selectFollowUpsByContact,
    (state) => selectRecordsById(state, 'interactions'),
    (state, eventId) => eventId,
  ],
  (contactIds = [], contactsById, followUpsByContact, interactionsById, eventId) => {
    const contacts = [...contactIds].map((id) => contactsById[id]);
    // Any mail follows up a first meeting; a later meeting needs its own.
    const isFollowedUp = (contact) =>
      followUpsByContact
        .get(contact.id)
        ?.some(
          ({ status, interactionId }) =>
            status === 'sent' &&
            (contact.eventId === eventId || interactionsById[interactionId]?.eventId === eventId),
        );
    return { contacts, followedUpIds: new Set(contacts.filter(isFollowedUp).map(({ id }) => id)) };
  },
);

/** Deletes a custom event. Its contacts and meetings remain, without an event. */
export function listEventDeletionChanges(state, event) {
  const attendance = selectAttendance(state, event.id);
  const unlinkChanges = ['contacts', 'interactions'].flatMap((collection) =>
    selectRecords(state, collection)
      .filter((record) => record.eventId === event.id)
      .map((record) => updateRecord(collection, record, { eventId: null })),
  );
  return [
    ...unlinkChanges,
    ...(attendance ? [deleteRecord('attendance', attendance)] : []),
    deleteRecord('customEvents', event),
  ];
}
