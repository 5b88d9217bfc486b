import { foldText } from '@metwell/core/text/foldText';

export const GROUPINGS = ['event', 'group', 'name'];

const LETTER = /^\p{L}/u;

function compareValues(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Compares folded names, because a collator takes seconds on thousands of names on a phone. */
function sortByName(contacts) {
  return contacts
    .map((contact) => ({ contact, key: foldText(contact.fullName) }))
    .sort((first, second) => compareValues(first.key, second.key))
    .map(({ contact }) => contact);
}

function addToSection(sections, kind, id, contact) {
  const key = `${kind}/${id}`;
  if (!sections.has(key)) sections.set(key, { key, kind, id, contactIds: [], latestAt: '' });
  sections.get(key).contactIds.push(contact.id);
  return sections.get(key);
}

/** Returns one `{ contact, eventId, at }` for each event where a contact was met. */
function listEventMeetings(contacts, interactions, eventsById) {
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  const meetings = new Map();
  function addMeeting(contact, eventId, at) {
    if (contact && eventsById[eventId])
      meetings.set(`${eventId}/${contact.id}`, { contact, eventId, at });
  }
  contacts.forEach((contact) => addMeeting(contact, contact.eventId, contact.metAt ?? ''));
  interactions.forEach(({ contactId, eventId, at }) =>
    addMeeting(contactsById.get(contactId), eventId, at),
  );
  return [...meetings.values()];
}

function groupByEvent(contacts, { interactions, eventsById }) {
  const eventMeetings = listEventMeetings(contacts, interactions, eventsById);
  const contactsWithEvent = new Set(eventMeetings.map(({ contact }) => contact));
  const others = contacts.filter((contact) => !contactsWithEvent.has(contact));
  const otherMeetings = others
    .filter(({ source }) => source !== 'import')
    .map((contact) => ({ contact, eventId: null, at: contact.metAt ?? '' }));

  const sections = new Map();
  const meetings = [...eventMeetings, ...otherMeetings];
  for (const { contact, eventId, at } of meetings.sort((first, second) =>
    compareValues(second.at, first.at),
  )) {
    addToSection(sections, eventId ? 'event' : 'noEvent', eventId, contact).latestAt ||= at;
  }
  for (const contact of others.filter(({ source }) => source === 'import')) {
    addToSection(sections, 'imported', null, contact);
  }
  return [...sections.values()];
}

function groupByGroup(contacts, { groupsById }) {
  const sections = new Map();
  for (const contact of contacts) {
    if (groupsById[contact.groupId]) addToSection(sections, 'group', contact.groupId, contact);
    else addToSection(sections, 'noGroup', null, contact);
  }
  const getSortKey = ({ id }) => (id ? foldText(groupsById[id].name) : '\uffff');
  return [...sections.values()].sort((first, second) =>
    compareValues(getSortKey(first), getSortKey(second)),
  );
}

function groupByInitial(contacts) {
  const sections = new Map();
  for (const contact of contacts) {
    const initial = LETTER.exec(foldText(contact.fullName))?.[0].toUpperCase() ?? '#';
    addToSection(sections, 'initial', initial, contact);
  }
  return [...sections.values()];
}

const GROUP_FUNCTIONS = { event: groupByEvent, group: groupByGroup, name: groupByInitial };

export function createRowItems(contactIds, keyPrefix = '') {
  return contactIds.map((contactId) => ({ key: `${keyPrefix}/${contactId}`, contactId }));
}

/**
 * Returns the items of the grouped list: each `{ key, section }`, then a `{ key, contactId }` for each
 * of its rows. A section is `{ kind, id, contactIds, latestAt }`. By event, a contact is listed under
 * every event where they were met.
 *
 * @param {{ grouping: string, interactions: object[], eventsById: object, groupsById: object }} context
 */
export function buildListItems(contacts, context) {
  return GROUP_FUNCTIONS[context.grouping](sortByName(contacts), context).flatMap((section) => [
    { key: section.key, section },
    ...createRowItems(section.contactIds, section.key),
  ]);
}
