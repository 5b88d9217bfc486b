import { foldText } from '@metwell/core/text/foldText';

import { tokenizeText } from './searchTokens.js';

const FIELD_WEIGHTS = Object.entries({
  fullName: 10,
  company: 6,
  title: 4,
  eventName: 3,
  groupName: 3,
  website: 1,
  notes: 1,
  historyText: 1,
});
const EMAIL_WEIGHT = 2;
const PHONE_WEIGHT = 2;

/**
 * Builds an inverted index for `searchContacts`. Beside its own fields, a contact may have
 * `eventName`, `groupName` and `historyText`. Pass a memoized `tokenize` to rebuild quickly.
 *
 * `postingsByToken` maps a token to a flat list of contact position and weight pairs.
 * `vocabulary` holds every token between spaces, so that one `indexOf` scans them all.
 */
export function createSearchIndex(contacts, { tokenize = tokenizeText } = {}) {
  const postingsByToken = new Map();

  function addTokens(tokens, position, weight) {
    for (const token of tokens) {
      const postings = postingsByToken.get(token);
      if (postings) postings.push(position, weight);
      else postingsByToken.set(token, [position, weight]);
    }
  }

  contacts.forEach((contact, position) => {
    for (const [field, weight] of FIELD_WEIGHTS) {
      if (contact[field]) addTokens(tokenize(contact[field]), position, weight);
    }
    contact.emails?.forEach((email) => addTokens(tokenize(email), position, EMAIL_WEIGHT));
    const phoneDigits = (contact.phones ?? []).map((phone) => foldText(phone).replace(/\D/g, ''));
    addTokens(phoneDigits, position, PHONE_WEIGHT);
  });

  return {
    contactIds: contacts.map(({ id }) => id),
    postingsByToken,
    vocabulary: ` ${[...postingsByToken.keys()].join(' ')} `,
  };
}
