import { appendToList } from '@metwell/core/network/appendToList';
import { compareText } from '@metwell/core/text/compareText';
import { foldText } from '@metwell/core/text/foldText';
import sortBy from 'lodash/sortBy.js';

import { hasSameItems } from '../caching/hasSameItems.js';
import { memoizeByObject } from '../caching/memoizeByObject.js';

export const GROUPINGS = ['event', 'group', 'name'];

const LETTER = /^\p{L}/u;

const getNameKey = memoizeByObject(({ fullName }) => foldText(fullName));

const compareNewestFirst = (first, second) =>
  compareText(second.at, first.at) || compareText(first.nameKey, second.nameKey);

function orderByDate(rows) {
  const sortedRows = rows
    .map((row) => ({ id: row.id, nameKey: getNameKey(row), at: row.metAt ?? '' }))
    .sort(compareNewestFirst);
  return { contactIds: sortedRows.map((row) => row.id), latestAt: sortedRows[0].at };
}

/** Sorts plain strings, because without a JIT a comparison function is several times slower. */
function orderByName(rows) {
  const sortKeys = rows.map((row) => `${getNameKey(row)}\0${row.id}`).sort();
  return { contactIds: sortKeys.map((key) => key.slice(key.lastIndexOf('\0') + 1)), latestAt: '' };
}

function createSection(kind, id, rows) {
  const orderRows = kind === 'event' || kind === 'noEvent' ? orderByDate : orderByName;
  return { key: `${kind}/${id}`, kind, id, ...orderRows(rows) };
}

const cachedSectionsByFirstRow = new WeakMap();

/** Reuses a section whose rows are unchanged, so that saving a contact sorts only its own. */
function getSection(kind, id, rows) {
  const { section, rows: cachedRows } = cachedSectionsByFirstRow.get(rows[0]) ?? {};
  if (section?.kind === kind && section.id === id && hasSameItems(cachedRows, rows)) return section;
  const newSection = createSection(kind, id, rows);
  cachedSectionsByFirstRow.set(rows[0], { section: newSection, rows });
  return newSection;
}

/** The row of a contact under the event of a later meeting. */
const getMeetingRow = memoizeByObject(({ contactId, at }) => ({
  id: contactId,
  fullName: '',
  metAt: at,
}));

function groupByEvent(contacts, { interactionsByContact, eventsById }) {
  const rowsByEventId = new Map(Object.keys(eventsById).map((eventId) => [eventId, []]));
  const noEventRows = [];
  const importedRows = [];
  contacts.forEach((contact) => {
    const firstEventRows = rowsByEventId.get(contact.eventId);
    firstEventRows?.push(contact);
    let hasEvent = Boolean(firstEventRows);
    interactionsByContact.get(contact.id)?.forEach((interaction) => {
      const rows =
        interaction.eventId !== contact.eventId && rowsByEventId.get(interaction.eventId);
      if (!rows || rows.at(-1)?.id === contact.id) return;
      rows.push(getMeetingRow(interaction));
      hasEvent = true;
    });
    if (!hasEvent) (contact.source === 'import' ? importedRows : noEventRows).push(contact);
  });

  const datedSections = [...rowsByEventId, [null, noEventRows]]
    .filter(([, rows]) => rows.length > 0)
    .map(([eventId, rows]) => getSection(eventId ? 'event' : 'noEvent', eventId, rows))
    .sort((first, second) => compareText(second.latestAt, first.latestAt));
  if (importedRows.length === 0) return datedSections;
  return [...datedSections, getSection('imported', null, importedRows)];
}

function groupByGroup(contacts, { groupsById }) {
  const rowsByGroupId = new Map();
  for (const contact of contacts) {
    appendToList(rowsByGroupId, groupsById[contact.groupId] ? contact.groupId : null, contact);
  }
  const sections = Array.from(rowsByGroupId, ([groupId, rows]) =>
    getSection(groupId ? 'group' : 'noGroup', groupId, rows),
  );
  return sortBy(sections, ({ id }) => id && foldText(groupsById[id].name));
}

/** Only the initials follow the locale's order: a collator is too slow for thousands of names. */
function groupByInitial(contacts, { locale }) {
  const rowsByInitial = new Map();
  for (const contact of contacts) {
    appendToList(
      rowsByInitial,
      LETTER.exec(getNameKey(contact))?.[0].toUpperCase() ?? '#',
      contact,
    );
  }
  const sections = Array.from(rowsByInitial, ([initial, rows]) =>
    getSection('initial', initial, rows),
  );
  const collator = new Intl.Collator(locale);
  return sections.sort((first, second) => collator.compare(first.id, second.id));
}

const GROUP_FUNCTIONS = { event: groupByEvent, group: groupByGroup, name: groupByInitial };

/**
 * Returns the sections of the list in order, each `{ key, kind, id, contactIds, latestAt }`.
 * By event, a contact is listed under every event where they were met.
 *
 * @param {{ grouping: string, locale: string, interactionsByContact: Map, eventsById: object,
 *   groupsById: object }} context
 */
export function buildListSections(contacts, context) {
  return GROUP_FUNCTIONS[context.grouping](contacts, context);
}

export function createRowItems(contactIds, keyPrefix = '') {
  return contactIds.map((contactId) => ({ key: `${keyPrefix}/${contactId}`, contactId }));
}

function createSectionItems(section) {
  const { key, contactIds } = section;
  return contactIds.length > 0 ? [{ key, section }].concat(createRowItems(contactIds, key)) : [];
}

const getSectionItems = memoizeByObject(createSectionItems);

/**
 * Returns a `{ key, section }` for each section that has rows, then a `{ key, contactId }` for each
 * of its rows. A Set of `visibleIds` limits the rows.
 */
export function buildListItems(sections, visibleIds) {
  const itemLists = sections.map((section) => {
    if (!visibleIds) return getSectionItems(section);
    const contactIds = section.contactIds.filter((id) => visibleIds.has(id));
    return createSectionItems({ ...section, contactIds });
  });
  return [].concat(...itemLists);
}
