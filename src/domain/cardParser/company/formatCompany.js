import { distance } from 'fastest-levenshtein';

import { capitalizeWords } from '../name/formatName.js';
import { NOISE_SYMBOL } from '../text/trimNoise.js';
import { isBrandWord, isGeneric } from '../text/vocabularyMatches.js';
import { getCasing, getSimilarity } from '../text/words.js';
import { COMPANY_PREFIXES, COMPANY_SUFFIXES } from '../vocabularies/organizations.js';

export const formatLabel = (label) =>
  label.length <= 3 ? label.toUpperCase() : capitalizeWords(label);

/** Repairs the misread legal forms "Itd", "lnc" and "z 0.0.". */
function repairLegalForm(text) {
  return text
    .replace(/\b[I1]td\b/, 'Ltd')
    .replace(/\b[l1]nc\b/, 'Inc')
    .replace(/\b([zd][ .]?)[0o]\. ?[0o]\b/, '$1o.o')
    .replace(/\bA\.\$/, 'A.Ş');
}

/** Returns the "Acme" of acmetools.com for "Tools Ltd", which is what an unreadable logo leaves. */
function findMissingBrand({ words }, brandLabels) {
  if (!isGeneric(words)) return '';
  const key = words.filter((word, index) => index === 0 || !COMPANY_SUFFIXES.has(word)).join('');
  const label = brandLabels.find((text) => text.indexOf(key) > 1);
  return label ? formatLabel(label.slice(0, label.indexOf(key))) : '';
}

/** Corrects a brand that differs from the start of `label` in one letter, other than its last. */
function correctSpelling({ text, words, key }, label) {
  const brand = words.find(isBrandWord);
  if (!brand || !/^[A-Za-z ]+$/.test(text)) return text;
  const start = key.indexOf(brand);
  const spelling = label.slice(start, start + brand.length);
  const wrongLetters = [...brand].filter((letter, index) => letter !== spelling[index]);
  if (wrongLetters.length !== 1 || brand.at(-1) !== spelling[brand.length - 1]) return text;
  return text.replace(/\w+/g, (word) => {
    if (word.toLowerCase() !== brand) return word;
    return getCasing(word) === 'upper' ? spelling.toUpperCase() : capitalizeWords(spelling);
  });
}

/** Decides whether the text is one word that is `label` with a letter inserted. */
function hasExtraLetter({ words, key }, label) {
  const isOneLonger = words.length === 1 && key.length === label.length + 1;
  return isOneLonger && !key.includes(label) && distance(key, label) === 1;
}

/** Repairs the printed name with the domain's spelling, where a logo was misread or not read. */
export function formatCompany(content, { domainLabels, brandLabels, isDomainRepeated }) {
  const [label = ''] = domainLabels;
  const isGarbled = /\w[¥£¢§€%^~=\\]\w/.test(content.text);
  if (isGarbled && getSimilarity(content.key, label) >= 0.7) return formatLabel(label);
  if (isDomainRepeated && hasExtraLetter(content, label)) return formatLabel(label);
  const text = isDomainRepeated ? correctSpelling(content, label) : content.text;
  return `${findMissingBrand(content, brandLabels)} ${repairLegalForm(text)}`.trim();
}

/** Decides whether the right line may still have been read wrongly or in part. */
export function isLowConfidenceReading(content, domainLabels) {
  const { text, words, isCjk } = content;
  const isUnconfirmedShortWord =
    /^\w{1,2}\.? /.test(text) &&
    !COMPANY_PREFIXES.has(words[0]) &&
    !domainLabels.some((label) => label.startsWith(words[0]));
  const isMisspelled = (label) =>
    !label.includes(words[0]) && getSimilarity(words[0], label.slice(0, words[0].length)) >= 0.7;
  return (
    (isGeneric(words) && !domainLabels.some((label) => label.startsWith(words[0]))) ||
    NOISE_SYMBOL.test(text) ||
    (isCjk ? words[0].length === 1 : isUnconfirmedShortWord) ||
    (domainLabels.length > 0 && domainLabels.every(isMisspelled))
  );
}
