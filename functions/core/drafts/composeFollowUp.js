import { planFollowUp } from './planning/planFollowUp.js';
import { createWriter } from './wording/createWriter.js';
import { parsePersonName } from './wording/parsePersonName.js';

const MAX_SUBJECT_TOPIC_LENGTH = 60;

/** Names the topic, else what will be sent, else the event and the sender. */
function renderSubject({ topics, steps, relationship }, { renderPhrase, baseValues }) {
  const topic = [...topics, ...steps].find(
    ({ headline }) => headline && headline.length <= MAX_SUBJECT_TOPIC_LENGTH,
  )?.headline;
  if (topic) {
    return (
      renderPhrase('subject.eventTopic', { topic }) || renderPhrase('subject.topic', { topic })
    );
  }
  const { senderName, senderCompany } = baseValues;
  const subject = renderPhrase(`subject.${relationship}`);
  if (subject.includes(senderName)) return subject;
  return `${subject} – ${senderName}${senderCompany && ` (${senderCompany})`}`;
}

function renderContext(plan, { renderPhrase, renderClauses, renderTime }) {
  const { topics, recency, relationship, eventKind, isLate } = plan;
  const hasTopic = topics.length > 0;
  return [
    renderPhrase(`opening.${relationship}`, { when: renderTime(recency) }),
    isLate && renderPhrase('delay'),
    !hasTopic && relationship !== 'repeat' && renderPhrase('reminder'),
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
    paragraphs: [
      renderContext(plan, writer),
      renderRequest(plan, writer),
      [plan.remark && writer.renderPhrase(`remark.${plan.remark}`)],
    ],
  });
}
