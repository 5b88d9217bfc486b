import { foldText } from '@metwell/core/text/foldText';
import compact from 'lodash/compact.js';

import { createUnspacedToken, tokenizeText } from './searchTokens.js';
import { createVocabulary } from './vocabulary.js';

const FIELD_WEIGHTS = {
  fullName: 10,
  company: 6,
  title: 4,
  eventName: 3,
  groupName: 3,
  website: 1,
  notes: 1,
  historyText: 1,
};
const TEXT_FIELDS = Object.keys(FIELD_WEIGHTS);
const NAME_FIELDS = ['fullName', 'company'];
const EMAIL_WEIGHT = 2;
const PHONE_WEIGHT = 2;

/** Builds the index of `createSearchIndex` one contact at a time. */
export function createIndexBuilder(tokenize) {
  const contactIds = [];
  const postingsByToken = new Map();

  function addTokens(tokens, contactIndex, weight) {
    for (const token of tokens) {
      const postings = postingsByToken.get(token);
      if (postings) postings.push(contactIndex, weight);
      else postingsByToken.set(token, [contactIndex, weight]);
    }
  }

  function addContact(contact) {
    const contactIndex = contactIds.push(contact.id) - 1;
    const addText = (text, weight) => text && addTokens(tokenize(text), contactIndex, weight);
    TEXT_FIELDS.forEach((field) => addText(contact[field], FIELD_WEIGHTS[field]));
    for (const field of NAME_FIELDS) {
      if (contact[field]?.includes(' '))
        addTokens([createUnspacedToken(contact[field])], contactIndex, FIELD_WEIGHTS[field]);
    }
    contact.emails?.forEach((email) => addText(email, EMAIL_WEIGHT));
    const phoneDigits = compact(contact.phones).map((phone) => foldText(phone).replace(/\D/g, ''));
    addTokens(phoneDigits, contactIndex, PHONE_WEIGHT);
  }

  function buildIndex() {
    return {
      contactIds,
      postingLists: [...postingsByToken.values()],
      vocabulary: createVocabulary([...postingsByToken.keys()]),
    };
  }

  return { addContact, buildIndex };
}

/**
 * Builds an inverted index for `searchContacts`. Beside its own fields, a contact may have
 * `eventName`, `groupName` and `historyText`.
 *
 * `postingLists[tokenId]` is a flat list of pairs: a contact's index, and its field's weight.
 */
export function createSearchIndex(contacts, { tokenize = tokenizeText } = {}) {
  const builder = createIndexBuilder(tokenize);
  contacts.forEach(builder.addContact);
  return builder.buildIndex();
}
