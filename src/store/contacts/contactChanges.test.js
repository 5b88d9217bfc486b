import { createOfflineStore } from '../../../dev/createOfflineStore';
import { createRecord } from '../../sync/changes';
import { selectContact, selectRecord } from '../recordSelectors';
import { saveChanges } from '../sync/syncThunks';
import { createHistoryChanges } from './contactChanges';

const MEETING_TIME = '2026-03-14T10:00:00.000Z';
const NOTE_TIME = '2026-10-19T10:00:00.000Z';
const EARLIER_TIME = '2025-01-01T10:00:00.000Z';
let store;

beforeEach(async () => {
  store = await createOfflineStore('2026-10-20T12:00:00.000Z');
  await store.dispatch(
    saveChanges([
      createRecord('contacts', {
        id: 'ann',
        fullName: 'Ann Lee',
        metAt: MEETING_TIME,
        lastInteractionAt: NOTE_TIME,
      }),
      createRecord('interactions', { contactId: 'ann', kind: 'meeting', at: MEETING_TIME }),
      createRecord('interactions', { id: 'note', contactId: 'ann', kind: 'note', at: NOTE_TIME }),
    ]),
  );
});

const getContact = () => selectContact(store.getState(), 'ann');
const getNote = () => selectRecord(store.getState(), 'interactions', 'note');

function changeHistory(edit) {
  return store.dispatch(saveChanges(createHistoryChanges(store.getState(), getContact(), edit)));
}

test('a backdated meeting becomes the first meeting and leaves lastInteractionAt', async () => {
  const contact = getContact();

  await changeHistory({ values: { kind: 'meeting', at: EARLIER_TIME, eventId: 'fair' } });

  expect(getContact()).toEqual({ ...contact, metAt: EARLIER_TIME, eventId: 'fair' });
});

test('deleting the latest entry lowers lastInteractionAt', async () => {
  await changeHistory({ interaction: getNote() });

  expect(getContact().lastInteractionAt).toBe(MEETING_TIME);
});

test('backdating the latest entry lowers lastInteractionAt', async () => {
  await changeHistory({ interaction: getNote(), values: { kind: 'note', at: EARLIER_TIME } });

  expect(getContact().lastInteractionAt).toBe(MEETING_TIME);
});
