import { detectNoteHistory, detectNoteIntent } from './planning/detectNoteIntent.js';
import { describeMeeting } from './planning/planFollowUp.js';
import { createWriter } from './wording/createWriter.js';
import { parsePersonName } from './wording/parsePersonName.js';

function chooseAskPath(notes) {
  if (detectNoteHistory(notes) === 'customer') return 'ask.customer';
  return detectNoteIntent(notes) === 'lowInterest' ? 'ask.stayInTouch' : 'reconnect.ask';
}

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
  const topicPath = ['phrase', 'recipientPhrase'].includes(topic?.form)
    ? 'reconnect.topic'
    : `topic.${topic?.form}`;

  return renderMail({
    subject: renderPhrase('reconnect.subject'),
    paragraphs: [
      [
        renderPhrase('reconnect.opening'),
        renderPhrase('reconnect.meeting', { when }),
        topic && renderPhrase(topicPath, { topic: topic.text }),
      ],
      [renderPhrase(chooseAskPath(input.contact.notes))],
    ],
  });
}
