import capitalize from 'lodash/capitalize.js';
import lowerFirst from 'lodash/lowerFirst.js';

import { applyRewrites, createPrefixPattern, joinAlternatives } from '../../patterns.js';
import { getCalendarNames } from '../../wording/getCalendarNames.js';
import { isCommonWord } from './commonWords.js';
import { AUXILIARY, DETERMINER, PREPOSITION, STATE_VERB, VERB, WEEKDAY } from './lexicon.js';

// Up to four letters, unless they end as English words do ("HULL"), or any word with a digit.
const ACRONYM =
  /^(?![A-Z]{1,2}[AEIOU](?:LL|L[KTD]|N[DGK]|CK|S[HS]|MP|R[KN]|[AEIOU][LMPRT]|[^AEIOU\W]E)\b)[A-Z&]{1,4}\W*$|\d/;
const VERB_BEFORE_OBJECT = /^(?!Slack)[A-Z][a-z]+ (?:the|an?|my|our|your?|some)(?: |$)/;
const NAME_PREPOSITION = /^(?:IN|INTO|AT|TO|FROM|WITH)$/;

/** Matches whole tokens only, so that URLs and mail addresses stay unchanged. */
function createTokenPattern(terms, flags = 'gi') {
  return new RegExp(`(?<=^|[ (])${joinAlternatives(terms)}(?=$|[ ,;:?)']|\\.(?: |$))`, flags);
}

function expandCalendarName(abbreviation) {
  const { weekdays, months } = getCalendarNames('en');
  const prefix = capitalize(abbreviation.slice(0, 3));
  return [...weekdays, ...months].find((name) => name.startsWith(prefix));
}

const SHORTHAND_REWRITES = [
  [createTokenPattern('w/o'), 'without'],
  [createTokenPattern('w/c'), 'in the week of'],
  [/(?<=^| )(?:w\/ ?|w )/g, 'with '],
  [createTokenPattern('re:?, abt', 'g'), 'about'],
  [createTokenPattern('f/u, fup, followup'), 'follow up'],
  [createTokenPattern('mtg'), 'meeting'],
  [createTokenPattern('tmrw?, tmw, tomorow'), 'tomorrow'],
  [createTokenPattern('nxt'), 'next'],
  [createTokenPattern('wk'), 'week'],
  [createTokenPattern('wks'), 'weeks'],
  [createTokenPattern('yr'), 'year'],
  [createTokenPattern('mgmt'), 'management'],
  [createTokenPattern('mgr'), 'manager'],
  [createTokenPattern('acct'), 'account'],
  [createTokenPattern('appt'), 'appointment'],
  [createTokenPattern('calc'), 'calculation'],
  [createTokenPattern('dept'), 'department'],
  [createTokenPattern('reqs'), 'requirements'],
  [createTokenPattern('b4'), 'before'],
  [createTokenPattern('b/c'), 'because'],
  [createTokenPattern('@'), 'at'],
  [createTokenPattern('ppl', 'g'), 'people'],
  [createTokenPattern('fwd'), 'forward'],
  [createTokenPattern('thru'), 'through'],
  [createTokenPattern('vs\\.', 'g'), 'vs'],
  [createTokenPattern('asap'), 'as soon as possible'],
  [/ (?:by )?(?:eod|end of day)\b/gi, ' by the end of the day'],
  [/ (?:by )?(?:eow|end of week)\b/gi, ' by the end of the week'],
  [/ (?:by )?(?:eom|end of month)\b/gi, ' by the end of the month'],
  [/lunch (?:&|and) learn(?: session)?/gi, 'lunch-and-learn session'],
  [/ \+ | & (?=[a-z])/g, ' and '],
  [/^setup(?= )/i, 'set up'],
  [
    createTokenPattern(
      `i, ai, ml, api, crm, erp, nda, rfp, rfq, roi, cv, c[etfm]o, vp, hr, b2b, gdpr, esg, eu, uk, pdf,
      sso, q[1-4], poc, moq, sla, qa, jd, kpi, arr, mrr, aws, ev, po, qbr, oem, llm, seo, ux, hvac`,
      'g',
    ),
    (acronym) => acronym.toUpperCase(),
  ],
  [createTokenPattern('linkedin'), 'LinkedIn'],
  [
    createTokenPattern(`${WEEKDAY}, tues?, weds?, thu, thurs?, fri, january, february, april, june,
      july, august, september, october, november, december, feb, sept, oct, nov,
      (?<=(?:in|by|until|early|late|mid|of|next|on|\\d) )(?:mon|jan|mar|march|apr|may|jun|jul|aug|sep|dec)`),
    expandCalendarName,
  ],
];

const FUNCTION_WORD = createPrefixPattern(`${DETERMINER}, ${PREPOSITION}, ${AUXILIARY}, ${VERB},
  ${STATE_VERB}s, \\w+ing, how, why, what, whether, possible, potential, upcoming`);

/** Expands shorthand and restores the case of acronyms, weekdays and months. */
export function expandShorthand(text) {
  const hasOnlyCapitals = !/[a-z]/.test(text);
  const isTitleCase = /^(?:[A-Z]\S* (?:[a-z]{1,4} )*)+[A-Z]\S*$/.test(text);
  const words = text.split(' ');
  const isCommon = (word) => isCommonWord(word.toLowerCase().replace(/\W+$/, ''));
  const restoreCase = (word, index) => {
    if (isCommon(word) && word !== 'IT') return word.toLowerCase();
    if (ACRONYM.test(word)) return word;
    return NAME_PREPOSITION.test(words[index - 1]) ? capitalize(word) : word.toLowerCase();
  };
  const needsCaseRestored = hasOnlyCapitals
    ? words.some(isCommon)
    : isTitleCase && words.every(isCommon);
  const sentenceCaseText = needsCaseRestored ? words.map(restoreCase).join(' ') : text;
  return applyRewrites(sentenceCaseText, SHORTHAND_REWRITES);
}

/** Removes the capital that a phone keyboard adds to the first word, unless it may be a name. */
export function removeInitialCapital(text) {
  const [, firstWord, nextLetter] = text.match(/^([A-Z][a-z]*)(?:$|[-',:;/]| (.[a-z]?))/) ?? [];
  if (VERB_BEFORE_OBJECT.test(text)) return lowerFirst(text);
  if (!firstWord || !isCommonWord(firstWord.toLowerCase()) || /^A[/-]/.test(text)) return text;

  const startsCompoundName = /^[A-Z][a-z]/.test(nextLetter ?? '') && !FUNCTION_WORD.test(text);
  return startsCompoundName ? text : lowerFirst(text);
}
