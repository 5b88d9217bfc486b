import { getMailAllowance, MAIL_USAGE_ID } from '@metwell/core/drafts/mailAllowance';
import { compareText } from '@metwell/core/text/compareText';
import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { listMeetings } from '../../domain/contactHistory/meetings';
import { selectEvent } from '../events/eventCache';
import { selectLocalRecord, selectLocalRecordsById } from '../localRecords';
import {
  selectContact,
  selectContactInteractions,
  selectContactsById,
  selectFollowUps,
  selectRecord,
} from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';

/** Local records `{ id, mail, queuedAt, isAttempted, error }`, where `id` is the follow-up's. */
export const MAIL_OUTBOX = 'mailOutbox';

const selectOutboxById = (state) => selectLocalRecordsById(state, MAIL_OUTBOX);

export const selectOutboxEntry = (state, followUpId) => selectOutboxById(state)[followUpId];

export const selectQueuedEntries = createSelector([selectOutboxById], (entries) =>
  orderBy(entries, 'queuedAt').filter(({ error }) => !error),
);

/** @returns {'draft' | 'skipped' | 'queued' | 'failed' | 'sent'} */
export function selectDeliveryStatus(state, followUpId) {
  const status = selectRecord(state, 'followUps', followUpId)?.status ?? 'draft';
  const entry = selectOutboxEntry(state, followUpId);
  if (status !== 'draft' || !entry) return status;
  return entry.error ? 'failed' : 'queued';
}

const selectDrafts = createSelector([selectFollowUps], (followUps) =>
  followUps
    .filter(({ status }) => status === 'draft')
    .sort((first, second) => compareText(second.createdAt, first.createdAt)),
);

/** The drafts that await a decision, newest first. They include those that failed to send. */
export const selectWaitingFollowUps = createSelector(
  [selectDrafts, selectOutboxById, selectContactsById],
  (drafts, outbox, contacts) =>
    drafts.filter(
      ({ id, otherContactId }) =>
        (!outbox[id] || outbox[id].error) && (!otherContactId || contacts[otherContactId]),
    ),
);

export const selectFailedFollowUps = createSelector(
  [selectWaitingFollowUps, selectOutboxById],
  (drafts, outbox) => drafts.filter(({ id }) => outbox[id]),
);

const selectMeetings = (state, contactId) =>
  listMeetings(selectContactInteractions(state, contactId));

export const selectLatestMeeting = (state, contactId) => selectMeetings(state, contactId).at(-1);

/** The records that the composer reads. The result is a new object: compare it shallowly. */
export function selectDraftSources(state, { kind, contactId, otherContactId, interactionId }) {
  const contact = selectContact(state, contactId);
  const otherContact = selectContact(state, otherContactId);
  const meeting = selectRecord(state, 'interactions', interactionId);
  const hasEarlierMeeting = selectMeetings(state, contactId).some(({ at }) => at < meeting?.at);
  // The event of the first meeting is edited on the contact.
  const eventId =
    hasEarlierMeeting && kind !== 'introduction'
      ? meeting.eventId
      : (contact?.eventId ?? meeting?.eventId);
  return {
    contact,
    otherContact,
    meeting,
    event: selectEvent(state, eventId),
    otherEvent: selectEvent(state, otherContact?.eventId),
    sender: selectUser(state),
    isRepeatMeeting: hasEarlierMeeting,
  };
}

/** Today's `{ limit, remainingCount }`, with the queued mails counted. Compare it shallowly. */
export function selectMailAllowance(state, currentTime) {
  const usage = selectRecord(state, 'usage', MAIL_USAGE_ID);
  const { limit, remainingCount } = getMailAllowance(selectUser(state), usage, currentTime);
  return { limit, remainingCount: Math.max(0, remainingCount - selectQueuedEntries(state).length) };
}

export const selectShouldCopySender = (state) =>
  selectLocalRecord(state, 'mailPreferences', 'sending')?.shouldCopySender ?? false;
