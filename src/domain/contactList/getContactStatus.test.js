import { getContactStatus } from './getContactStatus.js';

const CONTEXT = {
  syncState: 'synced',
  followUps: [{ status: 'sent' }],
  interactionCount: 2,
  currentTime: new Date('2026-10-20'),
};

test.each([
  ['a past reminder', { remindAt: '2026-10-19', lastInteractionAt: '2026-10-01' }, 'reminder'],
  [
    'a reminder that was acted on',
    { remindAt: '2026-10-18', lastInteractionAt: '2026-10-19' },
    'sent',
  ],
  ['a coming reminder', { remindAt: '2026-10-21', lastInteractionAt: '2026-10-01' }, 'sent'],
  ['an old sent mail', { lastInteractionAt: '2026-01-01' }, 'quiet'],
])('gives the status of a contact with %s', (_, contact, expected) => {
  expect(getContactStatus(contact, CONTEXT)).toBe(expected);
});

test('a pending upload outranks a due reminder', () => {
  expect(getContactStatus({ remindAt: '2026-10-19' }, { ...CONTEXT, syncState: 'local' })).toBe(
    'local',
  );
});
