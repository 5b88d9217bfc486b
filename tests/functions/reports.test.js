import { LANGUAGES } from '@metwell/core/languages';
import { MAX_REPORT_CONTACTS } from '@metwell/core/reports/reportOptions';
import { Query } from 'firebase-admin/firestore';
import times from 'lodash/times.js';

import { generateNetworkRecords } from '../../dev/demo/generateNetworkRecords.js';
import { MIN_WORKER_ROW_COUNT } from '../../functions/src/renderers/reports/renderReport.js';
import { writeRecords } from '../../functions/src/services/records.js';
import { REPORT_STRINGS } from '../../functions/src/services/reports/locales/index.js';
import { createTestServer, matchRefusal } from '../support/functions.js';
import { inspectPdf, readOfficeParts, readReportText } from '../support/readReportFile.js';

const currentTime = new Date('2027-02-16T23:30:00Z');
const server = createTestServer({ getCurrentTime: () => currentTime });

const NAMES_IN_OTHER_SCRIPTS = [
  'ليلى حداد',
  'דוד כהן',
  'प्रिया शर्मा',
  'கார்த்திக் ராஜா',
  '王小明',
  '山田さくら',
  '김민준',
];
const records = generateNetworkRecords({ contactCount: 40, currentTime });
NAMES_IN_OTHER_SCRIPTS.forEach((fullName, index) =>
  Object.assign(records.contacts[index], { fullName }),
);
Object.assign(records.contacts[10], { fullName: 'R&D <b>Lab\u0007', notes: 'Confidential budget' });

let user;

async function createUserWithContacts(fields) {
  const newUser = await server.createUser({
    tier: 'professional',
    timeZone: 'Europe/Berlin',
    ...fields,
  });
  await server.seedRecords(newUser, records);
  return newUser;
}

function generateReport(options, caller = user) {
  return server.callFunction(
    'generateReport',
    { scope: { kind: 'all' }, format: 'pdf', ...options },
    caller,
  );
}

async function generateText(options, caller) {
  const { base64, report } = await generateReport(options, caller);
  return readReportText(base64, report.format);
}

/** Every generated contact has an e-mail address that starts with `person<index>`. */
const findMailboxes = (text) => text.match(/person\d+/g).sort();
const listMailboxes = (contacts) => findMailboxes(contacts.map(({ emails }) => emails).join());

beforeAll(async () => {
  user = await createUserWithContacts();
});

describe.each(['pdf', 'print', 'docx', 'pptx'])('format %s', (format) => {
  let text;
  beforeAll(async () => {
    text = await generateText({ format });
  });

  test('lists every contact once', () => {
    expect(findMailboxes(text)).toEqual(listMailboxes(records.contacts));
  });

  test('an event scope lists exactly those met there, repeat meetings included', async () => {
    const meetings = records.interactions.filter(({ eventId }) => eventId === 'event-5');
    const expected = records.contacts.filter(({ id }) =>
      meetings.some(({ contactId }) => contactId === id),
    );

    const eventText = await generateText({ format, scope: { kind: 'event', id: 'event-5' } });

    expect(expected.some(({ eventId }) => eventId !== 'event-5')).toBe(true);
    expect(findMailboxes(eventText)).toEqual(listMailboxes(expected));
  });

  test('a group scope lists exactly its members', async () => {
    const expected = records.contacts.filter(({ groupId }) => groupId === 'group-1');
    const groupText = await generateText({ format, scope: { kind: 'group', id: 'group-1' } });
    expect(findMailboxes(groupText)).toEqual(listMailboxes(expected));
  });

  test.each(NAMES_IN_OTHER_SCRIPTS)('the name %s is real text', (name) => {
    expect(text).toContain(name);
  });

  test('markup in a name stays text, without its control character', () => {
    expect(text).toMatch(/R&D <b>Lab\s/);
  });

  test('private notes are left out', () => {
    expect(text).not.toContain('Confidential');
  });

  test.each([
    'Executive report',
    'Summary',
    'Contacts by sector',
    'Network map',
    'Top companies',
    'Recommended actions',
  ])('has the section %s', (title) => expect(text).toContain(title));
});

test('private notes are included on request', async () => {
  expect(await generateText({ includeNotes: true })).toContain('Notes: Confidential budget');
});

test.each(['docx', 'pptx'])('%s charts are native charts', async (format) => {
  const { base64, model } = await generateReport({ format });
  expect(await readOfficeParts(base64, /charts\/chart\d+\.xml$/)).toHaveLength(model.charts.length);
});

describe('unusual data', () => {
  let caller;
  beforeAll(async () => {
    const eventName = 'International Conference on Renewable Energy Research and Applications';
    caller = await createUserWithContacts();
    await server.seedRecords(caller, {
      contacts: [{ ...records.contacts[0], fullName: 'ᏣᎳᎩ' }],
      customEvents: [{ ...records.customEvents[0], name: eventName }],
    });
  });

  test('a long event name is shortened in charts', async () => {
    const { model } = await generateReport({ format: 'docx' }, caller);
    expect(model.charts.find(({ id }) => id === 'byEvent').items).toContainEqual(
      expect.objectContaining({ label: 'International Conference on Ren…' }),
    );
  });

  test('a PDF shows replacement characters for a script without a font', async () => {
    expect(await generateText({}, caller)).toContain('\uFFFD\uFFFD\uFFFD');
  });
});

