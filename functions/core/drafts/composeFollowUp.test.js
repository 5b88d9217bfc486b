import merge from 'lodash/merge.js';
import range from 'lodash/range.js';

import { composeFollowUp } from './composeFollowUp.js';

const INPUT = {
  contact: { fullName: 'Amara Okafor', title: 'Head of Grid Storage', company: 'Nordwind GmbH' },
  meeting: { at: '2027-03-02T10:00:00Z', topic: 'battery storage', nextStep: '' },
  event: { name: 'Energy Week' },
  sender: { name: 'Lena Fischer', title: 'Founder', company: 'Voltaro' },
  locale: 'en',
  currentTime: '2027-03-02T18:00:00Z',
};

const composeMail = (overrides) => composeFollowUp(merge({}, INPUT, overrides));

test('quotes the topic and the next step', () => {
  const { subject, body } = composeMail({ meeting: { nextStep: 'send the pilot results' } });

  expect(subject).toMatch(/Energy Week.*battery storage/);
  expect(body).toMatch(
    /^Hi Amara,\n\n.*Energy Week today.*battery storage.*\n\n.*I'll send the pilot results/,
  );
});

test("signs with the sender's card", () => {
  expect(composeMail().body).toMatch(/\nLena Fischer\nFounder, Voltaro$/);
});

test.each([
  ['2027-03-03T09:00:00Z', 'yesterday'],
  ['2027-03-05T09:00:00Z', 'on Tuesday'],
  ['2027-03-10T09:00:00Z', 'last week'],
  ['2027-06-10T09:00:00Z', 'in March'],
])('on %s the meeting was %s', (currentTime, expectedText) => {
  expect(composeMail({ currentTime }).body).toContain(expectedText);
});

test('the time zone decides the day', () => {
  expect(composeMail({ timeZone: 'Asia/Tokyo' }).body).toContain('yesterday');
});

test('a repeat meeting is not described as a first one', () => {
  expect(composeMail({ contact: { metAt: '2026-10-14T10:00:00Z' } }).body).toContain('again');
});

test.each([
  [
    'a recruiter at a career fair',
    { contact: { title: 'Recruiter' }, event: { name: 'Career Fair' } },
    /roles|opportunities/,
  ],
  [
    'an investor',
    { contact: { title: 'Partner', company: 'Fjord Capital' } },
    /what we're building/,
  ],
  ['a returning customer', { contact: { notes: 'existing customer' } }, /working with/],
  ['a journalist', { contact: { title: 'Reporter' } }, /story/],
  ['a note about a demo', { contact: { notes: 'keen on a demo' } }, /demo/],
])('%s gets a fitting request', (description, overrides, expectedPattern) => {
  expect(composeMail(overrides).body).toMatch(expectedPattern);
});

test.each([
  [
    'a recruiter',
    { contact: { title: 'Recruiter' }, event: { name: 'Career Fair' } },
    /role|opportunities/,
  ],
  ['an investor', { contact: { title: 'Investor' } }, /investor/],
  [
    'a customer',
    { contact: { notes: 'bought from us in 2023' } },
    /your business|working with you/,
  ],
])(
  'with a next step, %s gets a fitting remark and no second request',
  (description, overrides, expectedPattern) => {
    const { body } = composeMail({ ...overrides, meeting: { nextStep: 'call on Friday' } });

    expect(body).toMatch(expectedPattern);
    expect(body).not.toMatch(/minutes|\?[^]*\?/);
  },
);

test.each([
  ['a discount', { meeting: { nextStep: 'apply nonprofit discount' } }],
  ["a recruiter's note", { sender: { title: 'Recruiter' }, meeting: { nextStep: 'apply online' } }],
])('%s does not make the sender a job seeker', (description, overrides) => {
  expect(composeMail(overrides).body).not.toMatch(/opportunities at|considered for/);
});

test('a customer who wants a demo is still a returning customer', () => {
  const { body } = composeMail({ contact: { notes: 'existing customer, wants a demo' } });

  expect(body).toMatch(/again[^]*demo/);
});

test('an investor who declined is not asked for a pitch meeting', () => {
  const { body } = composeMail({
    contact: { title: 'Investor' },
    meeting: { topic: 'too early for them' },
  });

  expect(body).not.toContain('?');
});

test('without a topic, the subject names the sender', () => {
  expect(composeMail({ meeting: { topic: null } }).subject).toContain('Lena Fischer (Voltaro)');
});

test("the sender's label for a visit is not quoted", () => {
  const mail = composeMail({ event: { name: 'Customer visit - Nordwind' } });

  expect(JSON.stringify(mail)).not.toContain('Customer visit');
});

test("without a time zone, the meeting's offset decides the day", () => {
  const { body } = composeMail({
    meeting: { at: '2027-03-02T16:00:00-0800' },
    currentTime: '2027-03-03T03:00:00Z',
  });

  expect(body).toContain('today');
});

test.each([
  'not hiring',
  'potential customer',
  'SAP renewal in June',
  'confidential: they are hiring a new CFO',
])('the note "%s" changes nothing', (notes) => {
  expect(composeMail({ contact: { notes } })).toEqual(composeMail());
});

test.each([
  ['the notes', { contact: { notes: 'seems junior, no budget' } }],
  ['the topic', { meeting: { topic: 'pricing - seems junior, no budget' } }],
  ['the next step', { meeting: { nextStep: 'send deck (seems junior, no budget)' } }],
])('a private remark in %s is not quoted', (description, overrides) => {
  expect(JSON.stringify(composeMail(overrides))).not.toMatch(/junior|budget/);
});

test.each(['n/a', 'no action', 'find out who signs', 'Nothing, just swapped cards'])(
  'the next step "%s" is omitted',
  (nextStep) => {
    expect(composeMail({ meeting: { nextStep } })).toEqual(composeMail());
  },
);

test('the numbers of a list on one line are not quoted', () => {
  const { body } = composeMail({ meeting: { nextStep: '1. send the deck 2. book a demo' } });

  expect(body).toMatch(/send the deck\. .*book a demo/);
});

test('the subject keeps the case of the event name', () => {
  const subjects = [0, 1].map(
    (variant) => composeMail({ event: { name: 'eMerge' }, variant }).subject,
  );

  expect(subjects).toEqual([expect.stringContaining('eMerge'), expect.stringContaining('eMerge')]);
});

test('the request does not repeat the next step', () => {
  const { body } = composeMail({ meeting: { nextStep: "she'll ask IT and let me know" } });

  expect(body.match(/let me know/gi)).toHaveLength(1);
});

test('template syntax in a value stays text', () => {
  expect(composeMail({ event: { name: '[$&] {senderName}' } }).body).toContain('[$&] {senderName}');
});

test('of 200 drafts with every input value masked, at least 100 differ', () => {
  const titles = ['Recruiter', 'Investor', 'Buyer', 'Engineer', 'Professor', 'Designer', ''];
  const notes = ['seems junior, no budget', 'wants a demo', 'rude to our intern', '', ''];
  const bodies = range(200).map((index) => {
    const { body } = composeMail({
      contact: { fullName: `Person${index}`, title: titles[index % 7], notes: notes[index % 5] },
      meeting: { topic: index % 2 ? 'storage' : '', nextStep: index % 3 ? '' : 'send the deck' },
    });
    return body.replace(`Person${index}`, '');
  });

  expect(new Set(bodies).size).toBeGreaterThanOrEqual(100);
  expect(bodies.join()).not.toMatch(/junior|budget|rude/);
});
