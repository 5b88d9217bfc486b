import { groupByContact } from '@metwell/core/network/groupByContact';

import { buildListItems, buildListSections } from './buildListItems.js';

const CONTACTS = [
  { id: 'zoe', fullName: 'Zoë', eventId: 'spring', metAt: '2026-03-01', groupId: 'press' },
  { id: 'oskar', fullName: 'Øskar', eventId: 'autumn', metAt: '2026-10-01', groupId: 'deleted' },
  { id: 'olga', fullName: 'olga', eventId: 'deleted', metAt: '2026-06-01' },
  { id: 'ann', fullName: 'Ann', source: 'import', metAt: null },
];

function listEntries(grouping, interactions = [], visibleIds = null) {
  const context = {
    grouping,
    interactionsByContact: groupByContact(interactions),
    eventsById: { spring: {}, autumn: {} },
    groupsById: { press: { name: 'Press' } },
  };
  return buildListItems(buildListSections(CONTACTS, context), visibleIds)
    .map(({ section, contactId }) => contactId ?? `[${section.id ?? section.kind}]`)
    .join(' ');
}

test('by event, the newest section comes first and imports come last', () => {
  expect(listEntries('event')).toBe('[autumn] oskar [noEvent] olga [spring] zoe [imported] ann');
});

test('a contact met again is listed under both events', () => {
  const meeting = { contactId: 'zoe', eventId: 'autumn', at: '2026-10-02' };
  expect(listEntries('event', [meeting])).toBe(
    '[autumn] zoe oskar [noEvent] olga [spring] zoe [imported] ann',
  );
});

test('a filter removes rows and the sections that it empties', () => {
  expect(listEntries('name', [], new Set(['olga', 'zoe']))).toBe('[O] olga [Z] zoe');
});

test('by name, Chinese family names are in pinyin order', () => {
  const contacts = ['张伟', '李娜', '陈静'].map((fullName) => ({ id: fullName, fullName }));
  const sections = buildListSections(contacts, { grouping: 'name', locale: 'zh' });
  expect(sections.map(({ id }) => id)).toEqual(['陈', '李', '张']);
});

test('adding a contact rebuilds only its own section', () => {
  const context = { grouping: 'name' };
  const sections = buildListSections(CONTACTS, context);

  const nextSections = buildListSections([...CONTACTS, { id: 'omar', fullName: 'Omar' }], context);

  expect(nextSections.filter((section) => !sections.includes(section))).toMatchObject([
    { contactIds: ['olga', 'omar', 'oskar'] },
  ]);
});

test('by group, a deleted group counts as none', () => {
  expect(listEntries('group')).toBe('[press] zoe [noGroup] ann olga oskar');
});

test('by name, case and accents do not affect the order', () => {
  expect(listEntries('name')).toBe('[A] ann [O] olga oskar [Z] zoe');
});
