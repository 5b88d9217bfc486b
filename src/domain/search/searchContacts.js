import { findApproximateTokens, findExactTokens } from './findMatchingTokens.js';
import { joinDigitGroups, splitQuery } from './searchTokens.js';
import { findTokenIds } from './vocabulary.js';

const MAX_QUERY_LENGTH = 200;
// A pasted link carries these, and the stored value may not.
const URI_PREFIX = /\b(?:(?:tel|sms|mailto):|https?:\/\/|www\.)(?=.)/gi;
const MATCH_QUALITY = { wholeWord: 3, prefix: 2, approximate: 1 };

/** Raises each contact's entry in `scores` to its best match among `tokenIds`. */
function scoreTokens(searchIndex, scores, tokenIds, quality) {
  for (const tokenId of tokenIds) {
    const postings = searchIndex.postingLists[tokenId];
    for (let index = 0; index < postings.length; index += 2) {
      const score = postings[index + 1] * quality;
      if (score > scores[postings[index]]) scores[postings[index]] = score;
    }
  }
  return scores;
}

function scoreTerm(searchIndex, term) {
  const scores = new Uint8Array(searchIndex.contacts.length);
  const tokenIds = findExactTokens(searchIndex.vocabulary, term);
  scoreTokens(searchIndex, scores, tokenIds, MATCH_QUALITY.prefix);
  return scoreTokens(
    searchIndex,
    scores,
    findTokenIds(searchIndex.vocabulary, ` ${term} `),
    MATCH_QUALITY.wholeWord,
  );
}

/** Returns the ids that score on every term. Scores are small integers, hence a bucket sort. */
function rankContacts({ contacts }, scoresByTerm) {
  const idsByScore = [];
  for (let contactIndex = 0; contactIndex < contacts.length; contactIndex += 1) {
    let totalScore = 0;
    let termIndex = 0;
    while (termIndex < scoresByTerm.length && scoresByTerm[termIndex][contactIndex] > 0) {
      totalScore += scoresByTerm[termIndex][contactIndex];
      termIndex += 1;
    }
    if (termIndex === scoresByTerm.length && contacts[contactIndex])
      (idsByScore[totalScore] ??= []).push(contacts[contactIndex].id);
  }
  return idsByScore.reduceRight((ids, bucket) => ids.concat(bucket), []);
}

/**
 * Returns the ids of the contacts that match every term of `query`, best first; ties keep the
 * order of the index. Typos and matches inside a word count only when nothing else matches.
 */
export function searchContacts(searchIndex, query) {
  const boundedQuery = (query ?? '').trim().slice(0, MAX_QUERY_LENGTH).replace(URI_PREFIX, '');
  const terms = splitQuery(joinDigitGroups(boundedQuery));
  if (terms.length === 0) return boundedQuery ? [] : [...searchIndex.contactIndexesById.keys()];

  const scoresByTerm = terms.map((term) => scoreTerm(searchIndex, term));
  const exactIds = rankContacts(searchIndex, scoresByTerm);
  if (exactIds.length > 0) return exactIds;

  // Adjacent numbers need not be a phone number, as in "hall 4 2026".
  const separateTerms = splitQuery(boundedQuery);
  if (separateTerms.length > terms.length) {
    const separateScores = separateTerms.map((term) => scoreTerm(searchIndex, term));
    const separateIds = rankContacts(searchIndex, separateScores);
    if (separateIds.length > 0) return separateIds;
  }

  const approximateScores = terms.map((term, index) => {
    const tokenIds = findApproximateTokens(searchIndex.vocabulary, term);
    return scoreTokens(searchIndex, scoresByTerm[index], tokenIds, MATCH_QUALITY.approximate);
  });
  return rankContacts(searchIndex, approximateScores);
}
