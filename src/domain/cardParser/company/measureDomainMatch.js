import { getSimilarity } from '../text/words.js';
import { isBusinessWord, isDictionaryWord } from '../text/vocabularyMatches.js';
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
function isContraction(label, words, index = 0) {
  if (label === '') return true;
  const word = (index < MAX_CONTRACTION_WORD_COUNT && words[index]) || '';
  for (let end = 0; end < word.length && word[end] === label[end]; end += 1) {
    if (isContraction(label.slice(end + 1), words, index + 1)) return true;
  }
  return false;
}

/** An ordinary word that starts a much longer label is only a piece of the logo: "BLUE" in bluecompass.com. */
function measurePrefixMatch(key, label) {
  if (key.length < 0.4 * label.length && isDictionaryWord(key)) return 0.3;
  return key.length > 3 ? DOMAIN_MATCH.complete : 0.6;
}

function measureLabelMatch(words, label) {
  const fullKey = words.join('');
  const mainWords = words.filter((word) => !CONNECTORS.has(word) && !COMPANY_SUFFIXES.has(word));
  const key = mainWords.join('');
  if (key === label || fullKey === label) return 1;
  if (key.length < 3 || label.length < 2) return 0;
  if (Math.abs(key.length - label.length) <= 3 && getSimilarity(key, label) >= 0.75) return 0.85;
  if (mainWords.every(isBusinessWord) && mainWords.length === 1) return 0;
  if (label.startsWith(fullKey) || label.startsWith(key)) return measurePrefixMatch(key, label);
  if (mainWords[0] === label || (label.length > 3 && key.startsWith(label)))
    return DOMAIN_MATCH.abbreviated;
  const canContract =
    !mainWords[0].startsWith(label) && label.length >= 3 && label.length <= MAX_CONTRACTION_LENGTH;
  if (canContract && (isContraction(label, mainWords) || isContraction(label, words)))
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
  return domainLabels.reduce((best, label) => Math.max(best, measureLabelMatch(words, label)), 0);
}
