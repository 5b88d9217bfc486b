import upperFirst from 'lodash/upperFirst.js';

import { joinAlternatives } from '../../patterns.js';
import {
  addArticles,
  addObjectArticles,
  getLeadingPhrase,
  hasBareSingular,
} from './addArticles.js';
import { isNounPhrase } from './isNounPhrase.js';
import {
  AUXILIARY,
  DELIVERY_VERB,
  DETERMINER,
  DOCUMENT_NOUN,
  MEETING_NOUN,
  MONTH,
  PERSONAL_DOCUMENT,
  PREPOSITION,
  TIME_WORD,
  VERB,
  WEEKDAY,
} from './lexicon.js';

export const JOINT_VERB =
  joinAlternatives(`meet, catch up, discuss(?!.* (?:with (?!you)|internally|(?:at|in) .*meeting)), visit,
  (?:talk|speak|chat|sync)(?! (?:to|with) (?!you)), continue, explore, grab, play, swap notes, walk you, show you,
  demo, find (?:a )?(?:time|date|slot), (?!put |pull |get you )\\w+ .*together`);
const ARRANGING_VERB =
  joinAlternatives(`schedule, book, set up, arrange, organi[sz]e, plan, have, do,
  get, give, run, host, line up, (?:hop|jump|get) on, go for, propose, offer`);

const FIXED_TIME = new RegExp(
  `(?<!by |before )(?:${WEEKDAY}|today|tonight|tomorrow)|\\d ?[ap]m\\b|\\d:\\d\\d|\\d/\\d|\\d(?:st|nd|rd|th)\\b(?! round)|${MONTH} \\d\\d?\\b|\\d ${MONTH}`,
);
const OCCASION =
  / (?:next time|when|once|if|after) |^(?:meet|catch|see|an? |coffee|lunch|dinner|drinks).* at (?:the next |[A-Z]\w+(?: \d+)?$)/;
const JOINT_ACTION = new RegExp(
  `^${JOINT_VERB}(?: |$)|^${ARRANGING_VERB} (?:\\S+ ){0,4}?(?:${MEETING_NOUN}|follow-up|time)(?:$|,| (?:${PREPOSITION}|${TIME_WORD})\\b)`,
);
const DELIVERY = new RegExp(`^${DELIVERY_VERB} (?:you )?(?:over )?`);
const FRAGMENT = /, (?!.*\b(?:and|or) )|: | [-–—] /;
// "get the deck" does not say from whom, and "order 5" may be the customer's action.
const UNKNOWN_ACTOR =
  /^get (?!you|back|in touch)(?!.* (?:from|to) )|^(?:order|buy|decide|approve|accept|renew|invest) (?!you )/;
const JOB_APPLICATION = new RegExp(
  `^apply(?:$| (?:${PREPOSITION}|${TIME_WORD}|online)\\b)(?!.*(?:grant|accelerator|funding|speak|permit|visa|account|credit))|\\bmy (?:\\w+ )?(?:CV|r[eé]sum[eé]|application)`,
);
const GENERIC_DOCUMENT = /(?:info|information|details|copy|link|note|e-?mail|message)$/;
const UNREADABLE_OBJECT =
  /(?:invite|invitation|code|key|reminder|dates|times|slots|availability|number)$/;
const DOCUMENT_HEAD = new RegExp(`(?:^| )${DOCUMENT_NOUN}$`, 'i');
const MEETING_HEAD = new RegExp(`(?:^| )${MEETING_NOUN}$`, 'i');
// Any other first word may be a verb: "negotiate term sheet".
const KNOWN_MODIFIER =
  joinAlternatives(`${DETERMINER}, \\d\\S*, [A-Z][A-Z\\d]+, Zoom, Teams, quick, short,
  follow-up, intro, second, site, on-?site, plant, factory, office, lab, tech, technical, product, video,
  phone, virtual, online, live, discovery, scoping, kick-?off, partner, team, coffee, informational, free,
  paid, revised, updated, formal, new, final, pricing, security, pitch, case, pilot, trial, demo`);
