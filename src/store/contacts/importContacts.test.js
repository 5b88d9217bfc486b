import { createOfflineStore } from '../../../dev/createOfflineStore';
import { planImport } from '../../domain/contactImport/planImport';
import { createRecord, updateRecord } from '../../sync/changes';
import {
  selectContacts,
  selectFollowUps,
  selectGroups,
  selectInteractions,
} from '../recordSelectors';
import { saveChanges } from '../sync/syncThunks';
import { analyzeImport } from './analyzeImport';
import { importContacts, undoImport } from './importContacts';

const CURRENT_TIME = '2026-10-20T12:00:00.000Z';
let store;

beforeEach(async () => {
  store = await createOfflineStore(CURRENT_TIME);
});

const getContacts = () => selectContacts(store.getState());
const save = (...changes) => store.dispatch(saveChanges(changes));

function analyzeCsv(text, signal) {
  return store.dispatch(analyzeImport({ bytes: new TextEncoder().encode(text) }, {}, signal));
}

async function importCsv(text, { resolution = 'merge', ...options } = {}) {
  const entries = planImport(await analyzeCsv(text), () => resolution);
  return store.dispatch(
    importContacts(entries, { eventId: null, onProgress: () => {}, ...options }),
  );
}

test('an aborted analysis rejects', async () => {
  await expect(analyzeCsv('Name\nAnn Lee', AbortSignal.abort())).rejects.toThrow('aborted');
});

test('an undated row gets no date, meeting or draft', async () => {
  await importCsv('Name\nAnn Lee');

  expect(getContacts()).toMatchObject([{ source: 'import', metAt: null, lastInteractionAt: null }]);
  expect([...selectInteractions(store.getState()), ...selectFollowUps(store.getState())]).toEqual(
    [],
  );
});

test('drafts are created on request', async () => {
  await importCsv('Name\nAnn Lee', { createsDrafts: true });

  expect(selectFollowUps(store.getState())).toMatchObject([
    { body: expect.stringContaining('Ann') },
  ]);
});

test.each([
  ['2026-10-14', new Date('2026-10-14T12:00:00').toISOString()],
  ['2026-11-01', null],
])('an event that starts on %s gives the meeting time %s', async (startDate, metAt) => {
  await save(createRecord('customEvents', { id: 'fair', name: 'Fair', startDate }));

  await importCsv('Name\nAnn Lee', { eventId: 'fair' });

  expect(getContacts()).toMatchObject([{ eventId: 'fair', metAt }]);
});

test('unmapped and over-long values go into the notes', async () => {
  const title = 'x'.repeat(250);

  await importCsv(`Name,Title,Booth,Notes\nAnn Lee,${title},4B,Keen`);

  expect(getContacts()).toMatchObject([
    { title: title.slice(0, 200), notes: `Keen\nBooth: 4B\n${title}` },
  ]);
});

test('importing a file again changes nothing', async () => {
  const text =
    'Name,Email,Phone,Booth,Date Met\nAnn Lee,ann@a.example,,4B,2026-03-14\nBo Ek,,030 23125101,,\nCy,,,,';
  await importCsv(text);
  const { records } = store.getState();

  await importCsv(text);

  expect(store.getState().records).toEqual(records);
});

test.each([
  ['merge', [{ title: 'CTO', notes: 'Founder' }]],
  ['keepBoth', [{ title: 'CTO' }, { title: 'Founder' }]],
  ['skip', [{ title: 'CTO', notes: '' }]],
])('resolves a duplicate row by %s', async (resolution, expected) => {
  await importCsv('Name,Company,Title\nAnn Lee,Acme,CTO\nAnn Lee,ACME,Founder', { resolution });

  expect(getContacts()).toMatchObject(expected);
});

test('undo removes only the unedited contacts that the import created', async () => {
  await importCsv('Name\nEarlier');
  await importCsv('Name\nEarlier\nEdited\nAnnotated\nUnedited');
  const [, edited, annotated] = getContacts();
  await save(
    updateRecord('contacts', edited, { priority: true }),
    createRecord('interactions', { contactId: annotated.id, kind: 'note', at: CURRENT_TIME }),
  );

  expect(await store.dispatch(undoImport())).toEqual({ removedCount: 1, keptCount: 2 });
  expect(getContacts().map(({ fullName }) => fullName)).toEqual(['Earlier', 'Edited', 'Annotated']);
});

test('undo removes a contact that was imported with a meeting and a draft', async () => {
  await importCsv('Name,Date Met\nAnn Lee,2026-03-14', { createsDrafts: true });

  expect(await store.dispatch(undoImport())).toEqual({ removedCount: 1, keptCount: 0 });
});

test('undo removes a group that the import created', async () => {
  await importCsv('Name,Group\nAnn Lee,Buyers\nBo Ek,buyers');
  expect(selectGroups(store.getState())).toMatchObject([{ name: 'Buyers' }]);

  await store.dispatch(undoImport());

  expect(selectGroups(store.getState())).toEqual([]);
});

test('merging an earlier meeting leaves lastInteractionAt', async () => {
  await importCsv('Name,Email,Event,Date Met\nAnn Lee,ann@a.example,Fair,2026-03-14');
  const [contact] = getContacts();
  await save(updateRecord('contacts', contact, { lastInteractionAt: CURRENT_TIME }));

  await importCsv('Name,Email,Event,Date Met\nAnn Lee,ann@a.example,Summit,2026-05-02');

  expect(getContacts()).toMatchObject([{ lastInteractionAt: CURRENT_TIME }]);
});
