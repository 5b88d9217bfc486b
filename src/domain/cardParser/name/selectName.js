import { selectBestCandidate } from '../text/candidates.js';
import { indexByLine } from '../text/layout.js';
import { isDictionaryWord, isKnownName } from '../text/vocabularyMatches.js';
import { GENERATION_SUFFIXES, GIVEN_NAMES } from '../vocabularies/personNames.js';
import { capitalizeWords, formatName } from './formatName.js';
import { listCjkNameCandidates } from './listCjkNameCandidates.js';
import { listNameSpans } from './listNameSpans.js';
import { createNameTokens } from './nameTokens.js';
import { scoreNameSpan } from './scoreNameSpan.js';

const THRESHOLDS = { minScore: 1.7, confidentScore: 5.2, confidentMargin: 1.5 };
// Only a complete name that an e-mail address spells reaches this.
const CERTAIN_SCORE = 12;
// Every candidate is compared with every line that has a role, so their count is limited.
const MAX_ROLE_COUNT = 8;

/** Reads "ann.lee@" as Ann Lee, for a card whose printed name is unreadable. */
function inferNameFromEmail(email) {
  const [, givenName, familyName] =
    /^([a-z]{3,})[._]([a-z]{3,})$/.exec(email?.localPart ?? '') ?? [];
  if (!GIVEN_NAMES.has(givenName)) return null;
  if (isDictionaryWord(familyName) && !isKnownName(familyName)) return null;
  return { value: capitalizeWords(`${givenName} ${familyName}`), sources: [], isConfident: false };
}

/** Returns the token of the "Jr." in "Sam Lee, Jr.", if there is one. */
function getGenerationSuffix({ after, nextPart }) {
  return after.length === 0 && GENERATION_SUFFIXES.has(nextPart?.key)
    ? createNameTokens(nextPart.text)
    : [];
}

function matchesMailbox({ words }, mailboxes) {
  return words.some((word) => word.length > 2 && mailboxes.some((box) => box.includes(word)));
}

function selectBestName(segments, context) {
  const candidates = listNameSpans(segments, context.mailboxes).map((span) => ({
    tokens: span.tokens.concat(getGenerationSuffix(span)),
    sources: span.sources,
    score: scoreNameSpan(span, context),
  }));
  const cjkCandidates = segments
    .filter(({ isCjk }) => isCjk)
    .flatMap((segment) => listCjkNameCandidates(segment, context));
  return selectBestCandidate(cjkCandidates.concat(candidates), THRESHOLDS);
}

/** Returns the best candidate for the card holder's name, or null. */
export function selectName(segments, evidence) {
  const { lines, mailboxes, domainLabels, countries, isBadge } = evidence;
  const context = {
    lines,
    mailboxes,
    domainLabels,
    countries,
    isBadge,
    legalName: segments.find((segment) => segment.isCjk && segment.legalName)?.key ?? '',
    segmentsByLine: indexByLine(segments),
    roleSegments: segments.filter((segment) => segment.hasRole).slice(0, MAX_ROLE_COUNT),
  };
  // The e-mail address usually settles the name, and the other lines then need no scoring.
  const mailboxName = selectBestName(
    segments.filter((segment) => matchesMailbox(segment, mailboxes)),
    context,
  );
  const isSettled = mailboxName?.score >= CERTAIN_SCORE && mailboxName.tokens?.length > 1;
  const name = isSettled ? mailboxName : selectBestName(segments, context);
  if (!name) return inferNameFromEmail(evidence.emails[0]);
  const { value = formatName(name.tokens, mailboxes), sources, isConfident } = name;
  return { value, sources, isConfident };
}
