import { isKnownName } from '../text/vocabularyMatches.js';
import { findWordMatch } from './measureMailboxMatch.js';

export function capitalizeWords(text) {
  return text
    .replace(/(?!^)İ/g, 'i')
    .replace(/[^ .'’-]+/g, (word) => word[0].toUpperCase() + word.slice(1).toLowerCase())
    .replace(/\bMc(.)/g, (_, letter) => `Mc${letter.toUpperCase()}`);
}

/** Corrects one misread letter when the e-mail address spells a known name. */
function correctSpelling(token, mailboxes) {
  const text = token.text
    .replace('\\', '.')
    .replace(/0/g, 'o')
    .replace(/1/g, token.casing === 'upper' ? 'i' : 'l');
  if (token.isName || token.words.length > 1) return text;
  const match = mailboxes.map((mailbox) => findWordMatch(token.key, mailbox)).find(Boolean);
  const isCorrection =
    match?.length === token.key.length && match !== token.key && isKnownName(match);
  return isCorrection ? capitalizeWords(match) : text;
}

function formatToken(token, index, mailboxes) {
  if (token.isInitial || token.isNickname || token.isGenerationSuffix) return token.text;
  if (token.isParticle && token.casing === 'lower' && index > 0) return token.text;
  const text = correctSpelling(token, mailboxes);
  const isInitialsWithoutDots = /^[^AEIOUY]{2}$/.test(text) && !token.isName;
  return token.casing === 'title' || isInitialsWithoutDots ? text : capitalizeWords(text);
}

/** Writes a name as it is used in a greeting: "ANN O'NEIL" becomes "Ann O'Neil". */
export function formatName(tokens, mailboxes) {
  return tokens.map((token, index) => formatToken(token, index, mailboxes)).join(' ');
}
