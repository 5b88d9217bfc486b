import { joinAlternatives } from '../../patterns.js';
import {
  AUXILIARY,
  DETERMINER,
  IRREGULAR_PAST,
  PREPOSITION,
  UNAMBIGUOUS_VERB,
  VERB,
} from './lexicon.js';

const CONNECTIVE = joinAlternatives(`${PREPOSITION}, and, or, like, near, against, among, beyond,
  including, outside, inside, towards?, up, out, off, down, all, both, \\w+ing`);
// Words that end in "s" and commonly modify a noun: "sales team".
const S_MODIFIER =
  joinAlternatives(`\\w+(?:ss|us|is|ics), sales, parts, operations, ops, devops, systems,
  services, payments, materials, goods, sports, news, series, gas, biogas, emissions, claims, customs,
  benefits, skills, careers, accounts, returns, rights, communications, relations, resources, savings,
  solutions, events, arts, kids, saas, its, as, vs, overseas, diabetes, renewables, standards, \\w+'s`);

const SUBORDINATE_CLAUSE =
  / (?:that|which|who|how|why|what|whether|where|when|if|I|we|you)[ '][^,;]*| \([^)]*\)/g;

const CLAUSE_SIGNALS = [
  /^(?:I|we|it|you|s?he|there|this is|everyone|nobody)[ ']/,
  new RegExp(`(?:^| )(?:${AUXILIARY}|${IRREGULAR_PAST}|(?:do|does|is|ca|wo|did)nt)(?= |$|,)`),
  new RegExp(`(?:^|(?<! to) )${UNAMBIGUOUS_VERB}s?(?= |$|,)`),
  / (?:starts|ends|opens|goes|runs|uses|needs(?! (?:for|of|and|in) )|lacks|moves|works|launches|likes|loves|plans(?= to)) /,
  // A participle with its date: "rebrand launching in autumn".
  /\w (?:launching|starting|ending|expiring|closing|coming) (?:in|on|next|this) /,
  // A judgement or a state: "price too high", "line down again".
  /(?:^| )(?:not?|never|too|very|really|still|already|just|only|maybe|also|but|so|because|again|yet|me|him|us|out of (?:control|stock|date|order)|on hold|(?:over|under) budget|behind schedule)(?= |$|,)/,
  / (?:up|down|due|late|ready|broken|slow|high|low|ok|fine|good|great|bad|(?:un)?happy|frozen|done|open|overdue|pending|unclear|expensive|tight|poor|(?:un)?available|possible|keen|free)(?=$|[,;]| (?:\d|[A-Z]|(?:in|on|by|to|for|with|until|next|this|since) ))/,
  // A past tense, as opposed to a participle before its noun ("automated testing").
  new RegExp(
    `(?:^| )[a-z]{2,}[^e\\W]ed(?=$|[,;]| (?:\\d|[A-Z][a-z]|(?:${PREPOSITION}|${DETERMINER}|you|up|out)\\b))`,
  ),
  // A plural subject before its verb, or a verb before its object: "sensors cut leaks".
  new RegExp(
    `(?:^| )(?!${S_MODIFIER} )[a-z]+s (?!(?:${CONNECTIVE}|next|this|last|abroad)\\b)[\\w$€£]`,
  ),
  // A quantifier as the subject: "half go electric".
  new RegExp(`(?:^|, )(?:half|most|many|all|none) ${VERB} `),
  // A measurement without its verb: "lead time 8 weeks".
  new RegExp(
    `(?:^| )(?!(?:${CONNECTIVE}|${DETERMINER}|first) )[a-z]+ \\d+(?:%| (?:day|week|month|year)s)`,
  ),
  // Only a verb takes an object without a preposition: "open a new plant".
  new RegExp(`(?:^| )(?!${CONNECTIVE} )[\\w-]+ (?:an?|the|our|my|your) `),
  // A remark after a comma, as opposed to a list item.
  new RegExp(`^${PREPOSITION} |[,;] (?!.* and )(?:[^,;]* )?(?:${PREPOSITION} |[$€£~]?\\d)`),
  /: |[=?!→]|->| [-–—] | about /,
];

/**
 * Tells whether `text` can follow "our conversation about". Any sign of a clause gives false, because
 * the caller's fallback frame also fits a noun phrase.
 */
export function isNounPhrase(text) {
  const mainClause = text.replace(SUBORDINATE_CLAUSE, '');
  return !CLAUSE_SIGNALS.some((pattern) => pattern.test(mainClause));
}
