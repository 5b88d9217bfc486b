import upperFirst from 'lodash/upperFirst.js';

import { addArticles, addObjectArticles } from './addArticles.js';
import { AUXILIARY, DELIVERY_VERB, MEETING_NOUN, STATE_VERB, VERB } from './lexicon.js';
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
    /^congratulate you(.*)/,
    (rest) => createSentence(`congratulations again${addArticles(rest)}`, 'pending'),
  ],
  [
    /^(?:say )?thanks?(?: you)? for (.+)/,
    (object) => createSentence(`thank you again for ${addArticles(object)}`, 'pending'),
  ],
  [
    new RegExp(`^(we(?:'ll| will)) (${DELIVERY_VERB} .+)`),
    (subject, action) =>
      createSentence(`as discussed, ${subject} ${addObjectArticles(action)}`, 'review'),
  ],
  [
    /^(?:you(?:'re| are) )?interested in (.+)/,
    (object) => createSentence(`you mentioned your interest in ${addArticles(object)}`, 'plan'),
  ],
  [
    /^(?:I )?(?:already )?(?:sent|e-?mailed|shared) (?:you )?(.+?)(?: already)?$/,
    (object) =>
      createSentence(`I hope ${addArticles(object, { possessive: 'my' })} reached you`, 'review'),
  ],
  [
    /^(?:I )?(?:already )?applied(.*?)(?: already)?$/,
    (rest) => createSentence(`I have already applied${addArticles(rest)}`, 'jobSearch'),
  ],
  [
    /^you (?:want|would like) to (see .+)/,
    (action) =>
      createSentence(
        `I understand that you would like to ${addObjectArticles(action)}, and I am happy to discuss how best to arrange that`,
        'complete',
      ),
  ],
  [
    /^(?:keep|stay) in touch([^,]*)$/,
    (rest) => createSentence(`I would be glad to stay in touch${rest}`, 'complete'),
  ],
  [
    /^(?:ask|chase|remind)(?: you)? (?:for|to send(?: me)?) (.+)/,
    (object) =>
      createSentence(
        `I would be grateful for ${addArticles(object, { possessive: 'your' })} when you have a moment`,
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
    /^(?:check|find out|see|confirm) ((?:if|whether|when|how|what|who|which) (?:\w+ )?your? .+)/,
    (question) => ({
      form: 'question',
      text: `Could you let me know ${question}`,
      outcome: 'complete',
    }),
  ],
  [
    /^(?:don't|dont|do not) ((?:call|contact|e-?mail|follow up|chase|reach out)\b.*)/,
    (action) => createSentence(`as discussed, I won't ${action}`, 'awaitReply'),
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
    /^(?:wait(?:ing)? (?:for|on)|await(?:ing)?|you owe (?:me|us)) (?!.* to )(.+)/,
    (object) =>
      createSentence(
        `I look forward to ${addArticles(object, { possessive: 'your' })}`,
        'awaitReply',
      ),
  ],
  [
    /^(?:wait(?:ing)? for you to|you(?:'ll| will| to|(?:'re| are) going to| (?:promised|offered|agreed) to| said you(?:'d|'ll| would| will))) (?!be )(.+)/,
    parseRecipientAction,
  ],
  [/^(?:you )?(?:(?:wants?|asked|needs?|told) (?:me|us)|said) to (.+)/, parseVerbPhrase],
  [
    new RegExp(`^(?:you want|wants|you would like|you'd like) to (${JOINT_VERB}(?: .*|$))`),
    (action) =>
      createSentence(
        `I understand that you would like to ${addObjectArticles(action)}`,
        getMeetingOutcome(action),
      ),
  ],
  [/^(?:you ?)?(wants?|needs?|would like|'d like|asked for|requested) (?!to )(.+)/, parseRequest],
  [
    new RegExp(
      `^you ((?!have|do|work|want|prefer|expect|think|know|believe|feel)${VERB}(?: .*|$))`,
    ),
    parseRecipientAction,
  ],
  [
    new RegExp(`^(your .+?) to (${VERB}(?: .*|$))`),
    (subject, action) =>
      createSentence(
        `you mentioned that ${subject} will ${addObjectArticles(action)}`,
        'awaitReply',
      ),
  ],
  [
    new RegExp(`^(you(?:'| (?:${AUXILIARY}|${STATE_VERB}) ).+|your .+ ${AUXILIARY} .+)`),
    (clause) => createSentence(`as I understand it, ${clause}`, 'awaitReply'),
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
 * Parses one clause of a next step into `{ form, text, outcome, headline? }`. `form` is the key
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
  const step = parseBarePhrase(text);
  // A question mark makes the step tentative, so it is neither a promise nor an agreement.
  return clause.endsWith('?') ? { form: 'idea', text: step.text, outcome: 'opinion' } : step;
}
