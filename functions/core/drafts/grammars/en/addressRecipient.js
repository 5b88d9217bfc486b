import escapeRegExp from 'lodash/escapeRegExp.js';

import { applyRewrites, joinAlternatives } from '../../patterns.js';
import { DELIVERY_VERB, DETERMINER, PREPOSITION, TIME_WORD, VERB } from './lexicon.js';

const IRREGULAR_VERBS = {
  is: 'are',
  "isn't": "aren't",
  was: 'were',
  "wasn't": "weren't",
  has: 'have',
  "hasn't": "haven't",
  does: 'do',
  "doesn't": "don't",
  goes: 'go',
};

const ADVERB = joinAlternatives('also, still, just, already, never, always, now, often, \\w+ly');
const OBJECT_FOLLOWER = joinAlternatives(`${DETERMINER}, ${PREPOSITION}, ${TIME_WORD}, and, or, if,
  know, back, up, out, posted, updated, informed, how, what, whether, where, there, access, \\d\\d?\\d?`);

const EARLIER_CLAUSES = new RegExp(`.*(?:[.;]|(?<!s) and ${VERB}) `);
// A pronoun after one of these refers to somebody else ("ask Tom for his slides"), unless it is the
// object of that person's action ("ask Tom to call her").
const THIRD_PERSON =
  /\b(?:ask|tell|get|remind|with|to|call|ping) (?:[A-Z][a-z]+|(?:my|our) \w+)\b(?!.* to (?:call|ring|e-?mail|contact|visit|meet|help) $)/;
// "heat pumps and their maintenance", "how banks manage their risk".
const THIRD_PARTY_PLURAL =
  /[a-z][^s\W]s,? (?:and|(?:and|in|on) (?:how|why|what)) $|\b(?:how|why|what|whether|help|helping|get|getting) (?:\w+ )?(?:\w+[^s\W]s|people) /;

/** Converts a third-person singular verb to the form that follows "you". */
export function conjugateForYou(verb) {
  if (Object.keys(IRREGULAR_VERBS).includes(verb)) return IRREGULAR_VERBS[verb];
  if (/..ies$/.test(verb)) return verb.replace(/ies$/, 'y');
  return verb.replace(/(?<=ss|sh|ch|x|focus)es$|(?<![su])s$/, '');
}

function replaceName(text, { fullName, givenName, familyName }) {
  if (!givenName) return text;
  const [full, given, family] = [fullName, givenName, familyName].map(escapeRegExp);
  // Where the order of a name is uncertain, `givenName` holds all of its words.
  const name = `(?:(?:Dr|Prof|Mr|Mrs|Ms)\\.? ${family}|${full}|${given.replace(/ /g, '|')})`;
  // The lookarounds exclude a month ("in May") and another person with the same given name.
  const mention = `(?<=^| )(?<!\\b(?:in|by|until|early|late|mid|of|colleague) )${name}`;
  return applyRewrites(text, [
    [new RegExp(`${mention}'s(?= )`, 'g'), 'your'],
    [
      new RegExp(
        `(?<=^|[.;] |\\b(?:then|how|why|what|whether|if|once|when) )${name}(?= [a-z]|'ll)`,
        'g',
      ),
      'she',
    ],
    [new RegExp(`${mention}(?=$|[,;.?]| (?![A-Z][a-z]))`, 'g'), 'you'],
  ]);
}

const SINGULAR_REWRITES = [
  [/\bs?he's(?= (?:been|got|had|done|seen|built|worked)\b)/gi, () => "you've"],
  [/\bs?he's\b/gi, () => "you're"],
  [/\b(is|was|has|does) s?he\b/gi, (verb) => `${conjugateForYou(verb.toLowerCase())} you`],
  [
    new RegExp(`\\bs?he ((?:${ADVERB} )?)([a-z']+)`, 'gi'),
    (adverb, verb) => `you ${adverb}${conjugateForYou(verb)}`,
  ],
  [/\b(?:s?he|him)\b/gi, () => 'you'],
  [
    new RegExp(
      `(?<=\\b(?:${DELIVERY_VERB}|give|show|owe) )(?<!(?:forward|share|on) )her\\b(?!.* to )`,
      'gi',
    ),
    () => 'you',
  ],
  [
    new RegExp(
      `\\bher(?=$|[,;.?]| ${OBJECT_FOLLOWER}(?![\\w-]))(?! (?:next|last) (?!week|month|year|time|\\w+day))`,
      'gi',
    ),
    () => 'you',
  ],
  [new RegExp(`(?<=\\b(?:let|help|have|make) )her(?= (?:${VERB}|use)\\b)`, 'gi'), () => 'you'],
  [/\b(?:[Hh]is|[Hh]er)\b/g, () => 'your'],
];

const PLURAL_REWRITES = [
  // In "send the samples once they arrive", the pronoun refers to things.
  [
    /\bthey\b(?!(?:'re| are) (?:ready|in\b(?! \w)|out|back in stock|final|done|published|approved|signed)| (?:arrive|close|ship|land|come (?:in|out|back))(?:$|[,;.]))/gi,
    () => 'you',
  ],
  [/(?<!s and \w+ )\bthem\b/gi, () => 'you'],
  [/\btheir(s?)\b/gi, (suffix) => `your${suffix}`],
];

function replacePronouns(text, rewrites, antecedentPattern) {
  const guardedRewrites = rewrites.map(([pattern, getReplacement]) => [
    pattern,
    (match, ...rest) => {
      const [offset, source] = rest.slice(-2);
      return antecedentPattern.test(source.slice(0, offset).replace(EARLIER_CLAUSES, ''))
        ? match
        : getReplacement(...rest);
    },
  ]);
  return applyRewrites(text, guardedRewrites);
}

/** Rewrites a note about the contact into the second person: "send her the deck" to "send you…". */
export function addressRecipient(text, name) {
  const singularText = replacePronouns(replaceName(text, name), SINGULAR_REWRITES, THIRD_PERSON);
  return replacePronouns(singularText, PLURAL_REWRITES, THIRD_PARTY_PLURAL);
}
