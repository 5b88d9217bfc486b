import { detectNoteIntent } from './planning/detectNoteIntent.js';
import { describeMeeting } from './planning/planFollowUp.js';
import { createWriter } from './wording/createWriter.js';
import { parsePersonName } from './wording/parsePersonName.js';

const ASKS_BY_INTENT = { lowInterest: 'stayInTouch', customer: 'customer' };

/**
 * Composes a mail to a quiet contact from the input of `composeFollowUp`. It recalls the last
 * meeting and its topic, and omits the next step, which is out of date.
 */
export function composeReconnect(input) {
  const { grammar, renderPhrase, renderTime, renderMail } = createWriter(input);
  const name = parsePersonName(input.contact.fullName);
  const { recency, topics } = describeMeeting(input, { grammar, name });
  const [topic] = topics;
  const when = recency.period === 'month' ? renderTime(recency) : '';
  const topicPath = topic?.headline ? 'reconnect.topic' : `topic.${topic?.form}`;
  const ask = ASKS_BY_INTENT[detectNoteIntent(input.contact.notes)];

  return renderMail({
    subject: renderPhrase('reconnect.subject'),
    paragraphs: [
      [
        renderPhrase('reconnect.opening'),
        renderPhrase('reconnect.meeting', { when }),
        topic && renderPhrase(topicPath, { topic: topic.text }),
      ],
      [renderPhrase(ask ? `ask.${ask}` : 'reconnect.ask')],
    ],
  });
}
