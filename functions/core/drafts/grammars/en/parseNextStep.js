import capitalize from 'lodash/capitalize.js';

import { applyRewrites, createPrefixPattern } from '../../patterns.js';
import { addressRecipient } from './addressRecipient.js';
import { AUXILIARY, MEETING_NOUN, MONTH, STATE_VERB, VERB, WEEKDAY } from './lexicon.js';
import { expandShorthand, removeInitialCapital } from './normalizeSpelling.js';
import { parseStepClause } from './parseStepClause.js';
import { updateRelativeTimes } from './updateRelativeTimes.js';

const QUOTED_FORMS = ['note', 'status'];
const MIN_DAYS_FOR_STALE_DURATION = 7;
const DURATION =
  /\b(?:in|within) (?:\S+ ){1,3}(?:day|week|month)s?\b|\b(?:next|this) (?:month|quarter)\b/;
const BASE_VERB = new RegExp(`^${VERB}$`);
const CLAUSE_START = `(?:(?!(?:quote|offer|estimate|update|plan|draft|test|pitch|demo|contact)(?! (?:the|an?|you|her|him|them|next|on)\\b))${VERB} (?!and )|(?:I|we|s?he|they|you)[ '])`;
const CLAUSE_SEPARATOR = new RegExp(
  `(?:; |(?<=\\w{3}|\\d)(?<!Prof)[.!] |(?<=\\?) | ?(?:->|→) ?|,? (?:and )?then )(?:then )?|(?:,? and|,| [-–—]) (?=${CLAUSE_START})`,
);
// In "she will review it and get back to me", both verbs share the subject.
const SHARED_SUBJECT = new RegExp(
  `^(?:you|we|let's)\\b(?!.*(?:[;.] |\\b(?:I|we|then)\\b|, ${VERB} (?!.* and )))`,
  'i',
);
const SHARED_OBJECT = new RegExp(`^${VERB} and `, 'i');

// "Will send the deck" is the sender's promise, also when the contact is called Will.
const LEADING_WILL = new RegExp(`^Will (?=${VERB} )`);
const TENTATIVE_CLAUSE = /^(?:maybe|perhaps|possibly) (.+?)\??$/i;
const FIRST_PERSON_LEAD_IN = createPrefixPattern(`next(?: steps?)?:, to.?do:?, action:, me:,
  (?:I )?(?:said|told you|promised(?: you)?)(?: that)? I(?:'d| would|'ll| will), (?:I )?(?:promised|agreed|offered) to, I(?:'ll| will|'d| would)(?! like| love),
  (?:I(?:'d be| would be|'m| am) )?(?:happy|glad) to,
  ill, (?:I'm |I am )?going to, (?:I )?(?:need|have|want|plan) to, (?:I )?(?:should|must),
  remember to, don't forget to, me to, will,
  (?:I(?! (?:have|think|know|believe|feel|do|expect|prefer|understand)\\b)|to)(?= ${VERB}\\b), please, pls, also,
  (?:I )?(?:promised|owe)(?: you)?`);

// The mail itself is this step.
const SELF_REFERENCE =
  /^(?:follow.up|reach out|get in touch|write|e-?mail|say (?:hi|hello|thanks)|thank|(?:send |write )?(?:you )?(?:an? )?(?:thank.you|thanks|follow.up|e-?mail)(?: (?:note|e-?mail|message))?)(?: (?:with |to )?you)?(?: (?:by|via) e-?mail)?(?: today| soon)?$/;

// The sender's own bookkeeping, which is not for the recipient to read.
const INTERNAL_TASK =
  createPrefixPattern(`(?:add|log|put|enter|update)(?: you)?(?: to| in| into)?(?: the| our)?
  (?:CRM|Salesforce|HubSpot|pipeline|\\w* ?sequence), qualify, nurture, upsell, research your?,
  (?:pass|hand)(?: you| lead)?(?: on| over| off)? to sales, look you up, keep (?:you )?warm, mark as, flag as, ignore$, tb[acd]$, no rush$, not urgent$, urgent$`);

