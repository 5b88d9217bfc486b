import { foldText } from '@metwell/core/text/foldText';

import { tokenizeText } from './searchTokens.js';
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
const EMAIL_WEIGHT = 2;
const PHONE_WEIGHT = 2;

/**
 * Builds an inverted index for `searchContacts`. Beside its own fields, a contact may have
 * `eventName`, `groupName` and `historyText`. Pass a memoized `tokenize` to rebuild quickly.
 *
 * `postingLists[tokenId]` is a flat list of pairs: a contact's index, and its field's weight.
 */
export function createSearchIndex(contacts, { tokenize = tokenizeText } = {}) {
  const postingsByToken = new Map();

  function addTokens(tokens, contactIndex, weight) {
    for (const token of tokens) {
      const postings = postingsByToken.get(token);
      if (postings) postings.push(contactIndex, weight);
      else postingsByToken.set(token, [contactIndex, weight]);
    }
  }

  contacts.forEach((contact, contactIndex) => {
    for (const field of TEXT_FIELDS) {
      if (contact[field]) addTokens(tokenize(contact[field]), contactIndex, FIELD_WEIGHTS[field]);
    }
    contact.emails?.forEach((email) => addTokens(tokenize(email), contactIndex, EMAIL_WEIGHT));
    const phoneDigits = (contact.phones ?? []).map((phone) => foldText(phone).replace(/\D/g, ''));
    addTokens(phoneDigits, contactIndex, PHONE_WEIGHT);
  });

  return {
    contactIds: contacts.map(({ id }) => id),
    postingLists: [...postingsByToken.values()],
    vocabulary: createVocabulary([...postingsByToken.keys()]),
  };
}
