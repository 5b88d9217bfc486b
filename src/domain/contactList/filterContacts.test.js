import { groupByContact } from '@metwell/core/network/groupByContact';

import { filterContacts } from './filterContacts.js';

const currentTime = '2026-10-20';
const contacts = [
  { id: 'new', metAt: '2026-10-14', company: 'Acme GmbH', priority: true },
  { id: 'metAgain', metAt: '2025-01-01', company: 'ACME' },
  { id: 'old', metAt: '2025-01-01', lastInteractionAt: '2025-01-02' },
  { id: 'undated', metAt: null, source: 'import' },
];
const interactions = [
  { contactId: 'metAgain', kind: 'meeting', at: '2026-10-15' },
  { contactId: 'old', kind: 'meeting', at: '2025-01-01' },
  { contactId: 'old', kind: 'email', at: '2025-01-02' },
];
const context = {
  currentTime,
  interactionsByContact: groupByContact(interactions),
  followUpsByContact: groupByContact([{ contactId: 'old', status: 'sent' }]),
  exportedContactIds: new Set(['new', 'old']),
};

test.each([
  [{ recent: true }, ['new', 'metAgain']],
  [{ quiet: true }, ['old']],
  [{ company: { key: 'acme' } }, ['new', 'metAgain']],
  [{ notFollowedUp: true }, ['new', 'metAgain']],
  [{ notInCrm: true }, ['metAgain', 'undated']],
  [{ recent: true, priority: true, quiet: false }, ['new']],
])('%j keeps %j', (filters, expectedIds) => {
  expect(filterContacts(contacts, { ...context, filters }).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
