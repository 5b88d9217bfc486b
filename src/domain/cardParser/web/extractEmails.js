import { isValidEmail } from '@metwell/core/fieldSchemas';
import deburr from 'lodash/deburr.js';
import once from 'lodash/once.js';

import { FIELD_GAP } from '../text/segments.js';
import { splitWords } from '../text/words.js';
import { GIVEN_NAMES } from '../vocabularies/personNames.js';
import { ROLE_MAILBOXES } from '../vocabularies/domains.js';
import { readDomain } from './readDomain.js';

const POSSIBLE_ADDRESS = /@|at?[)\]}]|^(?!.*www).*\.[a-z]{2}/i;
const AT_SIGN = / ?(?:[(©®]?@[)©®]?|[([{]at[)\]}]|\(a\)) ?/gi;
// "ann©acme.com"
const MISREAD_AT_SIGN = /([a-z0-9]) ?(?:[©®€&#]|\(a|\(d) ?(?=[a-z0-9-]{2,}\.[a-z]{2})/;
// "annQacme.com", "annaoutlook.com"
const MISREAD_AT_LETTER = /([a-z0-9])(?:[QGOBC](?=[a-z][a-z0-9-]+\.[a-z]{2})|[aeo0](?=outlook\.))/;
// "annagmail.com" needs no label, because these providers are no words that could end a domain.
const MISREAD_AT_PROVIDER = /(\w{2})[aeo0QGOBC](?=(?:gmail|yahoo|hotmail)\.)/;
const EMAIL_LABEL = /\be?-?mai[l1i]\b|^e ?[:.]/i;
// "Email.ann@", "E-ann@"
const ATTACHED_LABEL =
  /^(?:e[-.]?mai[l1](?:id)?[.-]*(?=\w{2})|Mail[.-]+|E[.-]?[Mm][Aa][Ii][Ll][.-]*(?=\w{2})|E[.-]+(?=[a-z]))/;
// "ann.lee 1 5@"
const SPLIT_DIGITS = /\b(?!e?mail)[a-z]{3,}(?: \d{1,2}){1,2}@/;
const HANDLE_PREFIX = /^(?:twitter|instagram|insta|ig|facebook|tiktok|follow|me|us|on)$/i;
const LOCAL_PART = /[\w.+'-]+$/;
const PRECEDING_FRAGMENT = /(?:^|[ :])([A-Za-z][\w.-]*?)([._-] | |[,:])$/;

function repairSpacing(text) {
  return text
    .replace(/([a-z]) \. (?=[a-z]+ ?@)/, '$1.')
    .replace(SPLIT_DIGITS, (match) => match.replace(/ /g, ''))
    .replace(/\.(?:c om|co m)$/, '.com')
    .replace(/(\.[a-z]{2,3})(?=www\.)/, '$1 ');
}

/** "Follow @acme.design" is a social handle, but "ann @acme.com" is an address. */
function isSocialHandle(lineText, localPart, domain) {
  return (
    lineText.includes(' @') && HANDLE_PREFIX.test(localPart) && !/\.(?:com|net|org)\b/.test(domain)
  );
}

function restoreAtSigns(text) {
  const restoredText = text.replace(AT_SIGN, '@');
  if (restoredText.includes('@') || /www|http/i.test(text)) return restoredText;
  if (MISREAD_AT_PROVIDER.test(text)) return text.replace(MISREAD_AT_PROVIDER, '$1@');
  const hasLabel = EMAIL_LABEL.test(text);
  if (!hasLabel && / [©®€&#]/.test(text) && !/^\S+ \S+$/.test(text)) return text;
  const repairedText = text.replace(MISREAD_AT_SIGN, '$1@');
  if (repairedText !== text || !(hasLabel || /^[a-z]+\.[a-z]+[QGOBC]/.test(text)))
    return repairedText;
  return text.replace(MISREAD_AT_LETTER, '$1@');
}

/** Decides whether a word before the local part was split from it, as in "ann. lee@". */
function isSplitFragment({ fragment, separator, localPart, followsLabel }, isNameWord) {
  if (/^(?:e|e?-?mai[l1i]|id)$/i.test(fragment)) return false;
  if (/^[._]/.test(localPart) || separator === '_ ') return true;
  if (fragment !== fragment.toLowerCase()) {
    return (separator === '. ' || followsLabel) && isNameWord(fragment);
  }
  if (separator === '. ' || separator === ',' || followsLabel) return true;
  return isNameWord(fragment) && !localPart.includes(fragment);
}

/** A space stands for a lost dot, unless it splits a word of the card, as in "jan et@". */
function joinFragment({ fragment, separator, localPart }, isNameWord) {
  const joinedWord = splitWords(fragment).at(-1) + splitWords(localPart)[0];
  if (separator === ' ' && isNameWord(joinedWord)) return fragment + localPart;
  const joiner = /[_-]/.exec(separator + localPart[0])?.[0] ?? '.';
  return fragment + joiner + localPart.replace(/^[._-]/, '');
}

/** Removes a one-letter label that has no space after it, as in "Einfo@". */
function removeLetterLabel(localPart, isNameWord) {
  const word = /^E([a-z]+)/.exec(localPart)?.[1];
  const hasLabel =
    word && !isNameWord(`e${word}`) && (isNameWord(word) || ROLE_MAILBOXES.has(word));
  return hasLabel ? localPart.slice(1) : localPart;
}

/** Reads the local part at the end of `text`. Returns `{ localPart, start }`, or null. */
function readLocalPart(text, isNameWord) {
  const match = LOCAL_PART.exec(text);
  if (!match) return null;
  let localPart = match[0].replace(ATTACHED_LABEL, '');
  let start = match.index;
  const [, fragment, separator] = PRECEDING_FRAGMENT.exec(text.slice(0, start)) ?? [];
  if (fragment) {
    const fragmentStart = start - fragment.length - separator.length;
    const followsLabel = /mail ?: ?$/i.test(text.slice(0, fragmentStart));
    const split = { fragment, separator, localPart, followsLabel };
    if (isSplitFragment(split, isNameWord)) {
      localPart = joinFragment(split, isNameWord);
      start = fragmentStart;
    }
  }
  const cleanLocalPart = removeLetterLabel(localPart, isNameWord)
    .replace(/^[._+'-]+|\.+$/g, '')
    .replace(/[_-]?\.[._-]*/g, '.');
  return { localPart: cleanLocalPart.toLowerCase(), start };
}

function extractLineEmails(lineText, isNameWord) {
  const emails = [];
  const printedText = lineText.toLowerCase().replace(/ ?([@.]) ?/g, '$1');
  let text = restoreAtSigns(
    repairSpacing(lineText).replace(/\S+/g, (word) => (word.includes('@') ? deburr(word) : word)),
  );
  for (let index = text.indexOf('@'); index >= 0; index = text.indexOf('@', index + 1)) {
    const local = readLocalPart(text.slice(0, index), isNameWord);
    const host = readDomain(text.slice(index + 1));
    if (!local || !host || host.domain.startsWith('www.')) continue;
    const address = `${local.localPart}@${host.domain}`;
    if (!isValidEmail(address) || isSocialHandle(lineText, local.localPart, host.domain)) continue;
    emails.push({
      localPart: local.localPart,
      domain: host.domain,
      isRepaired: host.isRepaired || !printedText.includes(`${local.localPart}@`),
    });
    text = text.slice(0, local.start) + FIELD_GAP + text.slice(index + 1 + host.length);
    index = local.start;
  }
  return { emails, text: emails.length > 0 ? text : lineText };
}

/**
 * Returns `{ emails: [{ localPart, domain, isRepaired }], lines }`, with the addresses cut from
 * the lines.
 */
export function extractEmails(lines) {
  const getPrintedWords = once(
    () => new Set(lines.flatMap(({ text }) => (text.includes('@') ? [] : splitWords(text)))),
  );
  const isNameWord = (text) =>
    text.length > 2 &&
    splitWords(text).every((word) => GIVEN_NAMES.has(word) || getPrintedWords().has(word));

  const emails = [];
  const remainingLines = lines.map((line) => {
    if (!POSSIBLE_ADDRESS.test(line.text)) return line;
    const result = extractLineEmails(line.text, isNameWord);
    emails.push(...result.emails);
    return { ...line, text: result.text };
  });
  return { emails, lines: remainingLines };
}
