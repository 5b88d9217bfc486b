import { appendToList } from '@metwell/core/network/appendToList';
import { listEventIds } from '@metwell/core/network/buildNetwork';
import { compareText } from '@metwell/core/text/compareText';
import { foldText } from '@metwell/core/text/foldText';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';

export const GROUPINGS = ['event', 'group', 'name'];

const LETTER = /^\p{L}/u;

/** Cached per contact object, which an edit replaces. */
const getNameRow = memoize(({ id, fullName }) => ({ id, nameKey: foldText(fullName) }));
getNameRow.cache = new WeakMap();

const compareByName = (first, second) => compareText(first.nameKey, second.nameKey);
const compareNewestFirst = (first, second) =>
  compareText(second.at, first.at) || compareText(first.nameKey, second.nameKey);

function createSection(kind, id, rows) {
  const contactIds = rows.map((row) => row.id);
  return { key: `${kind}/${id}`, kind, id, contactIds, latestAt: rows[0]?.at ?? '' };
}

function getLatestTimeAtEvent(contact, interactions, eventId) {
  let latestTime = (contact.eventId === eventId && contact.metAt) || '';
  for (const interaction of interactions) {
    if (interaction.eventId === eventId && interaction.at > latestTime) latestTime = interaction.at;
  }
  return latestTime;
}

function groupByEvent(contacts, { interactionsByContact, eventsById }) {
  const rowsByEventId = new Map();
  const importedRows = [];
  for (const contact of contacts) {
    const { id, nameKey } = getNameRow(contact);
    const interactions = interactionsByContact[id] ?? [];
    const eventIds = listEventIds(contact, interactions).filter((eventId) => eventsById[eventId]);
    for (const eventId of eventIds) {
      const at = getLatestTimeAtEvent(contact, interactions, eventId);
      appendToList(rowsByEventId, eventId, { id, nameKey, at });
    }
    if (eventIds.length > 0) continue;
    if (contact.source === 'import') importedRows.push({ id, nameKey });
    else appendToList(rowsByEventId, null, { id, nameKey, at: contact.metAt ?? '' });
  }

  const sections = Array.from(rowsByEventId, ([eventId, rows]) =>
    createSection(eventId ? 'event' : 'noEvent', eventId, rows.sort(compareNewestFirst)),
  );
  return [
    ...sections.sort((first, second) => compareText(second.latestAt, first.latestAt)),
    createSection('imported', null, importedRows.sort(compareByName)),
  ];
}

function groupByGroup(contacts, { groupsById }) {
  const rowsByGroupId = new Map();
  for (const contact of contacts) {
    const groupId = groupsById[contact.groupId] ? contact.groupId : null;
    appendToList(rowsByGroupId, groupId, getNameRow(contact));
  }
  const sections = Array.from(rowsByGroupId, ([groupId, rows]) =>
    createSection(groupId ? 'group' : 'noGroup', groupId, rows.sort(compareByName)),
  );
  return sortBy(sections, ({ id }) => id && foldText(groupsById[id].name));
}

function groupByInitial(contacts) {
  const rowsByInitial = new Map();
  for (const row of contacts.map(getNameRow).sort(compareByName)) {
    appendToList(rowsByInitial, LETTER.exec(row.nameKey)?.[0].toUpperCase() ?? '#', row);
  }
  return Array.from(rowsByInitial, ([initial, rows]) => createSection('initial', initial, rows));
}

const GROUP_FUNCTIONS = { event: groupByEvent, group: groupByGroup, name: groupByInitial };

/**
 * Returns the sections of the list in order, each `{ key, kind, id, contactIds, latestAt }`.
 * By event, a contact is listed under every event where they were met.
 *
 * @param {{ grouping: string, interactionsByContact: object, eventsById: object, groupsById: object }} context
 */
export function buildListSections(contacts, context) {
  return GROUP_FUNCTIONS[context.grouping](contacts, context);
}

export function createRowItems(contactIds, keyPrefix = '') {
  return contactIds.map((contactId) => ({ key: `${keyPrefix}/${contactId}`, contactId }));
}

/**
 * Returns a `{ key, section }` for each section that has rows, then a `{ key, contactId }` for each
 * of its rows. A Set of `visibleIds` limits the rows.
 */
export function buildListItems(sections, visibleIds) {
  const itemLists = sections.map((section) => {
    const contactIds = visibleIds
      ? section.contactIds.filter((id) => visibleIds.has(id))
      : section.contactIds;
    if (contactIds.length === 0) return [];
    const header = { key: section.key, section: { ...section, contactIds } };
    return [header].concat(createRowItems(contactIds, section.key));
  });
  return [].concat(...itemLists);
}
