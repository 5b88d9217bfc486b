import { readUserEvents } from '../events/readUserEvents.js';
import { readRecordsByField, readRecordsById } from '../records.js';
import { composeCrmNote } from './composeCrmNote.js';

/**
 * Returns `{ crmExport, contact, note }` for each of `crmExports`. An item whose contact
 * was deleted has neither `contact` nor `note`.
 */
export async function readExportItems(dependencies, user, crmExports) {
  const contactIds = crmExports.map((crmExport) => crmExport.contactId);
  const [contacts, allInteractions] = await Promise.all([
    readRecordsById(dependencies, user.id, 'contacts', contactIds),
    readRecordsByField(dependencies, user.id, 'interactions', 'contactId', contactIds),
  ]);
  const events = await readUserEvents(dependencies, user.id, [...contacts, ...allInteractions]);
  const eventNames = new Map(events.map(({ id, name }) => [id, name]));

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
