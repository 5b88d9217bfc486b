import dropRightWhile from 'lodash/dropRightWhile.js';

import { foldText } from '../../text/foldText.js';
import { AMBIGUOUS_LEGAL_SUFFIXES, LEGAL_SUFFIXES } from '../../text/legalForms.js';

const SUFFIXES = new Set(LEGAL_SUFFIXES.map(foldText));
const AMBIGUOUS_SUFFIXES = new Set(AMBIGUOUS_LEGAL_SUFFIXES.map(foldText));

function isLegalSuffix(word, index, words) {
  if (index === 0 || ['&', 'and'].includes(words[index - 1])) return false;
  const key = foldText(word).replace(/[.,/]/g, '');
  // "S.p.A." and "AG" are legal forms; "Spa" is a word.
  return SUFFIXES.has(key) || (AMBIGUOUS_SUFFIXES.has(key) && /\.|^[A-Z/]+$/.test(word));
}

/** Returns a company name as said in conversation: "Nordwind GmbH & Co. KG" gives "Nordwind". */
export function shortenCompanyName(company) {
  const words = company.replace(/ & Co\. KG\w*$/, '').split(' ');
  return dropRightWhile(words, isLegalSuffix).join(' ').replace(/,$/, '');
}