// A condition without its verb: "once PO approved".
const VERBLESS_CONDITION = new RegExp(
  `\\b((?:if|whether|once|when)(?: (?!(?:${AUXILIARY}|I|we|you|not|still|gets?|looks?|\\w+ly) )[\\w-]+){1,3}) (?=(?:possible|feasible|available|ready|approved|signed|confirmed|in stock)$)`,
);

function toBaseVerb(gerund) {
  const stem = gerund.replace(/ing$/, '');
  return [stem, `${stem}e`, stem.slice(0, -1)].find((verb) => BASE_VERB.test(verb));
}

const IDIOM_REWRITES = [
  [
    /^(?:I'm |I am |be )?(?!meeting|testing|planning|booking link)([a-z]+ing)(?= )/,
    (match, gerund) => toBaseVerb(gerund) ?? match,
  ],
  [
    /^you(?:'re| are|'ll be| will be)? (?!going|looking|planning|thinking|working|having)([a-z]+ing)\b/,
    (match, gerund) => (toBaseVerb(gerund) ? `you will ${toBaseVerb(gerund)}` : match),
  ],
  [
    VERBLESS_CONDITION,
    (match, subject) => `${subject} ${/(?:[^s]s|they)$/.test(subject) ? 'are' : 'is'} `,
  ],
  [/^lets /, "let's "],
  [/^(?:needs|has) to /, 'you need to '],
  [/^(?:I |we )?need (?=your )(.+?)(?: first)?$/, 'ask for $1'],
  [/^wants to /, 'you want to '],
  [/^(send|share|e-?mail):/, '$1'],
  [/^(?:ping|nudge)(?: you)?(?= (?:in|after|next|on|about|again) )/, 'check in with you'],
  [/^give you a (?:call|ring)/, 'call you'],
  [new RegExp(`^(?:have|get) ([A-Z]\\w+) (?:to )?(?=${VERB} )`), 'ask $1 to '],
  [
    new RegExp(`^(?:have|get) (?!an? |you )((?:\\w+ ){1,3}?)(?:to )?(?=${VERB} you\\b)`),
    'ask $1to ',
  ],
  [
    /^(zoom|teams)\b( call| meeting| demo)?/i,
    (match, product, noun) => `${capitalize(product)}${noun ?? ' call'}`,
  ],
  [new RegExp(`^we(?:'d (?!like|love)| (?!${STATE_VERB} |have |do )(?=${VERB}(?: |$)))`), "we'll "],
  [/^call (?=with (?:an? )?(?:price|pricing|quote|answer|update)s?\b)/, 'call you '],
  // Only the contact can "call me" or "get back to me".
  [new RegExp(`^(?=${VERB}(?: back to)? me\\b)`), 'you will '],
  [
    /(?<=^|(?:'ll|will|to) )(review|send|share|forward|discuss)(?=$| (?:with|to|at|by) | internally| and get)/,
    '$1 it',
  ],
  [new RegExp(`(?<=${MEETING_NOUN}) (?=\\d+/\\d|${MONTH} \\d|\\d+ ${MONTH})`), ' on '],
  [/(?<= \w+day| tomorrow) (?=\d[\d:]* ?[ap]m|\d+:\d\d)/, ' at '],
  [
    new RegExp(`follow up(?= ${MEETING_NOUN}\\b)|(?<=(?:schedule|book|an?) )follow up`),
    'follow-up',
  ],
  [new RegExp(`^follow-up(?= (?:with|on|in|about|after|next|by) )`), 'follow up'],
  [/^(?:get )?(?:an )?intro(?:duction)? (?=to your )/, 'ask for an introduction '],
  [/^(?:an )?intro(?:duction|duce)? (?:to|with) (?=our |my )|^introduce to /, 'introduce you to '],
  [/^intro(?:duce)? (?=[A-Z]\w+(?: [A-Z]\w+)?$)/, 'introduce you to '],
  [/^(?:an )?intro (?=to |with )/, 'an introduction '],
  [/\bintro (?=you|me|us)/, 'introduce '],
  [/(?<=^you(?:'ll| will| to) )intro(?:duce)? to /, 'introduce me to '],
  [
    /^(?:(?:connect|add)(?: with)?(?: you)? on )?LinkedIn(?: connect| request| invite)?$/,
    'connect with you on LinkedIn',
  ],
  [/^(invite|add|refer|connect|put)(?= to | in touch)/, '$1 you'],
  [/^connect (?=with (?:our|my) )/, 'connect you '],
  [/^(get back|reach out)(?! to | in touch)/, '$1 to you'],
  [/^(call|ring|let|keep)(?= (?:back|know|posted|updated)\b)/, '$1 you'],
  [
    new RegExp(
      `(?<!\\b(?:on|by|next|this|for|before|after|until|or|and|to|from|of|would|does|is|about|at|in|the|our|your|every)) (?=${WEEKDAY}(?!'))`,
    ),
    ' on ',
  ],
];

function normalizeClause(clause, recency) {
  const text = removeInitialCapital(clause.replace(TENTATIVE_CLAUSE, '$1?'));
  const action = removeInitialCapital(text.replace(FIRST_PERSON_LEAD_IN, ''));
  const isQuestion = /^(?:should|will) (?:I|we|you) /.test(text);
  return updateRelativeTimes(applyRewrites(isQuestion ? text : action, IDIOM_REWRITES), recency);
}

function canMergeSteps(previous, step) {
  if (previous.form === 'proposal' && step.form === 'action') return true;
  const forms = [previous, step].map(({ form }) => (form === 'action' ? 'promise' : form));
  return forms[0] === forms[1] && !['sentence', 'question'].includes(forms[0]);
}

/** Joins consecutive steps of one form, so that two promises make one sentence. */
function mergeSteps(steps) {
  return steps.reduce((mergedSteps, step) => {
    const previous = mergedSteps.at(-1);
    if (!previous || !canMergeSteps(previous, step)) {
      return [...mergedSteps, step];
    }
    const listConjunction = / and /.test(previous.text) ? ', and' : ' and';
    const conjunction = QUOTED_FORMS.includes(step.form) ? ';' : listConjunction;
    return [
      ...mergedSteps.slice(0, -1),
      {
        ...previous,
        text: `${previous.text}${conjunction} ${step.text}`,
        outcome: previous.outcome === 'pending' ? step.outcome : previous.outcome,
      },
    ];
  }, []);
}

function splitClauses(text) {
  const isOneClause = SHARED_SUBJECT.test(text) || SHARED_OBJECT.test(text);
  return isOneClause ? [text] : text.split(CLAUSE_SEPARATOR);
}

function isForRecipient(clause) {
  return /[^\s?]/.test(clause) && !SELF_REFERENCE.test(clause) && !INTERNAL_TASK.test(clause);
}

/**
 * Parses a typed next step into one step per sentence of the mail; see `parseStepClause`. If any
 * clause has no known form, the whole text is quoted.
 */
export function parseNextStep(typedText, { name, recency }) {
  const text = addressRecipient(expandShorthand(typedText).replace(LEADING_WILL, ''), name);
  const clauses = splitClauses(text).map((clause) => normalizeClause(clause.trim(), recency));
  const steps = clauses.filter(isForRecipient).map(parseStepClause);
  if (steps.length < clauses.length) return mergeSteps(steps);

  const wholeText = removeInitialCapital(text);
  if (recency.elapsedDays >= MIN_DAYS_FOR_STALE_DURATION && DURATION.test(text)) {
    return [{ form: 'datedNote', text: wholeText, outcome: 'pending' }];
  }
  const quotedStep = steps.find(({ form }) => QUOTED_FORMS.includes(form));
  if (!quotedStep || (steps.length === 1 && quotedStep.form === 'note')) return mergeSteps(steps);
  const isCurrent = updateRelativeTimes(wholeText, recency) === wholeText;
  return [
    isCurrent
      ? { ...quotedStep, text: wholeText }
      : { form: 'datedNote', text: wholeText, outcome: 'pending' },
  ];
}
