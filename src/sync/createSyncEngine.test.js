import times from 'lodash/times';

import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createFakeSyncServer } from '../../dev/simulation/createFakeSyncServer';
import { startSimulatedDevice } from '../../dev/simulation/startSimulatedDevice';
import { createRecord, deleteRecord, updateRecord } from './changes';
import { createInteractionChanges } from './createInteractionChanges';
import { createRestorationChanges } from './deletedContacts';

let server;
let devices;
let device;

async function startDevice(storage) {
  devices.push(await startSimulatedDevice(server, storage));
  return devices.at(-1);
}

const createContact = (fullName) => createRecord('contacts', { fullName });
const listNames = (source) =>
  source
    .listRecords('contacts')
    .map(({ fullName }) => fullName)
    .sort();

async function saveAndSync(source, changes) {
  await source.save(changes);
  await source.synchronize();
  return source.listRecords('contacts');
}

beforeEach(async () => {
  server = createFakeSyncServer();
  devices = [];
  device = await startDevice();
});

afterEach(() => Promise.all(devices.map(({ stop }) => stop())));

test('a save that storage refuses does not become visible', async () => {
  device.storage.isFull = true;

  await expect(device.save([createContact('Amara')])).rejects.toMatchObject({
    reason: 'storageFailed',
  });
  expect(listNames(device)).toEqual([]);
});

describe('a bulk save', () => {
  test('is not visible before it ends', async () => {
    const visibleNames = await device.runBulkSave(async (saveChunk) => {
      await saveChunk([createContact('Amara')]);
      return listNames(device);
    });

    expect(visibleNames).toEqual([]);
  });

  test('that fails shows the chunks that were stored', async () => {
    const result = device.runBulkSave(async (saveChunk) => {
      await saveChunk([createContact('Amara')]);
      device.storage.isFull = true;
      await saveChunk([createContact('Bo')]);
    });

    await expect(result).rejects.toMatchObject({ reason: 'storageFailed' });
    expect(listNames(device)).toEqual(['Amara']);
  });

  test('shows nothing once the account is closed', async () => {
    await device.runBulkSave(async (saveChunk) => {
      await saveChunk([createContact('Amara')]);
      await device.stop();
    });

    expect(listNames(device)).toEqual([]);
  });
});

test('an action larger than a batch and a page reaches a second device whole', async () => {
  await saveAndSync(
    device,
    times(700, (index) => createContact(`Person ${index}`)),
  );
  const secondDevice = await startDevice();

  await secondDevice.synchronize();

  expect(secondDevice.listRecords('contacts')).toHaveLength(700);
});

test('a restart without changes downloads no record', async () => {
  await saveAndSync(device, [createContact('Amara')]);
  server.readCount = 0;

  await device.restart();
  await device.synchronize();

  expect(server.readCount).toBe(0);
});

test('a deletion leaves a tombstone without personal data', async () => {
  const [contact] = await saveAndSync(device, [createContact('Amara')]);

  await saveAndSync(device, [deleteRecord('contacts', contact)]);

  expect(Object.keys(server.listDocuments('contacts')[0]).sort()).toEqual([
    'deletedAt',
    'id',
    'revision',
  ]);
});

test('a deletion does not upload while it can be undone', async () => {
  const [contact] = await saveAndSync(device, [createContact('Amara')]);

  await device.saveUndoable([deleteRecord('contacts', contact)]);
  await device.synchronize();

  expect(listNames(server)).toEqual(['Amara']);
});

test('a device restored from a backup uploads although the original used its sequence numbers', async () => {
  await saveAndSync(device, [createContact('Amara')]);
  const restoredDevice = await startDevice(createFakeStorage(device.storage.entries));
  await saveAndSync(device, [createContact('Jonas')]);

  await saveAndSync(restoredDevice, [createContact('Marta')]);

  expect(listNames(server)).toEqual(['Amara', 'Jonas', 'Marta']);
});

test('storage in a newer format is not opened', async () => {
  const storage = createFakeStorage([['metwell/user/meta/formatVersion', '99']]);

  await expect(startDevice(storage)).rejects.toMatchObject({ reason: 'appOutdated' });
});