test('the map of a scope with one sector shows companies', async () => {
  const { model } = await generateReport({ scope: { kind: 'event', id: 'event-0' } });
  expect(model.orbit.caption).toMatch(/^Each circle is a company/);
});

describe('a print file', () => {
  let base64;
  beforeAll(async () => {
    ({ base64 } = await generateReport({ format: 'print', paperSize: 'letter' }));
  });

  test('has the requested paper size', () => {
    expect(inspectPdf('pdfinfo', base64)).toMatch(/Page size:\s+612 x 792/);
  });

  test('embeds all its fonts', () => {
    const fontRows = inspectPdf('pdffonts', base64).trim().split('\n').slice(2);
    expect(fontRows.length).toBeGreaterThan(5);
    fontRows.forEach((row) => expect(row).toMatch(/yes +yes +yes/));
  });

  test('numbers its pages', async () => {
    const [, pageCount] = inspectPdf('pdfinfo', base64).match(/Pages:\s+(\d+)/);
    expect(await readReportText(base64, 'print')).toMatch(new RegExp(`\\n${pageCount}\\s*$`));
  });
});

describe('languages', () => {
  let caller;
  beforeAll(async () => {
    caller = await createUserWithContacts();
  });

  test.each(LANGUAGES)('a report in %s has no missing translation', async (locale) => {
    const { model } = await generateReport({ locale }, caller);

    expect(model.summary.title).toBe(REPORT_STRINGS[locale].summary.title);
    expect(JSON.stringify(model)).not.toMatch(
      /\{\{|(summary|labels|charts|actions|remarks|orbit)\.\w/,
    );
  });
});

describe('the list of reports', () => {
  test('gains a record whose file name has the local date', async () => {
    const { report } = await generateReport({ format: 'docx' });

    expect(await server.readRecords(user, 'reports')).toContainEqual(
      expect.objectContaining({
        id: report.id,
        contactCount: 40,
        fileName: 'Metwell-Business-network-2027-02-17.docx',
      }),
    );
  });

  test('loses a deleted report', async () => {
    await server.seedRecords(user, { reports: [{ id: 'old', title: 'Old' }] });

    await server.callFunction('deleteReport', { reportId: 'old' }, user);

    expect(await server.readRecords(user, 'reports')).not.toContainEqual(
      expect.objectContaining({ id: 'old' }),
    );
  });
});

test('a report that is rendered in a worker lists every contact once', async () => {
  const caller = await server.createUser({ tier: 'professional' });
  const { contacts } = generateNetworkRecords({ contactCount: MIN_WORKER_ROW_COUNT, currentTime });
  await server.seedRecords(caller, { contacts });

  const text = await generateText({ format: 'docx' }, caller);

  expect(findMailboxes(text)).toEqual(listMailboxes(contacts));
});

test('a deleted contact is not reported', async () => {
  const caller = await createUserWithContacts();
  await writeRecords(server.dependencies, caller.id, [
    { type: 'delete', collection: 'contacts', id: 'contact-0' },
  ]);

  expect(findMailboxes(await generateText({}, caller))).toEqual(
    listMailboxes(records.contacts.slice(1)),
  );
});

describe('refusals', () => {
  test.each([
    ['a free user', { tier: 'free' }],
    [
      'an expired subscription',
      { tier: 'professional', tierExpiresAt: '2027-01-01T00:00:00.000Z' },
    ],
  ])('%s', async (name, fields) => {
    await expect(generateReport({}, await server.createUser(fields))).rejects.toEqual(
      matchRefusal('paidTierRequired'),
    );
  });

  test('too many contacts, before they are read', async () => {
    const caller = await server.createUser({ tier: 'professional' });
    const contacts = times(MAX_REPORT_CONTACTS + 1, (index) => ({
      id: `contact-${index}`,
      fullName: 'Amara',
    }));
    await server.seedRecords(caller, { contacts });
    const streamSpy = jest.spyOn(Query.prototype, 'stream');

    await expect(generateReport({}, caller)).rejects.toEqual(matchRefusal('reportTooLarge'));

    expect(streamSpy).not.toHaveBeenCalled();
  });

  test('a scope without contacts', async () => {
    await expect(generateReport({ scope: { kind: 'group', id: 'unknown' } })).rejects.toEqual(
      matchRefusal('reportScopeEmpty'),
    );
  });

  test.each([{ format: 'xlsx' }, { scope: { kind: 'event', id: '../other' } }])(
    'the input %j',
    async (options) => {
      await expect(generateReport(options)).rejects.toEqual(matchRefusal('invalidInput'));
    },
  );
});
