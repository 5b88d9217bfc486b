import { applyRewrites, createPrefixPattern } from '../../patterns.js';
import { addArticles, addObjectArticles, isBareSingular, splitPhrases } from './addArticles.js';
import { addressRecipient, conjugateForYou } from './addressRecipient.js';
import { isNounPhrase } from './isNounPhrase.js';
import { AUXILIARY, LEADING_GERUND, STATE_VERB, TOPIC_NOUN } from './lexicon.js';
import { expandShorthand, removeInitialCapital } from './normalizeSpelling.js';
import { completeTopicFragment, PREDICATE } from './topicFragments.js';

const MAX_SENTENCE_COUNT = 2;

const LATER_VERB_REWRITES = [
  [
    new RegExp(`(,| and| but) (${STATE_VERB}s|is|has|doesn't) `, 'g'),
    (match, conjunction, verb) => `${conjunction.replace(',', ' and')} ${conjugateForYou(verb)} `,
  ],
  [new RegExp(`, (?=${PREDICATE} )`, 'g'), ' and are '],
  [new RegExp(`(?<!^you(?:'re| are) .*) (and|but) (?=${PREDICATE} )`, 'g'), ' $1 are '],
  [
    /(?<=\b(?:looking for|need|want) )(?!to |the ).+/,
    (object) => addArticles(object, { isIndefinite: true }),
  ],
];

const EMBEDDED_QUESTION = createPrefixPattern('how, why, what, whether, where, when, which, who');
const DIRECT_QUESTION = new RegExp(
  `^(?:(?:how|why|what|where|when|who)(?: much| many| long)?(?: |(?='s)))?(?:${AUXILIARY}|'s) `,
);
const CIRCUMSTANCE =
  /^(?:we )?(?:met (?:at|in|on|over|through|via|during|while)|sat (?:at|together)) [^,;]+$/;
const UNCERTAIN_CAPITAL = /^[A-Z][a-z-]+(?:$|,? [a-z])/;
const ABSTRACT_NOUN = /(?:[st]ion|ment|age|[ae]nce|ship|ware|th|[^aeo]y)$/;
const COUNT_HEAD = new RegExp(`^(?!\\w+ing \\S+ )(?:.* )?${TOPIC_NOUN}$`);
const RECIPIENT_PHRASE =
  /^your (?!.*\b(?:talk|keynote|panel|session|presentation|questions?|our|my)\b)/;
// An action during the meeting, or a further fragment, cannot follow "you mentioned that".
const UNREPORTABLE_STATEMENT =
  /^you (?:asked|gave|showed|told|spoke|came|stopped|visited|recommended|suggested|\w+ing) |[,;:] (?!.*\b(?:and|but|so|which) )| [-–—] /;
const LABEL_END = new RegExp(`[,;:] | (?:[-–—]|${AUXILIARY}|too|not|due|down|up|keeps?|still) `);
const OBJECT_OF_INTEREST =
  /\b(?:interested in|looking (?:for|at|into)|curious about|working on|considering|evaluating|need|want) (?!to |more |it\b)([^,;]+?)(?= and (?:are|have) |[,;]|$)/;
