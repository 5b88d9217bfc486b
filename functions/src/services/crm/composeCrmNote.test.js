import { composeCrmNote } from './composeCrmNote.js';
import { NOTE_LABELS } from './noteLabels.js';

const context = {
  user: { id: 'lena', locale: 'en', timeZone: 'Asia/Tokyo' },
  contact: {
    id: 'amara',
    fullName: 'Amara Okafor',
    title: 'Buyer',
    company: 'Nordwind',
    emails: ['amara@nordwind.example'],
    phones: [],
    website: '',
    notes: 'Budget is tight',
    priority: true,
  },
  interactions: [
    {
      kind: 'meeting',
      at: '2027-02-16T20:00:00.000Z',
      eventId: 'essen',
      topic: 'storage',
      nextStep: 'send results',
      note: 'Seemed rushed',
    },
  ],
  eventNames: new Map([['essen', 'Energy Week']]),
  includesPrivateNotes: false,
};

test('states the priority, event, local date, topic and next step, without private notes', () => {
  const { title, body, reference } = composeCrmNote(context);

  expect(title).toBe('Metwell: Energy Week');
  expect(body.split('\n\n')).toEqual([
    'Priority contact',
    'Event: Energy Week\nDate: 2027-02-17\nTopic: storage\nNext step: send results',
    'Amara Okafor\nBuyer\nNordwind\namara@nordwind.example',
    `Metwell reference: ${reference}`,
  ]);
});

test('includes the notes of the contact and of its interactions on request', () => {
  expect(composeCrmNote({ ...context, includesPrivateNotes: true }).body).toContain(
    'Notes: Budget is tight\nSeemed rushed',
  );
});

test('a truncated body still ends with the reference', () => {
  const contact = { ...context.contact, notes: 'x'.repeat(50_000) };

  const { body, reference } = composeCrmNote({ ...context, contact, includesPrivateNotes: true });

  expect(body.length).toBeLessThan(32_000);
  expect(body.endsWith(reference)).toBe(true);
});

test.each(Object.keys(NOTE_LABELS))('the language %s has every label', (locale) => {
  expect(Object.keys(NOTE_LABELS[locale])).toEqual(Object.keys(NOTE_LABELS.en));
});
