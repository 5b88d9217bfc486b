import { distance } from 'fastest-levenshtein';

import { ORGANIZATION_TYPES } from '../vocabularies/organizations.js';

const MIN_FUZZY_LENGTH = 5;

/** Returns the text in `mailbox` that spells `word`, with at most one edit in a long word. */
export function findWordMatch(word, mailbox) {
  if (word.length < 2) return null;
  if (mailbox.includes(word)) return word;
  // One edit leaves either the first or the last two letters intact.
  const sharesEnd = mailbox.includes(word.slice(0, 2)) || mailbox.includes(word.slice(-2));
  if (word.length < MIN_FUZZY_LENGTH || !sharesEnd) return null;
  for (const length of [word.length, word.length + 1, word.length - 1]) {
    if (length < MIN_FUZZY_LENGTH) continue;
    const ends = [mailbox.slice(0, length), mailbox.slice(-length)];
    const match = ends.find((end) => distance(end, word) <= 1);
    if (match) return match;
  }
  return null;
}

function countSharedPrefix(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

/** Decides whether `text` consists of the beginnings of some of `words`, in any order. */
function isAbbreviation(text, words) {
  if (text === '') return true;
  const lengths = words.map((word) => countSharedPrefix(text, word));
  const length = Math.max(0, ...lengths);
  const usedIndex = lengths.indexOf(length);
  return (
    length > 0 &&
    isAbbreviation(
      text.slice(length),
      words.filter((_, index) => index !== usedIndex),
    )
  );
}

/** Returns from 0 to 1 how well the letters of an e-mail's local part match a name's words. */
export function measureMailboxMatch(words, mailbox) {
  let remainder = mailbox;
  const otherWords = [];
  for (const word of [...words].sort((first, second) => second.length - first.length)) {
    const match = findWordMatch(word, remainder);
    if (match) remainder = remainder.replace(match, '');
    else otherWords.push(word);
  }
  const matchedLength = mailbox.length - remainder.length;
  const matchedCount = words.length - otherWords.length;
  const isExplained = isAbbreviation(remainder, otherWords);

  // "balajitravels@" matches a company's name.
  if (matchedCount > 0 && remainder.length > 3 && ORGANIZATION_TYPES.has(remainder)) return 0.2;
  if (matchedCount >= 2 && (matchedLength >= 6 || isExplained)) return 1;
  if (matchedCount === 1 && isExplained) return remainder ? 0.95 : 0.8;
  if (matchedLength >= 4) return 0.6;
  if (mailbox.length >= 4 && words.some((word) => word.includes(mailbox))) return 0.6;
  const initials = words.map((word) => word[0]).join('');
  if (initials.length >= 3 && mailbox.startsWith(initials)) return 0.6;
  if (matchedCount > 0 || !isExplained || words.length < 2) return 0;
  return mailbox.length >= 3 ? 0.6 : 0.4;
}
