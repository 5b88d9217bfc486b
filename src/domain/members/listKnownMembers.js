import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

function describeLinkedContact({ id, memberUserId, fullName, title, company }) {
  return { source: 'cards', memberId: memberUserId, contactId: id, name: fullName, title, company };
}

/** Members' phone numbers are unverified, so a phone match is only a possible match. */
function describeMatch({ memberId, name, title, company, kind, entryName }, source) {
  return { source, memberId, name, title, company, entryName, isPossibleMatch: kind === 'phone' };
}

/**
 * Returns each known member once, from the most certain source: a linked contact, an address in
 * the phone, a number on a card, then a number in the phone. A member from the phone has the
 * matching `identifier`, and `isAdded` once a contact holds it.
 */
export function listKnownMembers({ contactsById, cardMatches, phoneMatches }) {
  const contacts = Object.values(contactsById);
  const heldValues = new Set(
    phoneMatches.length > 0 ? contacts.flatMap(({ emails, phones }) => emails.concat(phones)) : [],
  );

  const linked = contacts.filter(({ memberUserId }) => memberUserId).map(describeLinkedContact);
  const fromCards = cardMatches
    .filter(({ entryId }) => contactsById[entryId] && !contactsById[entryId].memberUserId)
    .map((match) => ({ ...describeMatch(match, 'cards'), contactId: match.entryId }));
  const fromPhone = phoneMatches.map((match) => ({
    ...describeMatch(match, 'phone'),
    identifier: { kind: match.kind, value: match.value },
    isAdded: heldValues.has(match.value),
  }));

  const matched = sortBy([...fromCards, ...fromPhone], 'isPossibleMatch');
  return uniqBy([...linked, ...matched], 'memberId');
}
