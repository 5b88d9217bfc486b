/** A checksum covers all that the user can change about a contact: its fields, history and mails. */
import { WRITABLE_COLLECTIONS } from '../../sync/collections';
import {
  selectContact,
  selectContactFollowUps,
  selectContactInteractions,
} from '../recordSelectors';

function serializeRecord(collection, record) {
  return Object.keys(WRITABLE_COLLECTIONS[collection].defaults)
    .map((field) => record[field])
    .join('\n');
}

/** FNV-1a. */
function computeChecksum({ contact, interactions, followUps }) {
  const text = [
    serializeRecord('contacts', contact),
    ...interactions.map((entry) => serializeRecord('interactions', entry)).sort(),
    followUps.some(({ isEdited, status }) => isEdited || status === 'sent'),
  ].join('\n');
  let checksum = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    checksum = Math.imul(checksum ^ text.charCodeAt(index), 0x01000193);
  }
  return checksum;
}

export function selectContactChecksum(state, contactId) {
  return computeChecksum({
    contact: selectContact(state, contactId),
    interactions: selectContactInteractions(state, contactId),
    followUps: selectContactFollowUps(state, contactId),
  });
}

/** The checksum of the contact that `changes` create, with its history and mails. */
export function getCreationChecksum(changes) {
  const listRecords = (collection) =>
    changes.filter((change) => change.collection === collection).map(({ fields }) => fields);
  return computeChecksum({
    contact: listRecords('contacts')[0],
    interactions: listRecords('interactions'),
    followUps: listRecords('followUps'),
  });
}