const SENTENCE_SEPARATOR =
  /(?<=\w{3}|\d)(?<!Prof|approx|incl)[.!] |(?<=\?) |; (?=(?:you|we|I)[ '])/;
const CLAUSE_SEPARATOR = new RegExp(
  `${SENTENCE_SEPARATOR.source}|(?:[,;:]| [-–—]) (?=(?:you|we|I)[ ']|(?:${PREDICATE}|wants|needs|uses) )`,
);

function joinListItems(text) {
  const items = text.split(/[,;] | \/ /).map(removeInitialCapital);
  const isPlainList =
    items.length > 1 &&
    !/\b(?:and|or|especially|esp|mainly|mostly|including|etc|which)\b|\(|, [\d~]/.test(text) &&
    !/\b(?:in|at|near) [A-Z]\w+, [A-Z]\w+$/.test(text);
  return isPlainList ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : text;
}

function addTopicArticles(phrase) {
  if (/ (?:vs|versus) /.test(phrase) || UNCERTAIN_CAPITAL.test(phrase)) return phrase;
  if (new RegExp(`^${LEADING_GERUND} `).test(phrase)) return addObjectArticles(phrase);
  return addArticles(phrase, { shouldSkipPlurals: true }).replace(
    /^(?=(?:future|state|impact|cost|use|lack|rise) of |need (?:for|to) |(?:best(?! practice)|biggest|latest|upcoming) )/,
    'the ',
  );
}

function parseRecipientStatement(clause) {
  const reportedClause = clause.match(/^you (?:said|say|mentioned|told me)(?: that)? (.+)/)?.[1];
  const text = reportedClause ?? applyRewrites(clause, LATER_VERB_REWRITES);
  const object = text.match(OBJECT_OF_INTEREST)?.[1];
  const form = UNREPORTABLE_STATEMENT.test(text) ? 'note' : 'recipientStatement';
  return { form, text, headline: object && isNounPhrase(object) ? object : undefined };
}

const mayLackArticle = (phrase) => isBareSingular(phrase) && !ABSTRACT_NOUN.test(phrase);

/** A `label` follows a colon, where neither a missing article nor a capital is an error. */
function parseNounPhrase(text) {
  const headline = text.replace(/ \(.*?\)/g, '');
  const label = { form: 'label', text, headline };
  const [head, ...modifiers] = splitPhrases(text);
  // One word after a preposition often needs no article: "from academia".
  const hasBareModifier = modifiers.some(
    (phrase) => phrase.includes(' ') && mayLackArticle(phrase),
  );
  if (UNCERTAIN_CAPITAL.test(text) || hasBareModifier) return label;
  if (isBareSingular(head) && COUNT_HEAD.test(head)) {
    return { form: 'phrase', text: `the ${text}`, headline };
  }
  if (mayLackArticle(head)) return label;
  return { form: RECIPIENT_PHRASE.test(text) ? 'recipientPhrase' : 'phrase', text, headline };
}

/** Returns what a note is about, else the note itself if it is a plain fact. */
function findNoteHeadline(text) {
  const [label] = text.split(LABEL_END);
  const isPlainFact = !/\b(?:your?|I|we|me|it|too|not?)\b|[,;]/.test(text);
  if (isNounPhrase(label) && label.includes(' ')) return label;
  return isPlainFact ? text : undefined;
}

function parseClause(clause) {
  const text = clause.replace(/[ ?]+$/, '');
  const isQuestion = clause.endsWith('?') || EMBEDDED_QUESTION.test(text);
  if (isQuestion && DIRECT_QUESTION.test(text)) return { form: 'question', text };
  if (/^you[ ']/.test(text)) return parseRecipientStatement(text);
  if (CIRCUMSTANCE.test(text))
    return { form: 'circumstance', text: addArticles(text.replace(/^we /, '')) };
  if (EMBEDDED_QUESTION.test(text)) return { form: 'phrase', text, headline: text };
  if (!isNounPhrase(text)) return { form: 'note', text, headline: findNoteHeadline(text) };
  return parseNounPhrase(addTopicArticles(joinListItems(text)));
}

/**
 * Parses a typed topic into one `{ form, text, headline? }` per sentence of the mail. `form` is the
 * key of the phrasebook's `topic` sentence, and `headline` is a noun phrase for the subject. Text that
 * does not fit two different frames is quoted whole as one note.
 */
export function parseTopic(typedText, { name }) {
  const text = addressRecipient(expandShorthand(typedText), name);
  const firstCompleted = completeTopicFragment(removeInitialCapital(text));
  const clauses = firstCompleted
    .split(/^you[ ']/.test(firstCompleted) ? SENTENCE_SEPARATOR : CLAUSE_SEPARATOR)
    .map((clause) => removeInitialCapital(completeTopicFragment(removeInitialCapital(clause))))
    .filter((clause) => /[^\s?]/.test(clause));
  const topics = clauses.map(parseClause);
  const quotedCount = topics.filter(({ form }) => ['note', 'question'].includes(form)).length;
  if (topics.length <= MAX_SENTENCE_COUNT && quotedCount <= 1) return topics;
  const headline = topics.find((topic) => topic.headline)?.headline;
  return [{ form: 'note', text: clauses.join('; ').replace(/\?;/g, '?'), headline }];
}
