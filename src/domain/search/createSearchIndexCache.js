import chunk from 'lodash/chunk.js';

import { createTimeSlicer } from '../scheduling/createTimeSlicer.js';
import {
  addContacts,
  createSearchIndex,
  isContactIndexed,
  removeContact,
} from './createSearchIndex.js';

const CONTACTS_PER_STEP = 25;

/**
 * Keeps one search index in step with a changing list of contacts, and indexes only the changed ones.
 * `prepareIndex` does that work ahead, in time slices; `getIndex` does what is left at once.
 */
export function createSearchIndexCache() {
  const searchIndex = createSearchIndex([]);
  let latestContacts = null;
  let indexedContacts = null;

  function addChangedContacts(contacts) {
    addContacts(
      searchIndex,
      contacts.filter((contact) => !isContactIndexed(searchIndex, contact)),
    );
  }

  function removeDeletedContacts(contacts) {
    if (searchIndex.contactIndexesById.size === contacts.length) return;
    const ids = new Set(contacts.map(({ id }) => id));
    for (const id of searchIndex.contactIndexesById.keys()) {
      if (!ids.has(id)) removeContact(searchIndex, id);
    }
  }

  function getIndex(contacts) {
    if (contacts === indexedContacts) return searchIndex;
    latestContacts = contacts;
    addChangedContacts(contacts);
    removeDeletedContacts(contacts);
    indexedContacts = contacts;
    return searchIndex;
  }

  async function prepareIndex(contacts) {
    if (contacts === latestContacts) return;
    latestContacts = contacts;
    indexedContacts = null;
    const yieldControl = createTimeSlicer();
    for (const stepContacts of chunk(contacts, CONTACTS_PER_STEP)) {
      await yieldControl();
      if (contacts !== latestContacts) return;
      addChangedContacts(stepContacts);
    }
    removeDeletedContacts(contacts);
    indexedContacts = contacts;
  }

  return { getIndex, prepareIndex };
}
