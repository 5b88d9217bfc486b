import max from 'lodash/max';

import { createRecord, updateRecord } from './changes';

/** Adds an entry to a contact's history. A backdated one does not lower `lastInteractionAt`. */
export function createInteractionChanges(contact, interaction) {
  return [
    createRecord('interactions', { ...interaction, contactId: contact.id }),
    updateRecord('contacts', contact, {
      lastInteractionAt: max([contact.lastInteractionAt, interaction.at]),
    }),
  ];
}
