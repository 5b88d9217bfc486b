import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import union from 'lodash/union';

import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectContactsById, selectRecord } from '../recordSelectors';

/** Keeps `{ id: eventId, contactIds }`: the contacts who are members and plan to attend. */
export const cacheMemberAttendees = (records) => saveLocalRecords('memberAttendees', records);

/** The contacts whom the user marked as going to `eventId`, and members who plan to go. */
export const selectKnownAttendees = createSelector(
  [
    (state, eventId) => selectRecord(state, 'attendance', eventId)?.contactIds,
    (state, eventId) => selectLocalRecord(state, 'memberAttendees', eventId)?.contactIds,
    selectContactsById,
  ],
  (markedIds, memberIds, contactsById) =>
    compact(union(markedIds, memberIds).map((id) => contactsById[id])),
);
