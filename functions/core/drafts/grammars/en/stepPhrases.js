import upperFirst from 'lodash/upperFirst.js';

import { joinAlternatives } from '../../patterns.js';
import { addArticles, addObjectArticles, getLeadingPhrase } from './addArticles.js';
import {
  AUXILIARY,
  DELIVERY_VERB,
  DETERMINER,
  DOCUMENT_NOUN,
  MEETING_NOUN,
  MONTH,
  PREPOSITION,
  TIME_WORD,
  VERB,
  WEEKDAY,
} from './lexicon.js';

export const JOINT_VERB =
  joinAlternatives(`meet, catch up, discuss(?!.* (?:with (?!you)|internally)), visit,
  (?:talk|speak|chat|sync)(?! (?:to|with) (?!you)), continue, explore, grab, walk you, show you,
  demo, find (?:a )?(?:time|date|slot), (?:go|run) (?:over|through).* together`);
const ARRANGING_VERB =
  joinAlternatives(`schedule, book, set up, arrange, organi[sz]e, plan, have, do,
  get, give, run, host, line up, (?:hop|jump|get) on, go for, propose, offer`);

const FIXED_TIME = new RegExp(
  `(?<!by |before )(?:${WEEKDAY}|today|tonight|tomorrow)|\\d ?[ap]m\\b|\\d:\\d\\d|\\d(?:st|nd|rd|th)\\b(?! round)|${MONTH} \\d\\d?\\b|\\d ${MONTH}`,
);
const OCCASION = / (?:next time|when|once|if) | at (?:the next |[A-Z]\w+(?: \d+)?$)/;
const JOINT_ACTION = new RegExp(
  `^${JOINT_VERB}(?: |$)|^${ARRANGING_VERB} (?:\\S+ ){0,4}?(?:${MEETING_NOUN}|follow-up|time)(?:$|,| (?:${PREPOSITION}|${TIME_WORD})\\b)`,
);
const DELIVERY = new RegExp(`^${DELIVERY_VERB} (?:you )?(?:over )?`);
const JOB_APPLICATION =
  /^apply\b(?!.*(?:grant|accelerator|funding|speak))|\bmy (?:\w+ )?(?:CV|r[eé]sum[eé]|application)/;
const LATER_CONTACT =
  /^(?:follow up|get back|check (?:in|back)|circle|reach out|reconnect|revisit|touch|(?:call|ring|phone|ping|let|keep) you)/;
const UNREADABLE_OBJECT =
  /(?:invite|invitation|code|key|reminder|dates|times|slots|availability|number)$/;
const DOCUMENT_HEAD = new RegExp(`(?:^| )${DOCUMENT_NOUN}$`, 'i');
const MEETING_HEAD = new RegExp(`(?:^| )${MEETING_NOUN}$`, 'i');
// "quote for 500 units" and "demo next week" start with a noun that is also a verb.
const LEADING_NOUN = new RegExp(
  `^(?:(?:call|demo|chat|visit|sync|quote|estimate|offer|update|draft|outline)(?:$| (?:${PREPOSITION}|${TIME_WORD}|and)\\b)|(?:intro|demo|phone|review|kick off|catch up) ${MEETING_NOUN}|pitch deck|book recommendation|test results|demo (?:link|video|account))`,
);
const LEADING_VERB = new RegExp(
  `^(?:${VERB}(?: |$)|(?!(?:${PREPOSITION}|${AUXILIARY}|${DETERMINER}|${MEETING_NOUN}|if|not|\\w+(?:ed|ing|[^s]s)|sent|gave|told|met|saw|took|got|left) )[a-z-]+ (?:the|an?|my|our|your?|some) )`,
);

export function getMeetingOutcome(text) {
  if (FIXED_TIME.test(text)) return 'confirm';
  return OCCASION.test(text) ? 'anticipate' : 'schedule';
}

export function createSentence(text, outcome) {
  return { form: 'sentence', text: upperFirst(text), outcome };
}

function parsePromise(text) {
  const object = DELIVERY.test(text) ? getLeadingPhrase(text.replace(DELIVERY, '')) : '';
  const isForRecipient =
    object &&
    !/^your?\b/.test(object) &&
    !/(?<!link|access|invite) (?:to|with) (?:the|my|our|[A-Z])/.test(text);
  if (JOB_APPLICATION.test(text)) return { form: 'promise', text, outcome: 'jobSearch' };
  if (LATER_CONTACT.test(text)) return { form: 'promise', text, outcome: 'awaitReply' };
  if (!isForRecipient || UNREADABLE_OBJECT.test(object))
    return { form: 'promise', text, outcome: 'pending' };

  const isNamedDocument =
    DOCUMENT_HEAD.test(object) &&
    /^(?:the|an?) (?!few|couple|info\b|copy|link|note|e-?mail|message)/.test(object);
  const deliverable = isNamedDocument ? object.replace(/^\S+ /, '') : '';
  return { form: 'promise', text, outcome: 'review', deliverable };
}

export function parseVerbPhrase(verbPhrase) {
  const text = addObjectArticles(verbPhrase, 'my');
  return JOINT_ACTION.test(text)
    ? { form: 'proposal', text, outcome: getMeetingOutcome(text) }
    : parsePromise(text);
}

function parseNounPhrase(text) {
  const head = getLeadingPhrase(text);
  if (MEETING_HEAD.test(head)) {
    return { form: 'appointment', text: addArticles(text), outcome: getMeetingOutcome(text) };
  }
  if (/(?:^| )(?:pilot|trial|POC)$/i.test(head)) {
    const phrase = addArticles(text.replace(/^(?=(?:\S+-(?:week|month|day) )?pilot)/, 'a '));
    return { form: 'appointment', text: phrase, outcome: 'plan' };
  }
  if (DOCUMENT_HEAD.test(head) && !/^your |\bfrom you/.test(text)) {
    return parsePromise(`send you ${addArticles(text, 'my')}`);
  }
  return null;
}

/** Only an action that benefits the sender gets thanks. */
export function parseRecipientAction(action) {
  const isFavour = DELIVERY.test(action) || /\b(?:me|my|us|our)\b/.test(action);
  const text = addObjectArticles(action, 'your');
  return { form: isFavour ? 'recipientAction' : 'recipientPlan', text, outcome: 'awaitReply' };
}

export function parseRequest(object) {
  const step = parseNounPhrase(object);
  return step ?? createSentence(`you mentioned that you would like ${object}`, 'awaitReply');
}

/** Parses a step without a subject: a verb phrase, a noun phrase or anything else. */
export function parseBarePhrase(text) {
  if (LEADING_VERB.test(text) && !LEADING_NOUN.test(text)) return parseVerbPhrase(text);
  return parseNounPhrase(text) ?? { form: 'note', text, outcome: 'pending' };
}
