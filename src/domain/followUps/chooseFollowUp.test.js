import { chooseFollowUp, findIntroduction } from './chooseFollowUp.js';

const SENT_MAIL = { kind: 'followUp', status: 'sent', interactionId: 'meeting-1' };
const INPUT = {
  contact: { lastInteractionAt: '2027-03-01T10:00:00Z' },
  followUps: [SENT_MAIL],
  meeting: { id: 'meeting-1' },
  currentTime: '2027-03-02T10:00:00Z',
};

test('a waiting draft is opened', () => {
  const draft = { kind: 'reconnect', status: 'draft' };

  expect(chooseFollowUp({ ...INPUT, followUps: [SENT_MAIL, draft] })).toEqual({ followUp: draft });
});

test('a meeting is not followed up twice', () => {
  expect(chooseFollowUp(INPUT)).toEqual({ followUp: SENT_MAIL });
});

test('a later meeting gets a new follow-up', () => {
  expect(chooseFollowUp({ ...INPUT, meeting: { id: 'meeting-2' } })).toEqual({ kind: 'followUp' });
});

test('months after the last interaction, the next mail reconnects', () => {
  expect(chooseFollowUp({ ...INPUT, currentTime: '2027-06-02T10:00:00Z' })).toEqual({
    kind: 'reconnect',
  });
});

test('an introduction is found from either contact', () => {
  const introduction = { kind: 'introduction', contactId: 'a', otherContactId: 'b' };

  expect(findIntroduction([introduction], ['b', 'a'])).toBe(introduction);
});