test('storage in an older format is closed to older releases', async () => {
  const storage = createFakeStorage([['metwell/user/meta/formatVersion', '1']]);

  await startDevice(storage);

  expect(await storage.getItem('metwell/user/meta/formatVersion')).toBe('2');
});

test('no stored value exceeds the 2 MB that Android can read', async () => {
  device.network = 'disconnected';

  await device.save(times(200, () => createRecord('contacts', { notes: '語'.repeat(20_000) })));

  const byteCounts = [...device.storage.entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

test('a refused scan does not hold back other scans of the same event', async () => {
  server.isRefused = ({ fullName }) => fullName === 'Jonas';
  const attendance = createRecord('attendance', { id: 'expo', status: 'attended' });

  await saveAndSync(device, [createContact('Jonas'), attendance]);
  await saveAndSync(device, [createContact('Marta'), attendance]);

  expect(listNames(server)).toEqual(['Marta']);
});

test('a refused contact does not hold back the rest of its import', async () => {
  server.isRefused = ({ fullName }) => fullName === 'Jonas';

  await saveAndSync(device, ['Amara', 'Jonas', 'Marta'].map(createContact));

  expect(listNames(server)).toEqual(['Amara', 'Marta']);
});

test('all queued edits of a deleted contact are reported together', async () => {
  const [contact] = await saveAndSync(device, [createContact('Amara')]);
  device.network = 'disconnected';
  await device.save([updateRecord('contacts', contact, { title: 'CTO' })]);
  await expect(device.synchronize()).rejects.toMatchObject({ reason: 'unreachable' });
  await device.save([updateRecord('contacts', contact, { company: 'Solvia' })]);
  await saveAndSync(await startDevice(), [deleteRecord('contacts', contact)]);

  device.network = 'connected';
  await device.synchronize();

  expect(device.getOperations().map(({ blockedReason }) => blockedReason)).toEqual([
    'contactDeleted',
    'contactDeleted',
  ]);
});

describe('a refused operation', () => {
  beforeEach(async () => {
    server.isRefused = ({ fullName }) => fullName === 'Jonas';
    device.network = 'disconnected';
    for (const name of ['Amara', 'Jonas', 'Marta']) await device.save([createContact(name)]);
    await device.save([
      updateRecord('contacts', device.listRecords('contacts')[1], { title: 'Partner' }),
    ]);
    device.network = 'connected';
    await device.synchronize();
  });

  test('holds back only the later operations on its records', () => {
    expect(listNames(server)).toEqual(['Amara', 'Marta']);
    expect(device.getOperations().map(({ blockedReason }) => blockedReason)).toEqual([
      'refused',
      null,
    ]);
  });

  test('uploads with its later edits after a retry', async () => {
    server.isRefused = () => false;

    await device.writeOperations({
      saved: [{ ...device.getOperations()[0], blockedReason: null }],
    });
    await device.synchronize();

    expect(server.listRecords('contacts')).toContainEqual(
      expect.objectContaining({ fullName: 'Jonas', title: 'Partner' }),
    );
  });
});

describe('an edit of a contact that another device deleted', () => {
  let amara;

  beforeEach(async () => {
    const contacts = await saveAndSync(device, [createContact('Amara'), createContact('Jonas')]);
    [amara] = contacts;
    await saveAndSync(await startDevice(), [deleteRecord('contacts', amara)]);
    await saveAndSync(device, [
      ...contacts.map((contact) => updateRecord('contacts', contact, { title: 'CTO' })),
      ...createInteractionChanges(amara, {
        kind: 'note',
        note: 'Call in May',
        at: '2027-02-16T09:00:00.000Z',
      }),
    ]);
  });

  test('does not hold back the rest of the same action', () => {
    expect(server.listRecords('contacts')).toMatchObject([{ fullName: 'Jonas', title: 'CTO' }]);
  });

  test('uploads no child of the deleted contact', () => {
    expect(server.listRecords('interactions')).toEqual([]);
  });

  test('can be restored as a new contact', async () => {
    await saveAndSync(device, createRestorationChanges(amara.id, device.getOperations()));

    const restored = server.listRecords('contacts').find(({ fullName }) => fullName === 'Amara');
    expect(restored.title).toBe('CTO');
    expect(server.listRecords('interactions')).toMatchObject([
      { contactId: restored.id, note: 'Call in May' },
    ]);
  });
});
