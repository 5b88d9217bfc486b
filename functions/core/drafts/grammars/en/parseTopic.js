import { applyRewrites, createPrefixPattern, createTermPattern } from '../../patterns.js';
import { addArticles, addObjectArticles } from './addArticles.js';
import { addressRecipient, conjugateForYou } from './addressRecipient.js';
import { AUXILIARY, DETERMINER, STATE_VERB } from './lexicon.js';
import { expandShorthand, removeInitialCapital } from './normalizeSpelling.js';
import { completeTopicFragment, PREDICATE } from './topicFragments.js';

const LATER_VERB_REWRITES = [
  [
    new RegExp(`(,| and| but) (${STATE_VERB}s|is|has|doesn't) `, 'g'),
    (match, conjunction, verb) => `${conjunction.replace(',', ' and')} ${conjugateForYou(verb)} `,
  ],
  [new RegExp(`, (?=${PREDICATE} )`, 'g'), ' and are '],
  [
    /(?<=\b(?:for|need|want) )(?!to ).+/,
    (object) => addArticles(object).replace(/^the new/, 'a new'),
  ],
];

const EMBEDDED_QUESTION = createPrefixPattern('how, why, what, whether, where, when, which, who');
const DIRECT_QUESTION = new RegExp(
  `^(?:(?:how|why|what|where|when|who)(?: much| many)?(?: |(?='s)))?(?:${AUXILIARY}|'s) `,
);
const FINITE_CLAUSE = new RegExp(
  `^(?:I|we|it|there)[ ']| (?:${AUXILIARY}|(?<=s )(?:want|prefer|expect|lack|struggle|need(?! for))|(?:slipped|moved|dropped|rose|switched) (?:to|by|from)|wants|expires|ends|lacks|requires|seems|begins|grew|fell|doubled|(?:starts|opens|closes|launches|renews) (?:in|on|next)|costs(?= too)|takes|went|(?:needs|uses|keeps|runs) (?:an?|the|to|more|out|\\w+ing))(?: |$)`,
);
const SUBORDINATE_CLAUSE = / (?:that|which|who|how|why|what|whether|where|when|if|I|we|you)[ '].*/;
const PAST_ACTION = new RegExp(`^(?:saw|gave|told|said|[a-z]+ed) (?:${DETERMINER}|you|me|at|by) `);
const CIRCUMSTANCE =
  /^(?:we )?(?:met (?:at|in|on|over|through|via|during|while)|sat (?:at|together)) /;
const LEADING_GERUND =
  createPrefixPattern(`scaling, growing, moving, replacing, expanding, automating,
  migrating, reducing, improving, finding, getting, entering, launching, opening, raising, joining,
  starting, running, setting, switching, upgrading, choosing, electrifying, moderni[sz]ing, selling`);
const RECIPIENT_PHRASE =
  /^your (?!.*\b(?:talk|keynote|panel|session|presentation|questions?|our|my)\b)/;
const SENTENCE_SEPARATOR = /(?<=\w{3}|\d)(?<!Prof)[.!?] |; (?=(?:you|we|I)[ '])/;
const CLAUSE_SEPARATOR = new RegExp(
  `${SENTENCE_SEPARATOR.source}|(?:[,;:]| [-–—]) (?=(?:you|we|I)[ ']|(?:${PREDICATE}|wants|needs|uses) )`,
);
const CONCERN = createTermPattern(`problems?, issues?, delays?, outages?, layoffs?, complaints?,
  concerns?, shortages?, failures?, breach, trouble, struggles?, frustrations?, difficult\\w+, cuts,
  pain, downtime, burnout, churn, redundancies, illness, bottlenecks?`);

function joinListItems(text) {
  const items = text.split(/[,;] | \/ /).map(removeInitialCapital);
  const isPlainList =
    items.length > 1 &&
    !/\b(?:and|or|especially|mainly|mostly|including|etc|which|but|not)\b|\(/.test(text) &&
    !/\b(?:in|at|near) [A-Z]\w+, [A-Z]\w+$/.test(text);
  return isPlainList ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : text;
}

function addTopicArticles(phrase) {
  if (EMBEDDED_QUESTION.test(phrase)) return phrase;
  if (LEADING_GERUND.test(phrase)) return addObjectArticles(phrase);
  return addArticles(phrase).replace(
    /^(?=(?:future|state|impact|cost|use|lack|rise) of |need (?:for|to) |(?:best(?! practice)|biggest|latest|upcoming) )/,
    'the ',
  );
}

function createPhrase(text) {
  const neutralForm = RECIPIENT_PHRASE.test(text) ? 'recipientPhrase' : 'phrase';
  return { form: CONCERN.test(text) ? 'concern' : neutralForm, text, headline: text };
}

function parseStatement(text) {
  if (text.startsWith('your ')) return { form: 'recipientStatement', text };
  const verbIndex = text.search(FINITE_CLAUSE);
  const clause = addArticles(text.slice(0, verbIndex)) + text.slice(verbIndex);
  return { ...createPhrase(`how ${clause}`), headline: undefined };
}

function parseClause(text) {
  if (DIRECT_QUESTION.test(text)) return { form: 'question', text };
  if (/^you[ ']/.test(text)) {
    const reportedClause = text.match(/^you (?:said|say|mentioned|told me)(?: that)? (.+)/)?.[1];
    return {
      form: 'recipientStatement',
      text: reportedClause ?? applyRewrites(text, LATER_VERB_REWRITES),
    };
  }
  if (CIRCUMSTANCE.test(text)) return { form: 'circumstance', text: text.replace(/^we /, '') };
  if (EMBEDDED_QUESTION.test(text)) return createPhrase(text);
  if (FINITE_CLAUSE.test(text.replace(SUBORDINATE_CLAUSE, ''))) return parseStatement(text);
  if (PAST_ACTION.test(text)) return { form: 'note', text };
  return createPhrase(addTopicArticles(joinListItems(text)).replace(/ [-–—] ([^()]+)$/, ' ($1)'));
}

/**
 * Parses a typed topic into one `{ form, text, headline? }` per sentence of the mail. `form` is the
 * key of the phrasebook's `topic` sentence. Only a noun phrase has a `headline`, for the subject.
 */
export function parseTopic(typedText, { name }) {
  const text = addressRecipient(expandShorthand(typedText), name);
  return text
    .split(/^you[ ']/.test(text) ? SENTENCE_SEPARATOR : CLAUSE_SEPARATOR)
    .map((clause) => completeTopicFragment(removeInitialCapital(clause.replace(/[ ?]+$/, ''))))
    .filter(Boolean)
    .map((clause) => parseClause(removeInitialCapital(clause)));
}
