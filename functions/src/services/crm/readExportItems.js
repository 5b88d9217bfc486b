import { FieldPath } from 'firebase-admin/firestore';

import { getEventCollection } from '../events/catalogue.js';
import { readRecord, readRecords } from '../records.js';
import { composeCrmNote } from './composeCrmNote.js';

async function readEventName(dependencies, userId, eventId) {
  const catalogueEvent = await getEventCollection(dependencies.firestore).doc(eventId).get();
  return (
    catalogueEvent.get('name') ??
    (await readRecord(dependencies, userId, 'customEvents', eventId))?.name
  );
}

async function readEventNames(dependencies, userId, records) {
  const eventIds = [...new Set(records.map((record) => record.eventId).filter(Boolean))];
  const readEntry = async (eventId) => [
    eventId,
    await readEventName(dependencies, userId, eventId),
  ];
  return new Map(await Promise.all(eventIds.map(readEntry)));
}

/**
 * Returns `{ crmExport, contact, note }` for each of up to 30 `crmExports`. An item whose contact
 * was deleted has neither `contact` nor `note`.
 */
export async function readExportItems(dependencies, user, crmExports) {
  const contactIds = crmExports.map((crmExport) => crmExport.contactId);
  const readByContact = (collection, field) =>
    readRecords(dependencies, user.id, collection, (query) => query.where(field, 'in', contactIds));
  const [contacts, allInteractions] = await Promise.all([
    readByContact('contacts', FieldPath.documentId()),
    readByContact('interactions', 'contactId'),
  ]);
  const eventNames = await readEventNames(dependencies, user.id, [...contacts, ...allInteractions]);

  return crmExports.map((crmExport) => {
    const { contactId, includesPrivateNotes } = crmExport;
    const contact = contacts.find(({ id }) => id === contactId);
    const interactions = allInteractions.filter(
      (interaction) => interaction.contactId === contactId,
    );
    const note =
      contact && composeCrmNote({ user, contact, interactions, eventNames, includesPrivateNotes });
    return { crmExport, contact, note };
  });
}
