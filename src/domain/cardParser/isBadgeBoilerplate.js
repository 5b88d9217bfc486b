import { splitWords } from './text/words.js';
import { BADGE_CATEGORIES, BADGE_QUALIFIERS, EVENT_TYPES } from './vocabularies/badges.js';

const YEAR = /^20\d\d$/;

function isCategory(words) {
  const isFiller = (word) => BADGE_QUALIFIERS.has(word) || /\d/.test(word);
  return (
    words.every((word) => BADGE_CATEGORIES.has(word) || isFiller(word)) &&
    (words.length > 1 || BADGE_CATEGORIES.has(words[0]))
  );
}

function isEventName(words, eventName) {
  if (words.some((word) => YEAR.test(word))) return true;
  if (words.length > 1 && EVENT_TYPES.has(words.at(-1))) return true;
  const eventWords = splitWords(eventName).filter((word) => !YEAR.test(word));
  const sharedCount = words.filter((word) => eventWords.includes(word)).length;
  // One shared word can be the host company: "Acme" at "Acme Connect".
  return (
    words.join('') === eventWords.join('') || (sharedCount > 1 && sharedCount >= words.length - 1)
  );
}

/** Decides whether a badge's line names the event or an admission category, not the wearer. */
export function isBadgeBoilerplate(text, eventName) {
  const words = splitWords(text);
  return (
    isCategory(words) ||
    isEventName(words, eventName) ||
    /^#|\b(?:sponsored|powered|presented|hosted|organi[sz]ed) by\b/i.test(text)
  );
}
