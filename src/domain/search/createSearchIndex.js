import { foldText } from '@metwell/core/text/foldText';
import compact from 'lodash/compact.js';
import memoize from 'lodash/memoize.js';

import { createUnspacedToken, tokenizeText } from './searchTokens.js';
import { appendTokens, createVocabulary } from './vocabulary.js';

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
const INDEXED_FIELDS = [...TEXT_FIELDS, 'emails', 'phones'];
const NAME_FIELDS = ['fullName', 'company'];
const EMAIL_WEIGHT = 2;
const PHONE_WEIGHT = 2;

function visitTokens(contact, tokenize, visit) {
  const visitText = (text, weight) => text && visit(tokenize(text), weight);
  TEXT_FIELDS.forEach((field) => visitText(contact[field], FIELD_WEIGHTS[field]));
  for (const field of NAME_FIELDS) {
    if (contact[field]?.includes(' '))
      visit([createUnspacedToken(contact[field])], FIELD_WEIGHTS[field]);
  }
  contact.emails?.forEach((email) => visitText(email, EMAIL_WEIGHT));
  const phoneDigits = compact(contact.phones).map((phone) => foldText(phone).replace(/\D/g, ''));
  visit(phoneDigits, PHONE_WEIGHT);
}

/** Its postings stay, and searches skip them. */
export function removeContact({ contacts, contactIndexesById }, contactId) {
  if (!contactIndexesById.has(contactId)) return;
  contacts[contactIndexesById.get(contactId)] = null;
  contactIndexesById.delete(contactId);
}

/** Adds `contacts` to `searchIndex`, in place of any with the same id. */
export function addContacts(searchIndex, contacts) {
  const { postingsByToken, postingLists } = searchIndex;
  const newTokens = [];

  function createPostings(token) {
    const postings = [];
    newTokens.push(token);
    postingLists.push(postings);
    postingsByToken.set(token, postings);
    return postings;
  }

  for (const contact of contacts) {
    removeContact(searchIndex, contact.id);
    const contactIndex = searchIndex.contacts.push(contact) - 1;
    searchIndex.contactIndexesById.set(contact.id, contactIndex);
    visitTokens(contact, searchIndex.tokenize, (tokens, weight) => {
      for (const token of tokens)
        (postingsByToken.get(token) ?? createPostings(token)).push(contactIndex, weight);
    });
  }
  appendTokens(searchIndex.vocabulary, newTokens);
}

/** Whether `searchIndex` holds `contact` with its current texts. */
export function isContactIndexed({ contacts, contactIndexesById }, contact) {
  const indexed = contacts[contactIndexesById.get(contact.id)];
  const hasSameText = (field) =>
    indexed[field] === contact[field] || String(indexed[field]) === String(contact[field]);
  return indexed !== undefined && INDEXED_FIELDS.every(hasSameText);
}

/**
 * Builds an inverted index for `searchContacts`. Beside its own fields, a contact may have
 * `eventName`, `groupName` and `historyText`.
 *
 * `postingLists[tokenId]` is a flat list of pairs: an index into `contacts`, and its field's weight.
 */
export function createSearchIndex(contacts) {
  const searchIndex = {
    contacts: [],
    contactIndexesById: new Map(),
    postingLists: [],
    postingsByToken: new Map(),
    vocabulary: createVocabulary(),
    tokenize: memoize(tokenizeText),
  };
  addContacts(searchIndex, contacts);
  return searchIndex;
}
