import { findQuietContacts } from './findQuietContacts.js';

const lastInteractionAt = '2026-06-01T00:00:00.000Z';
const network = [
  { id: 'weak', isQuiet: true, strength: 0.2, lastInteractionAt },
  { id: 'active', isQuiet: false, strength: 0.9, lastInteractionAt },
  { id: 'strong', isQuiet: true, strength: 0.6, lastInteractionAt },
];
const findIds = (dismissedSuggestions) =>
  findQuietContacts(network, { dismissedSuggestions }).map(({ id }) => id);

test('lists quiet contacts, strongest first', () => {
  expect(findIds([])).toEqual(['strong', 'weak']);
});

test('omits a dismissed contact', () => {
  expect(findIds([{ id: 'quiet_strong', dismissedAt: '2026-10-01T00:00:00.000Z' }])).toEqual([
    'weak',
  ]);
});

test('a dismissal ends with the next interaction', () => {
  expect(findIds([{ id: 'quiet_strong', dismissedAt: '2026-05-01T00:00:00.000Z' }])).toContain(
    'strong',
  );
});
