import { DOMAIN_MATCH, measureDomainMatch } from '../company/measureDomainMatch.js';
import { NOISE_SYMBOL, trimTitleNoise } from '../text/trimNoise.js';
import { isBrandWord, isDictionaryWord, isRoleWord } from '../text/vocabularyMatches.js';
import { getCasing, getTextKey, splitWords } from '../text/words.js';
import { AMBIGUOUS_ROLES, CJK_ROLE, JOB_FUNCTIONS } from '../vocabularies/jobTitles.js';
import { CONNECTORS, SENTENCE_WORDS, TRADES } from '../vocabularies/organizations.js';
import { CREDENTIALS } from '../vocabularies/personNames.js';

const EMPLOYER_SEPARATOR = /^ (?:at|@|bei|chez) $/i;
// A department, or a logo in Latin letters.
const CJK_TITLE_PREFIX = /^.{2,}[部課课处處室팀] ?|^(?:[A-Z][a-z]+|[A-Za-z]) /;
// "Assistant to the CEO", "Manager US Sales"
const TITLE_CONTINUATION = /^(?:to|on|is|us|member)$/;
const MISREAD_AMPERSAND = /([a-z]) 8 (?=[a-z]{2})/i;
const LICENCE_NUMBER =
  /[ ,(]+(?:nr |no\.? )?(?:lic|code|id|nmls|dre|bre|calbre|reg|crm|creci|oab)[a-z]{0,5}\b\D{0,8}\d{3}.*$/i;

const isTrade = (word) => TRADES.has(word) && !JOB_FUNCTIONS.has(word);
const hasRoleWord = (token) => splitWords(token).some(isRoleWord);
const isLogoToken = (token, titleToken) =>
  token.length > 5 && getCasing(token) === 'upper' && getCasing(titleToken) === 'title';

function isEmployer(part, brandLabels) {
  if (part.hasRole) return false;
  const isOrganization =
    !part.isDepartment && (part.hasOrganizationType || part.words.some(isTrade));
  return (
    EMPLOYER_SEPARATOR.test(part.separator) ||
    part.legalName !== null ||
    measureDomainMatch(part.words, brandLabels) >= DOMAIN_MATCH.abbreviated ||
    (isOrganization && part.words.some(isBrandWord))
  );
}

/** Joins the part at `roleIndex` with the parts around it that describe the same job. */
function joinTitleParts({ parts }, roleIndex, brandLabels) {
  if (parts.length === 1) return parts[0].text;
  const isFunction = (part) =>
    part.words.every((word) => JOB_FUNCTIONS.has(word) || AMBIGUOUS_ROLES.has(word));
  const isOtherField = (part, nextPart) =>
    isEmployer(part, brandLabels) ||
    /\d{2}/.test(part.text) ||
    (part.places.length > 0 && / [A-Z]{2}$/.test(part.text)) ||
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
function isForeignTail(head, tail, segment, brandLabels) {
  const tailWords = splitWords(tail.join(' '));
  if (NOISE_SYMBOL.test(tail[0])) return true;
  if (segment.parts.length === 1 && tail.length > 1 && segment.legalName) return true;
  if (CONNECTORS.has(getTextKey(tail[0])) || /^[-&/|+]$/.test(tail[0])) return tail.length === 1;
  if (head.at(-1).endsWith(',')) return false;
  const isEnglish = splitWords(head.join(' ')).every(isDictionaryWord);
  const followsIcon =
    tail.length > 1 &&
    tail[0].length === 1 &&
    tail[1] !== '&' &&
    !tailWords.slice(1).some(isDictionaryWord);
  const startsSentence = SENTENCE_WORDS.has(tailWords[0]) && !TITLE_CONTINUATION.test(tailWords[0]);
  return (
    (isEnglish && (followsIcon || startsSentence)) ||
    (isLogoToken(tail[0], head.at(-1)) && isBrandWord(getTextKey(tail[0]))) ||
    measureDomainMatch(tailWords, brandLabels) >= DOMAIN_MATCH.complete
  );
}

/** Counts the leading tokens that belong to a logo or an address in the column beside the title. */
function countForeignHead(tokens, brandLabels) {
  let start = tokens.findIndex(hasRoleWord);
  const isTitleToken = (token) =>
    !isLogoToken(token, tokens[start]) &&
    splitWords(token).every((word) => isDictionaryWord(word) || CONNECTORS.has(word));
  while (start > 0 && isTitleToken(tokens[start - 1])) start -= 1;
  if (start <= 0) return 0;
  const head = tokens.slice(0, start).join(' ');
  const isForeign =
    (start > 1 ? /\d\d|^\d/ : /^\d+$/).test(head) ||
    isLogoToken(head, tokens[start]) ||
    measureDomainMatch(splitWords(head), brandLabels) >= DOMAIN_MATCH.complete;
  return isForeign ? start : 0;
}

/** A CJK title ends with its last role, and starts after the department. */
function trimCjkTitle(text) {
  const pieces = text.split(CJK_ROLE);
  const start = CJK_TITLE_PREFIX.exec(pieces[0])?.[0].length ?? 0;
  const end = text.length - pieces.at(-1).length;
  const splitsKatakanaWord = /^[\u30a1-\u30fc]{2}/.test(text.slice(end - 1));
  const hasChiefSuffix = /\bC[A-Z]O$/.test(text);
  return text.slice(start, splitsKatakanaWord || hasChiefSuffix ? text.length : end);
}

function removeNumbers(text) {
  if (!/\d/.test(text)) return text;
  return text.replace(LICENCE_NUMBER, '').replace(/ \d+$/, '').replace(MISREAD_AMPERSAND, '$1 & ');
}

/** Returns the "Sales Officer" of "Acme Bank (Sales Officer)". */
function removeTextBeforeBrackets(text) {
  const [, outerText, innerText] = /^([^(]+)\(([^(]+)\)$/.exec(text) ?? [];
  const isOtherField =
    outerText && !hasRoleWord(outerText) && splitWords(outerText).some(isBrandWord);
  return isOtherField && hasRoleWord(innerText) ? innerText : text;
}

/** Returns the job title in `segment`, without the employer, licence numbers and noise. */
export function readTitleText(segment, roleIndex, brandLabels) {
  const text = removeNumbers(joinTitleParts(segment, roleIndex, brandLabels));
  if (segment.isCjk && CJK_ROLE.test(text)) return trimCjkTitle(text);

  const tokens = trimTitleNoise(removeTextBeforeBrackets(text)).split(' ');
  tokens.splice(0, countForeignHead(tokens, brandLabels));

  const roleEnd = tokens.map(hasRoleWord).lastIndexOf(true) + 1;
  const [head, tail] = [tokens.slice(0, roleEnd), tokens.slice(roleEnd)];
  if (roleEnd > 0 && tail.length > 0 && isForeignTail(head, tail, segment, brandLabels)) {
    return head.join(' ');
  }
  return tokens.join(' ');
}
