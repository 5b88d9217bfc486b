import compact from 'lodash/compact';
import max from 'lodash/max';

import {
  findSameMeeting,
  getMeetingTime,
  joinMeetingTexts,
} from '../../domain/contactHistory/meetings';
import { mergeContactFields } from '../../domain/duplicates/mergeContactFields';
import { createFollowUpRecord } from '../../domain/followUps/createFollowUpRecord';
import { createId, createRecord, updateRecord } from '../../sync/changes';
import { selectLanguage } from '../deviceSlice';
import { selectEvent } from '../events/eventCache';
import { composeContent } from '../followUps/draftThunks';
import { selectDeliveryStatus } from '../followUps/followUpSelectors';
import {
  selectContact,
  selectContactFollowUps,
  selectContactInteractions,
} from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';
import { getRemainingScanCount } from './scanLimit';
import { getToday } from './scanSettings';

function planNewContact(fields) {
  const contact = { ...fields, id: createId(), lastInteractionAt: fields.metAt };
  return { contact, change: createRecord('contacts', contact) };
}

function planMerge(existing, fields) {
  const values = {
    ...mergeContactFields(existing, fields, { isIncomingNewer: true }),
    lastInteractionAt: max([existing.lastInteractionAt, fields.metAt]),
  };
  return {
    contact: { ...existing, ...values },
    change: updateRecord('contacts', existing, values),
  };
}

function selectUneditedDrafts(state, contactId) {
  return selectContactFollowUps(state, contactId).filter(
    ({ id, kind, isEdited }) =>
      kind === 'followUp' && !isEdited && selectDeliveryStatus(state, id) === 'draft',
  );
}

/** A new meeting gets its own draft, which replaces any that the user has not touched. */
const planNewMeeting =
  (contact, meeting) =>
  (dispatch, getState, { adapters }) => {
    const state = getState();
    const followUp = createFollowUpRecord({
      contact,
      meeting,
      event: selectEvent(state, meeting.eventId),
      sender: selectUser(state),
      locale: selectLanguage(state),
      timeZone: adapters.deviceLocale.getTimeZone(),
      currentTime: adapters.clock.getCurrentTime().toISOString(),
      isRepeatMeeting: Boolean(selectContact(state, contact.id)),
    });
    return [
      ...selectUneditedDrafts(state, contact.id).map((draft) =>
        updateRecord('followUps', draft, { status: 'skipped' }),
      ),
      createRecord('interactions', meeting),
      createRecord('followUps', followUp),
    ];
  };

/** A second scan of one meeting, such as the card after the badge, adds to it and to its draft. */
const planMeeting = (contact, meeting) => (dispatch, getState) => {
  const recorded = findSameMeeting(selectContactInteractions(getState(), contact.id), meeting);
  if (!recorded) return dispatch(planNewMeeting(contact, meeting));

  const texts = joinMeetingTexts(recorded, meeting);
  const sources = { contact, meeting: { ...recorded, ...texts } };
  return [
    updateRecord('interactions', recorded, texts),
    ...selectUneditedDrafts(getState(), contact.id)
      .filter(({ interactionId }) => interactionId === recorded.id)
      .map((draft) => updateRecord('followUps', draft, dispatch(composeContent(draft, sources)))),
  ];
};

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
    const { source, eventId } = entry.contact;
    const existing = selectContact(getState(), entry.duplicateId);
    const fields = {
      ...entry.contact,
      metAt: getMeetingTime(entry.contact.metAt, selectEvent(getState(), eventId)),
      groupId: entry.group?.id,
      scanDay: source === 'scan' ? getToday(adapters) : null,
      createdAt: adapters.clock.getCurrentTime().toISOString(),
    };
    const { contact, change } = existing ? planMerge(existing, fields) : planNewContact(fields);
    const meeting = {
      ...entry.meeting,
      id: createId(),
      contactId: contact.id,
      kind: 'meeting',
      at: fields.metAt,
      eventId,
    };

    const isOverLimit = source === 'scan' && !existing && dispatch(getRemainingScanCount()) === 0;
    await session.syncEngine.save(
      compact([
        entry.group && createRecord('groups', entry.group),
        change,
        ...dispatch(planMeeting(contact, meeting)),
        eventId && createRecord('attendance', { id: eventId, status: 'attended' }),
      ]),
      isOverLimit ? 'scanLimit' : null,
    );
    return { contactId: contact.id, isOverLimit };
  };
