/** A recognizer often joins a name or a title to the address in the next column. */
import { ADDRESS_WORDS, STREET_ENDING } from '../vocabularies/addresses.js';
import { GIVEN_NAMES } from '../vocabularies/personNames.js';
import { createSegment } from './createSegment.js';
import { isDictionaryWord, isKnownName } from './vocabularyMatches.js';

const joinPatterns = (patterns) => `(?:${patterns.map(({ source }) => source).join('|')})`;

const CITY =
  /(?:(?:San|Santa|Los|Las|New|Palo|Fort|St\.) )?[A-Z][a-z]+(?: City| Park| View| Beach)?/;
const POSTAL_CODE = joinPatterns([
  /,? [A-Z]{2} (?:\d{5}|[A-Z]\d[A-Z] ?\d[A-Z]\d)/, // ", NV 89501"
  / [A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}/, // " EC1A 4HD"
  /(?: -)? \d{6}\b/, // " - 411001"
]);
const STREET_START = joinPatterns([
  /\d{2,5},? [A-Z][\w.]* [A-Z]/, // "14 Main St"
  /ul\. |P\.? ?O\.? Box|Postfach|Jl\. |Jalan /,
  /(?:Add|Suite|Plot|Phase|Sector|Shop)\b\D{1,6}\d/,
]);
// These also occur in the middle of an address, after the name of a building or a district.
const ADDRESS_PART_START = joinPatterns([
  /(?:[A-Z]-)?\d[\d/-]*(?:st|nd|rd|th)?,? [A-Z][^ \d]{3}/, // "3rd Floor", "D-80333 München"
  /(?:Unit|Level|Room|Building|Block|No\.) ?\d/,
  /(?:Ground|First|Second|Third) Floor|Industrial (?:Area|Estate|Park|Zone)/,
  /(?:Rue|Avenue|Chemin|Route|Via|Calle|Rua|Av\.) \D+\d/,
  /\S+(?:stra(?:ss|ß|B)e|str\.|weg|platz|straat) \d/,
  /(?:Head|Regional|Corporate|Branch|HEAD|REGIONAL|CORPORATE|BRANCH) (?:Office|OFFICE) ?(?::|$)/,
  new RegExp(CITY.source + POSTAL_CODE),
]);
const ADDRESS_START = new RegExp(` (?:(${STREET_START})|${ADDRESS_PART_START})`, 'g');
const COMPLETE_ADDRESS = joinPatterns([
  /\d\S* \D+ (?:Street|Road|Avenue|Way|Lane|Drive|St|Rd|Ave|Blvd)\.?/,
  new RegExp(`\\D+${POSTAL_CODE}`),
  /(?:[A-Z]-)?\d{4,5} \S+/, // "80333 München"
  /\D{6,} \d{1,4}/, // "Rue du Lac 8"
]);
const LEADING_ADDRESS = new RegExp(`^${COMPLETE_ADDRESS}(?= \\D+$)`);

const ADDRESS_SIGN = /\d|[uJ]l\. |Box|Postfach|Jalan|Floor|Industrial|Office|OFFICE/;

const isAddressWord = (word) => ADDRESS_WORDS.has(word) || STREET_ENDING.test(word);

function isOwnColumn(head, isStreetStart) {
  if (/\d\d/.test(head)) return false;
  const { words, hasRole } = createSegment(head);
  const hasNameWords = words.some(isKnownName) || !words.some(isDictionaryWord);
  const isOutsideAddress = words.length > 1 && !words.some(isAddressWord);
  return hasRole || (isOutsideAddress && (isStreetStart || (hasNameWords && !head.includes(','))));
}

/** Returns the index of the space before an address that follows a name or a title, or -1. */
function findAddressStart(text) {
  const start = [...text.matchAll(ADDRESS_START)].find((match) =>
    isOwnColumn(text.slice(0, match.index), match[1] !== undefined),
  );
  return start?.index ?? -1;
}

/** Returns the index of the space after an address that precedes a name or a title, or -1. */
function findAddressEnd(text) {
  const [address] = LEADING_ADDRESS.exec(text) ?? [];
  if (!address || createSegment(address).hasRole) return -1;
  const tail = text.slice(address.length);
  const { words, places, hasRole } = createSegment(tail);
  const isName =
    words.length > 1 &&
    GIVEN_NAMES.has(words[0]) &&
    !tail.includes(',') &&
    places.length === 0 &&
    !words.some(isAddressWord);
  const isTitle = hasRole && !isAddressWord(words.at(-1));
  return isName || isTitle ? address.length : -1;
}

/** Returns the text of each column of a line: two when an address adjoins another field. */
export function splitColumns(text) {
  if (!ADDRESS_SIGN.test(text)) return [text];
  const start = findAddressStart(text);
  const index = start >= 0 ? start : findAddressEnd(text);
  return index >= 0 ? [text.slice(0, index), text.slice(index)] : [text];
}
