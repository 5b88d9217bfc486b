import { findLegalName } from '../company/findLegalName.js';
import { measureDomainEcho } from '../company/measureDomainEcho.js';
import { trimNoise } from '../text/trimNoise.js';
import { isDictionaryWord, isRoleWord } from '../text/vocabularyMatches.js';
import { getCasing, getTextKey, splitWords } from '../text/words.js';
import { JOB_FUNCTIONS } from '../vocabularies/jobTitles.js';
import { CONNECTORS, SENTENCE_WORDS } from '../vocabularies/organizations.js';
import { CREDENTIALS } from '../vocabularies/personNames.js';

const EMPLOYER_SEPARATOR = /^ (?:at|@|bei|chez) $/i;
const LICENCE_NUMBER =
  /[ ,(]+(?:nr |no\.? )?(?:lic|code|id|nmls|dre|bre|calbre|reg|crm|creci|oab)[a-z]{0,5}\b\D{0,8}\d{3}.*$/i;

function isEmployer(part, domainLabels) {
  if (part.hasRole) return false;
  const hasBrand = part.words.some((word) => word.length > 3 && !isDictionaryWord(word));
  return (
    EMPLOYER_SEPARATOR.test(part.separator) ||
    findLegalName(part) !== null ||
    measureDomainEcho(part.words, domainLabels) >= 0.75 ||
    (part.hasOrganizationType && hasBrand && !part.isDepartment)
  );
}

/** Joins the part at `roleIndex` with the parts around it that describe the same job. */
function joinTitleParts({ parts }, roleIndex, domainLabels) {
  const isFunction = (part) => part.words.every((word) => JOB_FUNCTIONS.has(word));
  const isOtherField = (part, nextPart) =>
    isEmployer(part, domainLabels) ||
    /\d{2}/.test(part.text) ||
    (CREDENTIALS.has(part.key) && !part.text.includes('&')) ||
    /^(?:inc|llc|ltd)$/.test(nextPart?.key);
  let start = roleIndex;
  const isSameJob = (part, nextPart) =>
    isFunction(part) || (nextPart.separator === ' / ' && !part.isCjk && !isOtherField(part));
  while (start > 0 && isSameJob(parts[start - 1], parts[start])) start -= 1;
  let end = roleIndex + 1;
  while (end < parts.length && !isOtherField(parts[end], parts[end + 1])) end += 1;
  return parts
    .slice(start, end)
    .map((part, index) => (index === 0 ? part.text : part.separator + part.text))
    .join('');
}

/** Decides whether the tokens after the last role are a logo, a company or recognizer noise. */
function isForeignTail(head, tail, segment, domainLabels) {
  const tailWords = splitWords(tail.join(' '));
  if (CONNECTORS.has(getTextKey(tail[0])) || /^[-&/|+]$/.test(tail[0])) return tail.length === 1;
  if (head.at(-1).endsWith(',')) return false;
  const isEnglish = splitWords(head.join(' ')).every(isDictionaryWord);
  return (
    (isEnglish && tail.length > 1 && tail[0].length === 1 && !tailWords.some(isDictionaryWord)) ||
    (isEnglish && SENTENCE_WORDS.has(tailWords[0]) && !/^(?:to|on)$/.test(tailWords[0])) ||
    measureDomainEcho(tailWords, domainLabels) >= 0.8 ||
    (segment.parts.length === 1 && tail.length > 1 && findLegalName(segment) !== null)
  );
}

/** Counts the leading tokens that belong to a logo or an address in the column beside the title. */
function countForeignHead(tokens, domainLabels) {
  const isTitleToken = (token) =>
    splitWords(token).every((word) => isDictionaryWord(word) || CONNECTORS.has(word));
  let start = tokens.findIndex((token) => splitWords(token).some(isRoleWord));
  while (start > 0 && isTitleToken(tokens[start - 1])) start -= 1;
  if (start <= 0) return 0;
  const head = tokens.slice(0, start).join(' ');
  const isForeign =
    (start > 1 && /\d/.test(head)) ||
    (head.length > 5 && getCasing(head) === 'upper' && getCasing(tokens[start]) === 'title') ||
    measureDomainEcho(splitWords(head), domainLabels) >= 0.8;
  return isForeign ? start : 0;
}

/** Returns the job title in `segment`, without the employer, licence numbers and noise. */
export function readTitleText(segment, roleIndex, domainLabels) {
  const text = joinTitleParts(segment, roleIndex, domainLabels).replace(LICENCE_NUMBER, '');
  // An ampersand is often read as an 8.
  const tokens = trimNoise(
    text.replace(/([a-z]) 8 (?=[a-z]{2})/i, '$1 & ').replace(/ \d+$/, ''),
  ).split(' ');
  tokens.splice(0, countForeignHead(tokens, domainLabels));

  const roleEnd = tokens.map((token) => splitWords(token).some(isRoleWord)).lastIndexOf(true) + 1;
  const [head, tail] = [tokens.slice(0, roleEnd), tokens.slice(roleEnd)];
  if (roleEnd > 0 && tail.length > 0 && isForeignTail(head, tail, segment, domainLabels)) {
    return head.join(' ');
  }
  return tokens.join(' ');
}
