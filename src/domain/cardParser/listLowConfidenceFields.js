import { findWordMatch } from './name/measureMailboxMatch.js';
import { isDirectlyAbove } from './text/layout.js';
import { countDigits, splitWords } from './text/words.js';
import { TOP_LEVEL_DOMAINS } from './vocabularies/domains.js';
import { CREDENTIALS } from './vocabularies/personNames.js';
import { isSimilarDomain } from './web/misreadDomains.js';

const MIN_INCOMPLETE_PHONE_LENGTH = 8;

function isLowConfidenceDomain({ domain, isRepaired }, otherAddress) {
  return (
    isRepaired ||
    !TOP_LEVEL_DOMAINS.has(domain.split('.').pop()) ||
    (otherAddress !== undefined && isSimilarDomain(domain, otherAddress.domain))
  );
}

/** "a-lee@" is as often a misread "a.lee@" as a real address, except in Japan. */
function hasAmbiguousHyphen({ localPart, domain }, fullName) {
  if (!localPart.includes('-') || fullName.includes('-') || domain.endsWith('.jp')) return false;
  const nameWords = splitWords(fullName);
  return localPart.split('-').every((piece) => nameWords.some((word) => word[0] === piece[0]));
}

/** Decides whether the local part spells a word of the name with one wrong letter: "wiison@". */
function hasMisreadLetter({ localPart }, fullName) {
  const mailbox = localPart.replace(/[._-]/g, '');
  return splitWords(fullName).some((word) => {
    const spelling = findWordMatch(word, mailbox);
    return spelling?.length === word.length && spelling !== word;
  });
}

const isPlainText = ({ key, isAddress, isSentence, isDepartment }) =>
  key.length > 3 && !isAddress && !isSentence && !isDepartment;

/** Text directly under the name is often a title that no vocabulary has. */
function hasUnusedLineBelow(name, unusedSegments) {
  const nameLine = name?.sources.at(-1)?.segment.line;
  return unusedSegments.some(
    (segment) =>
      nameLine &&
      isDirectlyAbove(nameLine, segment.line) &&
      isPlainText(segment) &&
      !CREDENTIALS.has(segment.parts[0]?.key),
  );
}

/** Returns the names of the fields that the user should check. A missing name is one of them. */
export function listLowConfidenceFields(details, { name, title, company, unusedSegments }) {
  const { emails, phones, websites, unparsedNumbers } = details;
  const fullName = name?.value ?? '';
  const isLowConfidenceEmail = (email) =>
    isLowConfidenceDomain(email, websites[0]) ||
    hasAmbiguousHyphen(email, fullName) ||
    hasMisreadLetter(email, fullName);
  const isIncompletePhone = (text) =>
    phones.length === 0 || countDigits(text) >= MIN_INCOMPLETE_PHONE_LENGTH;
  const isLowConfidence = {
    fullName: !name?.isConfident,
    title: title
      ? !title.isConfident
      : hasUnusedLineBelow(name, unusedSegments) || unusedSegments.some(({ hasRole }) => hasRole),
    company: company ? !company.isConfident : unusedSegments.some(isPlainText),
    emails:
      emails.some(isLowConfidenceEmail) ||
      unusedSegments.some(({ text }) => /\w@|[a-z]\.(?:com|net|org)\b/.test(text)),
    phones: unparsedNumbers.some(isIncompletePhone) || phones.some((phone) => !phone.isConfident),
    website: websites.length > 0 && isLowConfidenceDomain(websites[0], emails[0]),
  };
  return Object.keys(isLowConfidence).filter((fieldName) => isLowConfidence[fieldName]);
}
