import { getElapsedDays } from '../../network/getElapsedDays.js';
import { normalizeNoteText } from '../grammars/normalizeNoteText.js';
import { chooseAsk } from './chooseAsk.js';
import { classifyEvent } from './classifyEvent.js';
import { classifyRole } from './classifyRole.js';
import { detectNoteHistory, detectNoteIntent } from './detectNoteIntent.js';
import { getRecency } from './getRecency.js';

const MAX_EVENT_DAYS = 4;

function getRelationship({ contact, meeting, event, isRepeatMeeting }, history) {
  if (contact.source === 'import' && !meeting && !event && !contact.metAt) return 'unmet';
  const hasEarlierMeeting =
    Boolean(contact.metAt && meeting?.at) &&
    getElapsedDays(contact.metAt, meeting.at) > MAX_EVENT_DAYS;
  return (isRepeatMeeting ?? hasEarlierMeeting) || history ? 'repeat' : 'first';
}

function detectIntents({ contact, meeting }) {
  const [noteIntent, topicIntent, stepIntent] = [
    contact.notes,
    meeting?.topic,
    meeting?.nextStep,
  ].map(detectNoteIntent);
  // A refusal in any field rules out a sales or investment request.
  const hasRefusal = [topicIntent, stepIntent].includes('lowInterest');
  return { noteIntent: hasRefusal ? 'lowInterest' : noteIntent, stepIntent };
}

/** Returns when the meeting was and its topics, as `grammar` parses them for the recipient `name`. */
export function describeMeeting(input, { grammar, name }) {
  const { contact, meeting, event, currentTime, timeZone } = input;
  const recency = getRecency({
    meetingTime: meeting?.at ?? contact.metAt,
    currentTime,
    timeZone: timeZone || event?.timeZone,
  });
  const topicText = normalizeNoteText(meeting?.topic);
  return { recency, topics: topicText ? grammar.parseTopic(topicText, { name }) : [] };
}

/** Decides what a follow-up says. The result holds no wording and no text of the private notes. */
export function planFollowUp(input, { grammar, name }) {
  const { recency, topics } = describeMeeting(input, { grammar, name });
  const stepText = normalizeNoteText(input.meeting?.nextStep);
  const steps = stepText ? grammar.parseNextStep(stepText, { name, recency }) : [];
  const history = detectNoteHistory(input.contact.notes);
  const relationship = getRelationship(input, history);
  const eventKind = classifyEvent(input.event);
  const { ask, remark } = chooseAsk({
    ...detectIntents(input),
    steps,
    isCustomer: history === 'customer',
    eventKind,
    contactRole: classifyRole(input.contact),
    senderRole: classifyRole(input.sender ?? {}),
    isRepeatMeeting: relationship === 'repeat',
  });
  const isLate = ['month', 'distant'].includes(recency.period);
  return { recency, isLate, relationship, eventKind, topics, steps, ask, remark };
}