const KNOWN_NOUN_PHRASE = new RegExp(
  `^(?:${KNOWN_MODIFIER} )*(?!${PERSONAL_DOCUMENT})(?:${MEETING_NOUN}|${DOCUMENT_NOUN}|pilot|trial|POC|introduction)$`,
);
// "quote for 500 units" and "demo next week" start with a noun that is also a verb.
const LEADING_NOUN = new RegExp(
  `^(?:(?:call|demo|chat|visit|sync|quote|estimate|offer|update|draft|outline)(?:$| (?:${PREPOSITION}|${TIME_WORD}|and|\\d+[/.:]\\d+|\\d+(?:st|nd|rd|th|[ap]m))\\b)|\\S+ (?:${AUXILIARY}|due|coming|expected|sent|booked|scheduled|confirmed)\\b|(?:intro|demo|phone|review|kick off|catch up) ${MEETING_NOUN}|pitch deck|book recommendation|test (?:results|plan|unit|order|account)|line (?!up)|order (?:form|confirmation)|offer letter|scope of|start date|work order|demo (?:link|video|account))`,
);
const LEADING_VERB = new RegExp(
  `^(?:${VERB}(?: |$)|(?:WhatsApp|DM|Slack) you |(?!(?:${PREPOSITION}|${AUXILIARY}|${DETERMINER}|${MEETING_NOUN}|if|not|\\w+(?:ed|ing|[^s]s)|sent|gave|told|met|saw|took|got|left) )[a-z-]+ (?:the|an?|my|our|your?|some)(?: |$))`,
);

export function getMeetingOutcome(text) {
  if (FIXED_TIME.test(text)) return 'confirm';
  return OCCASION.test(text) ? 'anticipate' : 'schedule';
}

export function createSentence(text, outcome) {
  return { form: 'sentence', text: upperFirst(text), outcome };
}

function parsePromise(text) {
  const form = DELIVERY.test(text) ? 'promise' : 'action';
  const object = form === 'promise' ? getLeadingPhrase(text.replace(DELIVERY, '')) : '';
  const isForRecipient =
    object &&
    !/^your?\b/.test(object) &&
    !/(?<!link|access|invite) (?:to|with) (?:the|my|our|[A-Z])/.test(text);
  if (JOB_APPLICATION.test(text)) return { form, text, outcome: 'jobSearch' };
  if (/\blet you know\b/.test(text)) return { form, text, outcome: 'complete' };
  if (!isForRecipient || !DOCUMENT_HEAD.test(object) || UNREADABLE_OBJECT.test(object)) {
    return { form, text, outcome: 'pending' };
  }
  return {
    form,
    text,
    outcome: 'review',
    headline: GENERIC_DOCUMENT.test(object) ? undefined : object,
  };
}

/** Parses the sender's or a joint action. Text that would not make a full sentence stays a note. */
export function parseVerbPhrase(verbPhrase) {
  const text = addObjectArticles(verbPhrase, 'my');
  const step = JOINT_ACTION.test(text)
    ? { form: 'proposal', text, outcome: getMeetingOutcome(text) }
    : parsePromise(text);
  const isFragment = hasBareSingular(text) || FRAGMENT.test(text);
  const isAmbiguous = step.form === 'action' && UNKNOWN_ACTOR.test(text);
  if (!isFragment && !isAmbiguous) return step;
  return {
    form: 'note',
    text: verbPhrase,
    outcome: step.outcome === 'review' ? 'pending' : step.outcome,
  };
}

/** A bare noun does not say who acts, so it is quoted without a subject and without a verb. */
function parseNounPhrase(text) {
  const head = getLeadingPhrase(text);
  const isMeeting = MEETING_HEAD.test(head);
  const isTrial = /(?:pilot|trial|POC)$/i.test(head);
  const outcome = isMeeting ? getMeetingOutcome(text) : 'pending';
  if (!KNOWN_NOUN_PHRASE.test(head)) return { form: 'note', text, outcome };

  const isAppointment = isMeeting || isTrial;
  return {
    form: isAppointment ? 'appointment' : 'note',
    text: addArticles(head, { isIndefinite: isAppointment }) + addArticles(text.slice(head.length)),
    outcome: isTrial ? 'plan' : outcome,
  };
}

/** Only an action that benefits the sender gets thanks. */
export function parseRecipientAction(action) {
  const isFavour = DELIVERY.test(action) || /\b(?:me|my|us|our)\b/.test(action);
  const text = addObjectArticles(action, 'your');
  const outcome = /\blet (?:me|us) know\b/.test(text) ? 'complete' : 'awaitReply';
  return { form: isFavour ? 'recipientAction' : 'recipientPlan', text, outcome };
}

/** Parses what the recipient asked for. */
export function parseRequest(verb, object) {
  if (DOCUMENT_HEAD.test(getLeadingPhrase(object))) {
    return parsePromise(`send you ${addArticles(object, { possessive: 'my' })}`);
  }
  const step = parseNounPhrase(object);
  if (step.form === 'appointment') return step;
  const request = verb.startsWith('need') ? 'need' : 'would like';
  return createSentence(`I understand that you ${request} ${addArticles(object)}`, 'pending');
}

/** Parses a step without a subject: a verb phrase, a noun phrase or anything else. */
export function parseBarePhrase(text) {
  if (LEADING_VERB.test(text) && !LEADING_NOUN.test(text)) return parseVerbPhrase(text);
  return isNounPhrase(text) ? parseNounPhrase(text) : { form: 'status', text, outcome: 'pending' };
}
