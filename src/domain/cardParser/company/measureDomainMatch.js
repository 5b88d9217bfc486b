import { getSimilarity } from '../text/words.js';
import { isBusinessWord } from '../text/vocabularyMatches.js';
import { COMPANY_SUFFIXES, CONNECTORS } from '../vocabularies/organizations.js';

/** Levels of `measureDomainMatch` that callers compare with. */
export const DOMAIN_MATCH = {
  // "Nordwind" in nordwindenergie.de: the domain accounts for the whole text.
  complete: 0.8,
  // "Nordwind Energie" in nordwind.de or nordener.de: the text accounts for the whole domain.
  abbreviated: 0.75,
};

const MAX_CONTRACTION_WORD_COUNT = 6;
const MAX_CONTRACTION_LENGTH = 16;

/** Decides whether `label` is made of the beginnings of consecutive words: "nordtech", "ngs". */
function isContraction(label, words) {
  if (label === '') return true;
  if (words.length === 0) return false;
  const [word, ...laterWords] = words;
  for (
    let length = 1;
    length <= word.length && word[length - 1] === label[length - 1];
    length += 1
  ) {
    if (isContraction(label.slice(length), laterWords)) return true;
  }
  return false;
}

function measureLabelMatch(words, label) {
  const fullKey = words.join('');
  const mainWords = words.filter((word) => !CONNECTORS.has(word) && !COMPANY_SUFFIXES.has(word));
  const key = mainWords.join('');
  if (key === label || fullKey === label) return 1;
  if (key.length < 3 || label.length < 2) return 0;
  if (Math.abs(key.length - label.length) <= 3 && getSimilarity(key, label) >= 0.75) return 0.85;
  if (mainWords.every(isBusinessWord) && mainWords.length === 1) return 0;
  if (label.startsWith(fullKey) || label.startsWith(key))
    return key.length > 3 ? DOMAIN_MATCH.complete : 0.6;
  if (mainWords[0] === label || (label.length > 3 && key.startsWith(label)))
    return DOMAIN_MATCH.abbreviated;
  const canContract =
    !mainWords[0].startsWith(label) && label.length >= 3 && label.length <= MAX_CONTRACTION_LENGTH;
  const spellings = [mainWords, words].map((list) => list.slice(0, MAX_CONTRACTION_WORD_COUNT));
  if (canContract && spellings.some((spelling) => isContraction(label, spelling)))
    return DOMAIN_MATCH.abbreviated;
  if (key.length > 3 && label.includes(key)) return 0.6;
  if (mainWords.includes(label) || (label.length > 4 && key.includes(label))) return 0.55;
  const sharedLength = mainWords
    .filter((word) => word.length > 3 && label.includes(word))
    .reduce((sum, word) => sum + word.length * (isBusinessWord(word) ? 0.5 : 1), 0);
  return Math.min(0.55, sharedLength / label.length);
}

/** Returns from 0 to 1 how well `words` match one of the card's domain labels. */
export function measureDomainMatch(words, domainLabels) {
  return Math.max(0, ...domainLabels.map((label) => measureLabelMatch(words, label)));
}
