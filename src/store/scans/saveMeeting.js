import compact from 'lodash/compact';

import { mergeContactFields } from '../../domain/duplicates/mergeContactFields';
import { createFollowUpRecord } from '../../domain/followUps/createFollowUpRecord';
import { createId, createRecord, updateRecord } from '../../sync/changes';
import { selectLanguage } from '../deviceSlice';
import { selectEvent } from '../events/eventCache';
import { selectContact, selectContactFollowUps } from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';
import { getRemainingScanCount } from './scanLimit';
import { getToday } from './scanSettings';

function planNewContact(fields) {
  const contact = { ...fields, id: createId(), lastInteractionAt: fields.metAt };
  return { contact, changes: [createRecord('contacts', contact)] };
}

/** The new meeting gets its own draft, which replaces any that the user has not touched. */
function planMerge(state, contactId, fields) {
  const existing = selectContact(state, contactId);
  const values = {
    ...mergeContactFields(existing, fields, { isIncomingNewer: true }),
    lastInteractionAt: fields.metAt,
  };
  const supersededDrafts = selectContactFollowUps(state, contactId).filter(
    ({ kind, status, isEdited }) => kind === 'followUp' && status === 'draft' && !isEdited,
  );
  return {
    contact: { ...existing, ...values },
    changes: [
      updateRecord('contacts', existing, values),
      ...supersededDrafts.map((draft) => updateRecord('followUps', draft, { status: 'skipped' })),
    ],
  };
}

/**
 * Saves a person with the meeting, its follow-up draft and the attendance of its event, as one operation.
 * @param {object} entry
 * @param {object} entry.contact Contact fields, with `source`, `metAt` and `eventId`.
 * @param {{ topic: string, nextStep: string }} entry.meeting
 * @param {object | null} entry.group The contact's group, which is created if it does not exist.
 * @param {string} [entry.duplicateId] The existing contact to merge into.
 * @returns {Promise<{ contactId: string, isOverLimit: boolean }>} Over the limit, it is kept as an unsaved scan.
 */
export const saveMeeting =
  (entry) =>
  async (dispatch, getState, { adapters, session }) => {
    const state = getState();
    const currentTime = adapters.clock.getCurrentTime().toISOString();
    const { source, metAt, eventId } = entry.contact;
    const isRepeatMeeting = Boolean(selectContact(state, entry.duplicateId));

    const fields = {
      ...entry.contact,
      groupId: entry.group?.id,
      scanDay: source === 'scan' ? getToday(adapters) : null,
      createdAt: currentTime,
    };
    const { contact, changes } = isRepeatMeeting
      ? planMerge(state, entry.duplicateId, fields)
      : planNewContact(fields);
    const meeting = {
      ...entry.meeting,
      id: createId(),
      contactId: contact.id,
      kind: 'meeting',
      at: metAt,
      eventId,
    };
    const followUp = createFollowUpRecord({
      contact,
      meeting,
      event: selectEvent(state, eventId),
      sender: selectUser(state),
      locale: selectLanguage(state),
      timeZone: adapters.deviceLocale.getTimeZone(),
      currentTime,
      isRepeatMeeting,
    });

    const isOverLimit =
      source === 'scan' && !isRepeatMeeting && dispatch(getRemainingScanCount()) === 0;
    await session.syncEngine.save(
      compact([
        entry.group && createRecord('groups', entry.group),
        ...changes,
        createRecord('interactions', meeting),
        createRecord('followUps', followUp),
        eventId && createRecord('attendance', { id: eventId, status: 'attended' }),
      ]),
      isOverLimit ? 'scanLimit' : null,
    );
    return { contactId: contact.id, isOverLimit };
  };
