import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { cleanLine } from './cleanText.js';
import { isEmailLike } from './contactValues.js';
import { createFileContact } from './createFileContact.js';
import { joinNameParts } from './joinNameParts.js';
import {
  readVcardProperties,
  splitCards,
  splitComponents,
  unescapeValue,
} from './readVcardProperties.js';

// Properties that are kept as unmapped values. The others hold the exporter's own metadata.
const PROPERTY_NAMES_BY_KIND = {
  address: ['ADR'],
  birthday: ['BDAY'],
  date: ['ANNIVERSARY', 'X-ANNIVERSARY', 'X-MS-ANNIVERSARY', 'X-ABDATE'],
  nickname: ['NICKNAME'],
  phoneticName: ['X-PHONETIC-FIRST-NAME', 'X-PHONETIC-LAST-NAME'],
  categories: ['CATEGORIES'],
  profile: ['SOCIALPROFILE', 'X-SOCIALPROFILE', 'X-TWITTER'],
  messenger: ['IMPP', 'X-SKYPE', 'X-SKYPE-USERNAME', 'X-JABBER', 'X-QQ', 'X-MS-IMADDRESS'],
  relatedPerson: ['RELATED', 'X-ABRELATEDNAMES', 'X-SPOUSE', 'X-MS-MANAGER', 'X-MS-ASSISTANT'],
};

function joinComponents(components) {
  return components.map(cleanLine).filter(Boolean).join(', ');
}

function listValues(properties = []) {
  return properties.map(({ value }) => unescapeValue(value).trim()).filter(Boolean);
}

/** Orders by `PREF=n` (vCard 4.0) or the `PREF` type (2.1 and 3.0), then by position. */
function sortByPreference(properties) {
  return sortBy(properties, ({ parameters }) => {
    const match = /\bPREF\b(?:="?(\d+))?/i.exec(parameters);
    return match ? Number(match[1] ?? 1) : Infinity;
  });
}

function isFaxNumber({ group, parameters }, card) {
  const label = group && card['X-ABLABEL']?.find((property) => property.group === group)?.value;
  return /fax/i.test(`${parameters} ${label}`);
}

/** Mail programs write the address as the formatted name, which then gives way to the name's parts. */
function getFullName(card) {
  const [familyName, givenName, middleNames = ''] = splitComponents(card.N?.[0].value ?? '');
  const middleName = middleNames.replace(/, ?/g, ' ');
  const names = compact([
    listValues(card.FN)[0],
    joinNameParts({ givenName, middleName, familyName }),
    listValues(card.NICKNAME)[0],
  ]);
  return names.find((name) => !isEmailLike(name)) ?? names[0] ?? '';
}

function listUnmappedValues(card) {
  return Object.entries(PROPERTY_NAMES_BY_KIND).flatMap(([kind, names]) =>
    names
      .flatMap((name) => card[name] ?? [])
      .map(({ value }) => ({ kind, value: joinComponents(splitComponents(value)) })),
  );
}

function createCardContact(card, options) {
  const organizations = (card.ORG ?? []).map(({ value }) => splitComponents(value));
  const { fax, voice } = groupBy(card.TEL, (tel) => (isFaxNumber(tel, card) ? 'fax' : 'voice'));
  const texts = {
    fullName: getFullName(card),
    titles: [...listValues(card.TITLE), ...listValues(card.ROLE)],
    companies: organizations.map(([company]) => company),
    emails: listValues(sortByPreference(card.EMAIL)),
    phones: listValues(sortByPreference(voice)),
    websites: listValues(sortByPreference(card.URL)),
    notes: listValues(card.NOTE),
    unmappedValues: [
      ...organizations.map(([, ...units]) => ({
        kind: 'department',
        value: joinComponents(units),
      })),
      ...listValues(fax).map((value) => ({ kind: 'fax', value: value.replace(/^tel:/i, '') })),
      ...listUnmappedValues(card),
    ],
  };
  return createFileContact(texts, options);
}

/** A mailing list is stored as a card, but is not a contact. */
function isGroupCard(card) {
  return /^group/i.test(listValues(card.KIND ?? card['X-ADDRESSBOOKSERVER-KIND'])[0] ?? '');
}

/**
 * Yields the contacts (see `createFileContact`) of vCard 2.1, 3.0 or 4.0 text, in order.
 * A card without a name is included, with `fullName: ''`.
 */
export function* readVcardContacts(text, { defaultCountry } = {}) {
  for (const lines of splitCards(text)) {
    const card = groupBy(readVcardProperties(lines), 'name');
    if (!isGroupCard(card)) yield createCardContact(card, { defaultCountry });
  }
}

/** All of `readVcardContacts` at once, for short text. */
export function parseVcardText(text, options) {
  return [...readVcardContacts(text, options)];
}
