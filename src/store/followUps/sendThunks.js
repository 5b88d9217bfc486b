import { INTERACTION_LIMITS } from '@metwell/core/contactSchema';
import isMatch from 'lodash/isMatch';

import { callFunction } from '../../services/callFunction';
import { updateRecord } from '../../sync/changes';
import { createInteractionChanges } from '../../sync/createInteractionChanges';
import { removeLocalRecords, saveLocalRecords, selectLocalRecords } from '../localRecords';
import { selectContact, selectRecord } from '../recordSelectors';
import { selectIsOffline } from '../sync/syncSelectors';
import { saveChanges, synchronize } from '../sync/syncThunks';
import { composeContent, saveFollowUp } from './draftThunks';
import { MAIL_OUTBOX, selectOutboxEntry, selectQueuedEntries } from './followUpSelectors';

// Repeating the call is safe: the function sends each follow-up at most once.
const RETRYABLE_REASONS = ['unreachable', 'deliveryInProgress', 'sessionExpired'];

export const removeOutboxEntry = (followUpId) => removeLocalRecords(MAIL_OUTBOX, [followUpId]);

/** Sets the status of a stored follow-up to `sent`, and adds the mail to each recipient's history. */
export const markFollowUpSent =
  (followUpId, sentTime) =>
  async (dispatch, getState, { adapters }) => {
    const followUp = selectRecord(getState(), 'followUps', followUpId);
    if (!followUp) return;

    const sentAt = sentTime ?? adapters.clock.getCurrentTime().toISOString();
    const topic = followUp.subject.slice(0, INTERACTION_LIMITS.topic);
    const interactionChanges = [followUp.contactId, followUp.otherContactId].flatMap(
      (contactId, index) => {
        const contact = selectContact(getState(), contactId);
        const interaction = {
          id: `email-${index}-${followUpId}`,
          kind: 'email',
          at: sentAt,
          topic,
        };
        return contact ? createInteractionChanges(contact, interaction) : [];
      },
    );
    await dispatch(
      saveChanges([
        updateRecord('followUps', followUp, { status: 'sent', sentAt }),
        ...interactionChanges,
      ]),
    );
    await dispatch(removeOutboxEntry(followUpId));
  };

/** Stores a confirmed `mail` (see `outgoingMailSchema`) for `sendQueuedMail`. */
export const queueMail =
  (mail) =>
  async (dispatch, getState, { adapters }) => {
    const { followUpId, shouldCopySender } = mail;
    const queuedAt = adapters.clock.getCurrentTime().toISOString();
    await dispatch(saveLocalRecords('mailPreferences', [{ id: 'sending', shouldCopySender }]));
    await dispatch(
      saveLocalRecords(MAIL_OUTBOX, [
        { id: followUpId, mail, queuedAt, isAttempted: false, error: null },
      ]),
    );
  };

function isStillDraft(state, followUpId) {
  const followUp = selectRecord(state, 'followUps', followUpId);
  return (
    followUp?.status === 'draft' &&
    [followUp.contactId, followUp.otherContactId].every((id) => !id || selectContact(state, id))
  );
}

/**
 * Returns the entry's `mail` with "today" and other relative times updated. That requires the
 * composer to reproduce the confirmed text for `queuedAt`, so edited mails stay as they are.
 */
const updateMailTimes =
  ({ id, mail, queuedAt, isAttempted }) =>
  async (dispatch, getState) => {
    const followUp = selectRecord(getState(), 'followUps', id);
    const confirmedContent = dispatch(composeContent(followUp, { currentTime: queuedAt }));
    const content = dispatch(composeContent(followUp));
    if (isAttempted || !isMatch(mail, confirmedContent) || isMatch(mail, content)) return mail;

    await dispatch(saveFollowUp(followUp, content));
    return { ...mail, ...content };
  };

const sendOutboxEntry =
  (queuedEntry) =>
  async (dispatch, getState, { firebase }) => {
    const mail = await dispatch(updateMailTimes(queuedEntry));
    const entry = { ...queuedEntry, mail, isAttempted: true };
    await dispatch(saveLocalRecords(MAIL_OUTBOX, [entry]));
    let result;
    try {
      result = await callFunction(firebase, 'sendFollowUp', entry.mail);
    } catch (error) {
      if (RETRYABLE_REASONS.includes(error.reason)) throw error;
      const { reason, details } = error;
      return dispatch(saveLocalRecords(MAIL_OUTBOX, [{ ...entry, error: { reason, details } }]));
    }
    return dispatch(markFollowUpSent(entry.id, result.sentAt));
  };

/** A failed entry holds a copy of the mail, which must not outlast its draft or contact. */
export const removeObsoleteEntries = () => async (dispatch, getState) => {
  const ids = selectLocalRecords(getState(), MAIL_OUTBOX)
    .filter(({ id, error }) => error && !isStillDraft(getState(), id))
    .map(({ id }) => id);
  if (ids.length > 0) await dispatch(removeLocalRecords(MAIL_OUTBOX, ids));
};

/** Sends the queued mails in order. Rejects while a retry can succeed. */
export const sendQueuedMail = () => async (dispatch, getState) => {
  if (selectIsOffline(getState()) || selectQueuedEntries(getState()).length === 0) return;
  // Another device may have sent or skipped a follow-up, or deleted its contact, since it was queued.
  await dispatch(synchronize());

  for (const { id } of selectQueuedEntries(getState())) {
    const entry = selectOutboxEntry(getState(), id);
    await dispatch(
      entry && isStillDraft(getState(), id) ? sendOutboxEntry(entry) : removeOutboxEntry(id),
    );
  }
};
