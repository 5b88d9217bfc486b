import { assert, constantFrom, integer, oneof, property, record, string } from 'fast-check';

import { LANGUAGES } from '../languages.js';
import { composeDraft } from './composeDraft.js';
import { DRAFT_KINDS, DRAFT_TONES } from './draftSchemas.js';
import { PHRASEBOOKS } from './phrasebooks/index.js';

const INPUT = {
  contact: { fullName: 'Amara Okafor', title: 'CTO', company: 'Nordwind' },
  otherContact: { fullName: 'Jonas Lindqvist', company: 'Fjord' },
  meeting: { at: '2026-10-14T10:00:00Z', topic: 'storage', nextStep: 'send the deck' },
  event: { name: 'Energy Week' },
  sender: { name: 'Lena Fischer' },
  locale: 'en',
  currentTime: '2027-03-02T18:00:00Z',
};

test('a reconnect mail recalls the topic and omits the old promise', () => {
  const { body } = composeDraft({ ...INPUT, kind: 'reconnect' });

  expect(body).toMatch(/Energy Week back in October.*storage/);
  expect(body).not.toContain('deck');
});

test("an introduction names both contacts and omits either one's topic", () => {
  const { body } = composeDraft({ ...INPUT, kind: 'introduction' });

  expect(body).toContain('Jonas, meet Amara Okafor, CTO at Nordwind.');
  expect(body).toContain('Amara, meet Jonas Lindqvist at Fjord.');
  expect(body).not.toContain('storage');
});

test.each(['ar', 'he'])('no Latin name sets the direction of a paragraph in %s', (locale) => {
  const { body } = composeDraft({ ...INPUT, kind: 'introduction', locale });

  expect(body).not.toMatch(/(?:^|\n\n)[A-Z]/);
});

describe.each(LANGUAGES)('%s', (locale) => {
  test('has every request that chooseAsk can return', () => {
    // Only the English grammar reports the outcomes that lead to these.
    const expectedAsks = Object.keys(PHRASEBOOKS.en.ask).filter(
      (ask) => !['anticipate', 'opinion', 'plan'].includes(ask),
    );

    expect(Object.keys(PHRASEBOOKS[locale].ask)).toEqual(expect.arrayContaining(expectedAsks));
  });

  test('has every remark', () => {
    expect(Object.keys(PHRASEBOOKS[locale].remark)).toEqual(Object.keys(PHRASEBOOKS.en.remark));
  });

  test.each(DRAFT_KINDS)('the next variant rewords a %s mail in every tone', (kind) => {
    for (const tone of DRAFT_TONES) {
      const [first, second] = [0, 1].map((variant) =>
        composeDraft({ ...INPUT, kind, locale, tone, variant }),
      );
      expect(second.body).not.toBe(first.body);
    }
  });
});

test('any subset of fields gives a complete mail without the notes', () => {
  const text = oneof(
    string({ unit: 'grapheme' }).filter((value) => !/[{}[\]]/.test(value)),
    constantFrom('', ' ', '?', 'she', 'will', 'to', 'about', 'Dr.', 'a\nb', 'send; and', null),
  );
  const createPartial = (fields) => record(fields, { requiredKeys: [] });
  const contact = createPartial({
    fullName: text,
    title: text,
    company: text,
    notes: constantFrom('PRIVATE demo'),
  });
  const input = record({
    contact,
    otherContact: contact,
    meeting: createPartial({
      at: constantFrom(INPUT.meeting.at, null),
      topic: text,
      nextStep: text,
    }),
    event: oneof(constantFrom(null), createPartial({ name: text })),
    sender: createPartial({ name: text, title: text, company: text }),
    kind: constantFrom(...DRAFT_KINDS),
    locale: constantFrom(...LANGUAGES),
    tone: constantFrom(...DRAFT_TONES),
    variant: integer({ min: 0, max: 5 }),
  });

  assert(
    property(input, (fields) => {
      const { subject, body } = composeDraft({ ...INPUT, ...fields });
      expect(subject).toMatch(/^\S.*$/);
      expect(`${subject}\n${body}`).not.toMatch(/[{}[\]]|undefined|null|false|PRIVATE|\n{3}/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
