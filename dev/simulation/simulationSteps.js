/**
 * What can happen to a device. Each step receives a unique `token` to write and a random `choice`,
 * and notes in `ledger` what the user was told is saved.
 */
import { mergeContactFields } from '../../src/domain/duplicates/mergeContactFields';
import { createRecord, deleteRecord, updateRecord } from '../../src/sync/changes';
import { createInteractionChanges } from '../../src/sync/createInteractionChanges';

const NETWORK_STATES = ['connected', 'connected', 'disconnected', 'losingReplies'];
const MILLISECONDS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;

const chooseItem = (items, choice) => items[choice % items.length];

function createLedgerEntry() {
  return { isDeleted: false, titles: new Set(), emails: new Set(), interactionIds: [] };
}

/** Runs `step` on one of the device's contacts, if it has any. */
const withContact = (step) => (context) => {
  const contact = chooseItem(context.device.listRecords('contacts'), context.choice);
  return contact && step({ ...context, contact, entry: context.ledger.get(contact.id) });
};

export const SIMULATION_STEPS = {
  async saveScan({ device, ledger, token }) {
    await device.save([
      createRecord('contacts', {
        id: token,
        fullName: token,
        source: 'scan',
        scanDay: '2027-02-16',
      }),
    ]);
    ledger.set(token, createLedgerEntry());
  },

  importContacts: ({ device, ledger, token }) =>
    device.runBulkSave(async (saveChunk) => {
      for (const id of [`${token}-first`, `${token}-second`]) {
        await saveChunk([createRecord('contacts', { id, fullName: id, source: 'import' })]);
        ledger.set(id, createLedgerEntry());
      }
    }),

  editTitle: withContact(async ({ device, contact, entry, token }) => {
    await device.save([updateRecord('contacts', contact, { title: token })]);
    entry.titles.delete(contact.title);
    entry.titles.add(token);
  }),

  mergeScan: withContact(async ({ device, contact, entry, token }) => {
    await device.save([
      updateRecord('contacts', contact, mergeContactFields(contact, { emails: [token] })),
      ...createInteractionChanges(contact, { id: token, at: device.currentTime.toISOString() }),
    ]);
    entry.emails.add(token);
    entry.interactionIds.push(token);
  }),

  removeEmail: withContact(async ({ device, contact, entry }) => {
    const [removedEmail, ...emails] = contact.emails;
    await device.save([updateRecord('contacts', contact, { emails })]);
    entry.emails.delete(removedEmail);
  }),

  deleteContact: withContact(async ({ device, contact, entry, choice }) => {
    const { undo, confirm } = await device.saveUndoable([deleteRecord('contacts', contact)]);
    if (chooseItem([true, true, false], choice)) return undo();
    confirm();
    entry.isDeleted = true;
  }),

  changeNetwork({ device, choice }) {
    device.network = chooseItem(NETWORK_STATES, choice);
  },

  changeClock({ device, choice }) {
    device.currentTime = new Date(choice * MILLISECONDS_PER_YEAR);
  },

  changeFreeSpace({ device, choice }) {
    device.storage.isFull = chooseItem([true, false, false, false], choice);
  },

  restartApp: ({ device }) => device.restart(),
  startSync: ({ device }) => device.scheduleSync(),
  awaitSync: ({ device }) => device.synchronize(),
};
