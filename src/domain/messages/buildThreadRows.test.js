import { buildThreadRows } from './buildThreadRows.js';

const getTime = (day, minute) => new Date(2027, 1, day, 12, minute).toISOString();

function createMessage(day, minute, fields) {
  return { id: `${day}-${minute}`, senderId: 'lena', sentAt: getTime(day, minute), ...fields };
}

const getTypes = (rows) => rows.map(({ type }) => type);

test('each local day starts with a day row', () => {
  const messages = [createMessage(17, 1), createMessage(17, 0), createMessage(16, 0)];

  expect(getTypes(buildThreadRows(messages, []))).toEqual([
    'message',
    'message',
    'day',
    'message',
    'day',
  ]);
});

test.each([
  ['the same sender a minute later', createMessage(16, 1), false],
  ['the same sender ten minutes later', createMessage(16, 10), true],
  ['the other member', createMessage(16, 1, { senderId: 'jonas' }), true],
  ['an unsent message', createMessage(16, 1, { state: 'sending' }), true],
])('endsGroup of a message followed by %s', (_name, nextMessage, expected) => {
  const [, row] = buildThreadRows([nextMessage, createMessage(16, 0)], []);

  expect(row.endsGroup).toBe(expected);
});

test('key changes between two messages give one notice there', () => {
  const messages = [createMessage(16, 30), createMessage(16, 0)];
  const keyChangeTimes = [getTime(15, 0), getTime(16, 10), getTime(16, 20)];

  expect(getTypes(buildThreadRows(messages, keyChangeTimes))).toEqual([
    'message',
    'keyChange',
    'message',
    'day',
  ]);
});
