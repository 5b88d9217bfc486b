import { appendToList } from '@metwell/core/network/appendToList';
import { compareText } from '@metwell/core/text/compareText';
import { foldText } from '@metwell/core/text/foldText';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';

export const GROUPINGS = ['event', 'group', 'name'];

const LETTER = /^\p{L}/u;

/** Cached per contact object, which an edit replaces. */
const getRow = memoize(({ id, fullName, metAt }) => ({
  id,
  nameKey: foldText(fullName),
  at: metAt ?? '',
}));
getRow.cache = new WeakMap();

const compareByName = (first, second) => compareText(first.nameKey, second.nameKey);
const compareNewestFirst = (first, second) =>
  first.at === second.at
    ? compareText(first.nameKey, second.nameKey)
    : compareText(second.at, first.at);

function createSection(kind, id, rows, latestAt = '') {
  const contactIds = rows.map((row) => row.id);
  return { key: `${kind}/${id}`, kind, id, contactIds, latestAt };
}

function groupByEvent(contacts, { interactionsByContact, eventsById }) {
  const rowsByEventId = new Map();
  const importedRows = [];
  for (const contact of contacts) {
    const row = getRow(contact);
    let hasEvent = Boolean(eventsById[contact.eventId]);
    if (hasEvent) appendToList(rowsByEventId, contact.eventId, row);
    interactionsByContact.get(row.id)?.forEach(({ eventId, at }) => {
      const isListed =
        eventId === contact.eventId || rowsByEventId.get(eventId)?.at(-1).id === row.id;
      if (isListed || !eventsById[eventId]) return;
      appendToList(rowsByEventId, eventId, { ...row, at });
      hasEvent = true;
    });
    if (hasEvent) continue;
    if (contact.source === 'import') importedRows.push(row);
    else appendToList(rowsByEventId, null, row);
  }

  const sections = Array.from(rowsByEventId, ([eventId, rows]) => {
    rows.sort(compareNewestFirst);
    return createSection(eventId ? 'event' : 'noEvent', eventId, rows, rows[0].at);
  });
  return [
    ...sections.sort((first, second) => compareText(second.latestAt, first.latestAt)),
    createSection('imported', null, importedRows.sort(compareByName)),
  ];
}

function groupByGroup(contacts, { groupsById }) {
  const rowsByGroupId = new Map();
  for (const contact of contacts) {
    const groupId = groupsById[contact.groupId] ? contact.groupId : null;
    appendToList(rowsByGroupId, groupId, getRow(contact));
  }
  const sections = Array.from(rowsByGroupId, ([groupId, rows]) =>
    createSection(groupId ? 'group' : 'noGroup', groupId, rows.sort(compareByName)),
  );
  return sortBy(sections, ({ id }) => id && foldText(groupsById[id].name));
}

function groupByInitial(contacts) {
  const rowsByInitial = new Map();
  for (const row of contacts.map(getRow).sort(compareByName)) {
    appendToList(rowsByInitial, LETTER.exec(row.nameKey)?.[0].toUpperCase() ?? '#', row);
  }
  return Array.from(rowsByInitial, ([initial, rows]) => createSection('initial', initial, rows));
}

const GROUP_FUNCTIONS = { event: groupByEvent, group: groupByGroup, name: groupByInitial };

/**
 * Returns the sections of the list in order, each `{ key, kind, id, contactIds, latestAt }`.
 * By event, a contact is listed under every event where they were met.
 *
 * @param {{ grouping: string, interactionsByContact: Map, eventsById: object, groupsById: object }} context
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
