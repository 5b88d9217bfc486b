import { selectBestCandidate } from '../text/candidates.js';
import { indexByLine } from '../text/layout.js';
import { isDictionaryWord, isKnownName } from '../text/vocabularyMatches.js';
import { GENERATION_SUFFIXES, GIVEN_NAMES } from '../vocabularies/personNames.js';
import { capitalizeWords, formatName } from './formatName.js';
import { listCjkNameCandidates } from './listCjkNameCandidates.js';
import { listNameSpans } from './listNameSpans.js';
import { createNameTokens } from './nameTokens.js';
import { scoreNameSpan } from './scoreNameSpan.js';

const THRESHOLDS = { minScore: 1.5, confidentScore: 4.5, confidentMargin: 1.5 };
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

/** Returns the best candidate for the card holder's name, or null. */
export function selectName(segments, evidence) {
  const context = {
    ...evidence,
    segmentsByLine: indexByLine(segments),
    roleSegments: segments.filter((segment) => segment.hasRole).slice(0, MAX_ROLE_COUNT),
  };
  const candidates = [
    ...segments.flatMap((segment) =>
      segment.isCjk ? listCjkNameCandidates(segment, context) : [],
    ),
    ...listNameSpans(segments).map((span) => ({
      tokens: [...span.tokens, ...getGenerationSuffix(span)],
      sources: span.sources,
      score: scoreNameSpan(span, context),
    })),
  ];
  const name = selectBestCandidate(candidates, THRESHOLDS);
  if (!name) return inferNameFromEmail(evidence.emails[0]);
  return { ...name, value: name.value ?? formatName(name.tokens, evidence.mailboxes) };
}
