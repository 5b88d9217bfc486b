import upperFirst from 'lodash/upperFirst.js';

import { addArticles, addObjectArticles } from './addArticles.js';
import { AUXILIARY, DELIVERY_VERB, MEETING_NOUN, VERB } from './lexicon.js';
import {
  createSentence,
  getMeetingOutcome,
  JOINT_VERB,
  parseBarePhrase,
  parseRecipientAction,
  parseRequest,
  parseVerbPhrase,
} from './stepPhrases.js';

const MEETING_MENTION = new RegExp(`\\b(?:${MEETING_NOUN}|meet|talk|speak|catch up)\\b`);

// Each rule is a pattern and a parser of its captured groups. The first match wins.
const CLAUSE_RULES = [
  [
    /^(?:say )?thanks?(?: you)? for (.+)/,
    (object) => createSentence(`thank you again for ${addArticles(object)}`, 'pending'),
  ],
  [
    new RegExp(`^(we(?:'ll| will)) (${DELIVERY_VERB} .+)`),
    (subject, action) =>
      createSentence(`as promised, ${subject} ${addObjectArticles(action)}`, 'review'),
  ],
  [
    /^(?:you(?:'re| are) )?interested in (.+)/,
    (object) => createSentence(`you mentioned your interest in ${addArticles(object)}`, 'plan'),
  ],
  [
    /^(?:I )?(?:already )?(?:sent|e-?mailed|shared) (?:you )?(.+?)(?: already)?$/,
    (object) => createSentence(`I hope ${addArticles(object, 'my')} reached you`, 'review'),
  ],
  [
    /^(?:keep|stay) in touch(.*)/,
    (rest) => createSentence(`I would be glad to stay in touch${rest}`, 'complete'),
  ],
  [
    /^(?:ask|chase|remind)(?: you)? (?:for|to send(?: me)?) (.+)/,
    (object) =>
      createSentence(
        `I would be grateful for ${addArticles(object, 'your')} when you have a moment`,
        'complete',
      ),
  ],
  [
    /^(?:ask|chase|remind)(?: you)? ((?:about|if|whether|when|how|what|who|which) .+)/,
    (rest) =>
      createSentence(
        `I also wanted to ask ${addArticles(rest)}. Any update would be welcome`,
        'complete',
      ),
  ],
  [
    /^(?:ask|remind|get) you to (.+)/,
    (action) => ({
      form: 'question',
      text: `Would you be able to ${addObjectArticles(action, 'your')}`,
      outcome: 'complete',
    }),
  ],
  [
    /^(?:wait(?:ing)? (?:for|on)|await(?:ing)?) (?!you to )(.+)/,
    (object) => createSentence(`I look forward to ${addArticles(object, 'your')}`, 'awaitReply'),
  ],
  [
    /^(?:wait(?:ing)? for you to|you(?:'ll| will| to|(?:'re| are) going to| (?:promised|offered|agreed) to| said you(?:'d|'ll| would| will))) (?!be )(.+)/,
    parseRecipientAction,
  ],
  [/^(?:you )?(?:wants?|asked|needs?) (?:me|us) to (.+)/, parseVerbPhrase],
  [
    new RegExp(`^(?:you want|wants|you would like|you'd like) to (${JOINT_VERB}(?: .*|$))`),
    parseVerbPhrase,
  ],
  [
    /^(?:you (?:want|need(?! to)|would like)|you'd like|wants|needs(?! to)|(?:you )?(?:asked for|requested)) (.+)/,
    parseRequest,
  ],
  [new RegExp(`^you ((?!have|do|work)${VERB}(?: .*|$))`), parseRecipientAction],
  [
    new RegExp(`^(your .+?) to (${VERB}(?: .*|$))`),
    (subject, action) =>
      createSentence(
        `you mentioned that ${subject} will ${addObjectArticles(action)}`,
        'awaitReply',
      ),
  ],
  [
    new RegExp(`^(you[ '].+|your .+ ${AUXILIARY} .+)`),
    (clause) => createSentence(`you mentioned that ${clause}`, 'awaitReply'),
  ],
  [
    /^((?:let's|we|I)[ '].+)/,
    (clause) =>
      createSentence(
        clause,
        MEETING_MENTION.test(clause) ? getMeetingOutcome(clause) : 'awaitReply',
      ),
  ],
  [
    new RegExp(`^((?:[A-Z]\\w+ ?){1,2}|(?:my|our) [\\w ]+?) (?:will|to) (${VERB}(?: .*|$))`),
    (subject, action) =>
      createSentence(`as discussed, ${subject} will ${addObjectArticles(action)}`, 'awaitReply'),
  ],
];

/**
 * Parses one clause of a next step into `{ form, text, outcome, deliverable? }`. `form` is the key
 * of the phrasebook's `step` sentence, and `outcome` tells `chooseAsk` what should follow it.
 */
export function parseStepClause(clause) {
  const text = clause.replace(/[ ?]+$/, '');
  if (
    clause.endsWith('?') &&
    new RegExp(`^(?:${AUXILIARY}|how|what|when|where|who|which) `).test(text)
  ) {
    return { form: 'question', text: upperFirst(text), outcome: 'complete' };
  }
  for (const [pattern, parseGroups] of CLAUSE_RULES) {
    const match = text.match(pattern);
    if (match) return parseGroups(...match.slice(1));
  }
  return parseBarePhrase(text);
}
