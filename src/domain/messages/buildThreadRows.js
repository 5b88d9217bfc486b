import { isSameDay } from 'date-fns/isSameDay';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

function isSameGroup(message, nextMessage) {
  return (
    message.senderId === nextMessage?.senderId &&
    message.state === nextMessage.state &&
    message.state !== 'failed' &&
    new Date(nextMessage.sentAt) - new Date(message.sentAt) < GROUP_INTERVAL_MS
  );
}

/**
 * Returns the rows of an inverted list for `messages`, which are newest first too. A row has a
 * `key` and the `type` 'message', 'day' or 'keyChange'. Key changes between the same two messages
 * give one row, and those before the oldest message give none.
 */
export function buildThreadRows(messages, keyChangeTimes) {
  return messages.flatMap((message, index) => {
    const { id, sentAt } = message;
    const nextMessage = messages[index - 1];
    const previousMessage = messages[index + 1];
    const hasKeyChange = keyChangeTimes.some(
      (time) => time > sentAt && (!nextMessage || time <= nextMessage.sentAt),
    );
    const startsDay = !previousMessage || !isSameDay(previousMessage.sentAt, sentAt);
    return [
      hasKeyChange && { type: 'keyChange', key: `keyChange/${id}` },
      { type: 'message', key: id, message, endsGroup: !isSameGroup(message, nextMessage) },
      startsDay && { type: 'day', key: `day/${id}`, time: sentAt },
    ].filter(Boolean);
  });
}
