import { foldText } from './foldText.js';
import {
  AMBIGUOUS_LEGAL_SUFFIXES,
  CJK_LEGAL_FORMS,
  LEGAL_PREFIXES,
  LEGAL_SUFFIXES,
} from './legalForms.js';

const SUFFIXES = new Set([...LEGAL_SUFFIXES, ...AMBIGUOUS_LEGAL_SUFFIXES].map(foldText));
const PREFIXES = new Set(['the', ...LEGAL_PREFIXES].map(foldText));
const CJK_FORMS = CJK_LEGAL_FORMS.map(foldText);
const CONJUNCTIONS = new Set(['and', 'und', 'et']);
// What people type into a required field for "no company".
const PLACEHOLDER =
  /^[^\p{L}\p{N}]*(?:n[/.]a|k\. ?a|none|null|unknown|not applicable|no company|tbd)[^\p{L}\p{N}]*$/iu;
const CJK_CHARACTER = /[\u1100-\u11ff\u3040-\ud7ff]/;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// "S. de R.L. de C.V." has seven words.
const MAX_FORM_WORD_COUNT = 7;

function removeCjkForms(text) {
  if (!CJK_CHARACTER.test(text)) return text;
  return CJK_FORMS.reduce((result, form) => result.replace(form, ' '), text);
}

/** Returns the largest word count that `isLegalForm` accepts and that leaves one of `words`. */
function countFormWords(words, isLegalForm) {
  let count = Math.min(MAX_FORM_WORD_COUNT, words.length - 1);
  while (count > 0 && !isLegalForm(count)) count -= 1;
  return Math.max(count, 0);
}

/**
 * Returns the comparison key of a company name: no case, accents, punctuation, spaces or legal
 * form. "The Müller & Söhne GmbH & Co. KG" gives "mullersohne"; an empty name or "N/A" gives "".
 */
export function normalizeCompanyName(name) {
  if (!name || PLACEHOLDER.test(name)) return '';
  const allWords = removeCjkForms(foldText(name)).match(WORD) ?? [];
  const words = allWords.filter((word, index) => index === 0 || !CONJUNCTIONS.has(word));
  const isSuffix = (count) => SUFFIXES.has(words.slice(-count).join(''));
  const isPrefix = (count) => PREFIXES.has(words.slice(0, count).join(''));
  for (let count; (count = countFormWords(words, isSuffix)) > 0;) words.splice(-count);
  return words.slice(countFormWords(words, isPrefix)).join('');
}
