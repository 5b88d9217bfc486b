/** Each function returns the changes of one user action, for `saveChanges` or `useUndoableSave`. */
import max from 'lodash/max';

import { getFirstMeetingValues, listMeetings } from '../../domain/contactHistory/meetings';
import { createRecord, deleteRecord, updateRecord } from '../../sync/changes';
import { selectContact, selectContactInteractions, selectContacts } from '../recordSelectors';

export function selectExistingContacts(state, contactIds) {
  return contactIds.map((id) => selectContact(state, id)).filter(Boolean);
}

/** A contact's event is that of its first meeting, so both change. */
export function createEventChanges(state, contacts, eventId) {
  return contacts.flatMap((contact) => {
    const firstMeetings = listMeetings(selectContactInteractions(state, contact.id)).slice(0, 1);
    return [
      updateRecord('contacts', contact, { eventId }),
      ...firstMeetings.map((meeting) => updateRecord('interactions', meeting, { eventId })),
    ];
  });
}

export function createGroupChanges(contacts, groupId) {
  return contacts.map((contact) => updateRecord('contacts', contact, { groupId }));
}

export function createGroupDeletion(state, group) {
  const members = selectContacts(state).filter(({ groupId }) => groupId === group.id);
  return [...createGroupChanges(members, null), deleteRecord('groups', group)];
}

/** Replaces `interaction` with `values`. Without `interaction` it adds an entry; without `values` it deletes one. */
export function createHistoryChanges(state, contact, { interaction, values }) {
  const interactions = selectContactInteractions(state, contact.id);
  const nextInteractions = [
    ...interactions.filter(({ id }) => id !== interaction?.id),
    values,
  ].filter(Boolean);
  const contactUpdate = updateRecord('contacts', contact, {
    ...getFirstMeetingValues(contact, interactions, nextInteractions),
    lastInteractionAt: max(nextInteractions.map(({ at }) => at)) ?? null,
  });
  if (!values) return [deleteRecord('interactions', interaction), contactUpdate];
  if (!interaction)
    return [createRecord('interactions', { ...values, contactId: contact.id }), contactUpdate];
  return [updateRecord('interactions', interaction, values), contactUpdate];
}
