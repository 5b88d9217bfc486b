import { planFollowUp } from './planning/planFollowUp.js';
import { createWriter } from './wording/createWriter.js';
import { parsePersonName } from './wording/parsePersonName.js';

const MAX_SUBJECT_TOPIC_LENGTH = 45;
const MIN_DAYS_FOR_REMINDER = 10;

function renderSubject({ topics, steps, relationship }, { renderPhrase }) {
  const deliverable = steps.find((step) => step.deliverable)?.deliverable;
  const topic = topics.find(
    ({ headline }) => headline?.length <= MAX_SUBJECT_TOPIC_LENGTH,
  )?.headline;
  return (
    renderPhrase('subject.promise', { deliverable }) ||
    renderPhrase('subject.topic', { topic }) ||
    renderPhrase(`subject.${relationship}`)
  );
}

function renderContext(plan, { renderPhrase, renderClauses, renderTime }) {
  const { topics, steps, recency, relationship, eventKind, isLate } = plan;
  const hasTopic = topics.length > 0;
  const isSenderUnfamiliar =
    relationship !== 'repeat' &&
    (topics.length + steps.length === 0 || recency.elapsedDays >= MIN_DAYS_FOR_REMINDER);
  return [
    renderPhrase(`opening.${relationship}`, { when: renderTime(recency) }),
    isLate && renderPhrase('delay'),
    isSenderUnfamiliar && renderPhrase('reminder'),
    ...renderClauses('topic', topics),
    !hasTopic && !isLate && renderPhrase(`eventRemark.${eventKind}`),
  ];
}

function renderRequest({ steps, ask }, { renderPhrase, renderClauses }) {
  return [...renderClauses('step', steps), ask && renderPhrase(`ask.${ask}`)];
}

/**
 * Composes the mail that follows a meeting. Pure: equal inputs give equal mails.
 *
 * @param {object} input
 * @param {{ fullName?: string, title?: string, company?: string, notes?: string }} input.contact
 * @param {{ at?: string, topic?: string, nextStep?: string } | null} [input.meeting]
 * @param {{ name: string, timeZone?: string } | null} [input.event]
 * @param {{ name?: string, title?: string, company?: string }} input.sender
 * @param {string} input.locale
 * @param {string} input.currentTime ISO time.
 * @param {string} [input.timeZone] Decides what "today" is. Defaults to the event's.
 * @param {boolean} [input.isRepeatMeeting] Defaults to a comparison with `contact.metAt`.
 * @param {'warm' | 'formal' | 'brief'} [input.tone]
 * @param {number} [input.variant] Selects another wording of the same content.
 * @returns {{ subject: string, body: string }}
 */
export function composeFollowUp(input) {
  const writer = createWriter(input);
  const name = parsePersonName(input.contact.fullName);
  const plan = planFollowUp(input, { grammar: writer.grammar, name });
  return writer.renderMail({
    subject: renderSubject(plan, writer),
    paragraphs: [renderContext(plan, writer), renderRequest(plan, writer)],
  });
}
