import { readMessagePage } from '../../services/messageService';
import { selectRecords } from '../recordSelectors';
import { selectUserId } from '../session/sessionSlice';
import { decryptMessages } from './decryptMessages';

const readAllMessages =
  (conversationId) =>
  async (dispatch, getState, { firebase }) => {
    const messages = [];
    let page;
    do {
      page = await readMessagePage(firebase, conversationId, messages.at(-1));
      messages.push(...(await dispatch(decryptMessages(conversationId, page.messages))));
    } while (page.hasEarlier);
    return messages.reverse();
  };

/**
 * Resolves to `[{ peerName, messages }]` with all that this device can decrypt, oldest first.
 * A message is `{ sentAt, isOwn, kind }` with a `text`, or with a globe's `period` and `events`.
 */
export const exportMessages = () => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const conversations = [];
  for (const { id, peer } of selectRecords(getState(), 'conversationSummaries')) {
    const messages = (await dispatch(readAllMessages(id)))
      .filter(({ content }) => content)
      .map(({ sentAt, senderId, content }) => ({ sentAt, isOwn: senderId === userId, ...content }));
    conversations.push({ peerName: peer.name, messages });
  }
  return conversations;
};
