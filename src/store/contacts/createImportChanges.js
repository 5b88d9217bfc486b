import { foldText } from '@metwell/core/text/foldText';
import { lightFormat } from 'date-fns/lightFormat';
import compact from 'lodash/compact';
import max from 'lodash/max';
import pick from 'lodash/pick';

import { listMeetings } from '../../domain/contactHistory/meetings';
import { mergeCandidate } from '../../domain/contactImport/planImport';
import { truncateText } from '../../domain/duplicates/fitContactLimits';
import { createFollowUpRecord } from '../../domain/followUps/createFollowUpRecord';
import { GROUP_COLORS, GROUP_ICONS, MAX_GROUP_NAME_LENGTH } from '../../domain/groups/groupSchema';
import { createId, createRecord, updateRecord } from '../../sync/changes';
import { WRITABLE_COLLECTIONS } from '../../sync/collections';
import { selectLanguage } from '../deviceSlice';
import { selectEvent, selectEvents } from '../events/eventCache';
import { selectContact, selectContactInteractions, selectGroups } from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';

const CONTACT_FIELDS = Object.keys(WRITABLE_COLLECTIONS.contacts.defaults);

/** Finds the record for each of `names` among `records`, and plans one for each unknown name. */
function resolveNames(names, records, planRecord) {
  const idsByKey = new Map(records.map(({ id, name }) => [foldText(name), id]));
  const idsByName = new Map();
  const changes = [];
  for (const name of new Set(compact(names))) {
    if (!idsByKey.has(foldText(name))) {
      changes.push(planRecord(truncateText(name, MAX_GROUP_NAME_LENGTH), changes.length));
      idsByKey.set(foldText(name), changes.at(-1).id);
    }
    idsByName.set(name, idsByKey.get(foldText(name)));
  }
  return { idsByName, changes };
}

/** Returns the ids of the events and groups that the rows name, and the changes that create the missing ones. */
export function resolveImportNames(state, entries, currentTime) {
  const candidates = entries.flatMap((entry) => entry.candidates);
  const events = resolveNames(
    candidates.map(({ eventName }) => eventName),
    selectEvents(state),
    (name) => createRecord('customEvents', { name, createdAt: currentTime }),
  );
  const groups = resolveNames(
    candidates.map(({ groupName }) => groupName),
    selectGroups(state),
    (name, index) =>
      createRecord('groups', {
        name,
        color: GROUP_COLORS[index % GROUP_COLORS.length].value,
        icon: GROUP_ICONS[0].value,
      }),
  );
  return {
    eventIdsByName: events.idsByName,
    groupIdsByName: groups.idsByName,
    changes: [...events.changes, ...groups.changes],
  };
}

/** Local noon of `date`, at most `currentTime`. A missing or future date is no meeting. */
function getMeetingTime(date, currentTime) {
  if (!date || date > lightFormat(currentTime, 'yyyy-MM-dd')) return null;
  const noon = new Date(`${date}T12:00:00`).toISOString();
  return noon < currentTime ? noon : currentTime;
}

/** A row's own event and date come first; the event chosen for the import fills the gaps. */
function resolveCandidate(
  state,
  candidate,
  { eventIdsByName, groupIdsByName, eventId, currentTime },
) {
  const rowEventId = eventIdsByName.get(candidate.eventName);
  const date = candidate.metOn ?? (rowEventId ? null : selectEvent(state, eventId)?.startDate);
  return {
    ...candidate,
    eventId: rowEventId ?? eventId,
    groupId: groupIdsByName.get(candidate.groupName) ?? null,
    metAt: getMeetingTime(date, currentTime),
  };
}

/** One meeting for each event that the contact's history lacks, or for its first known date. */
function listNewMeetings(state, contactId, candidates) {
  const meetings = listMeetings(selectContactInteractions(state, contactId));
  const knownCount = meetings.length;
  for (const { eventId, metAt } of candidates.filter((candidate) => candidate.metAt)) {
    const isKnown = meetings.some((meeting) => !eventId || meeting.eventId === eventId);
    if (!isKnown) meetings.push({ id: createId(), contactId, kind: 'meeting', at: metAt, eventId });
  }
  return meetings.slice(knownCount);
}

function createDraftChange(state, contact, meeting, { currentTime, timeZone }) {
  const event = selectEvent(state, contact.eventId);
  const sources = {
    contact,
    meeting,
    event,
    sender: selectUser(state),
    locale: selectLanguage(state),
  };
  return createRecord('followUps', createFollowUpRecord({ ...sources, currentTime, timeZone }));
}

/** Returns the changes for one entry of `planImport`. The contact's own change is the first. */
export function createEntryChanges(state, entry, context) {
  const existing = selectContact(state, entry.contactId);
  const id = existing?.id ?? createId();
  const candidates = entry.candidates.map((candidate) =>
    resolveCandidate(state, candidate, context),
  );
  const meetings = listNewMeetings(state, id, candidates);
  const times = compact([existing?.metAt, ...meetings.map(({ at }) => at)]).sort();
  const merged = compact([existing, ...candidates]).reduce(mergeCandidate);
  const values = {
    ...merged,
    metAt: times[0],
    lastInteractionAt: max([existing?.lastInteractionAt, ...meetings.map(({ at }) => at)]),
  };
  const meetingChanges = meetings.map((meeting) => createRecord('interactions', meeting));
  if (existing)
    return [updateRecord('contacts', existing, pick(values, CONTACT_FIELDS)), ...meetingChanges];

  const contact = {
    ...values,
    id,
    source: 'import',
    importId: context.importId,
    createdAt: context.currentTime,
  };
  return compact([
    createRecord('contacts', contact),
    ...meetingChanges,
    context.createsDrafts && createDraftChange(state, contact, meetings[0], context),
  ]);
}
