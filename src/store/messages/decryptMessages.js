import { messageContentSchema } from '@metwell/core/messages/messageSchemas';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { decryptMessage } from '../../domain/encryption/messageCipher';
import { downloadMemberDevices, selectMemberDevices } from './deviceThunks';
import { loadLocalDevice } from './localDevice';

const MESSAGES_PER_TASK = 8;

/** Whether the key of the device that sent a message has been downloaded. */
export const selectHasSenderKey = (state, { senderId, senderDeviceId }) =>
  (selectMemberDevices(state, senderId) ?? []).some(({ id }) => id === senderDeviceId);

const loadSenderDevices = (senderId, messages) => (dispatch, getState) =>
  messages.every((message) => selectHasSenderKey(getState(), message))
    ? selectMemberDevices(getState(), senderId)
    : dispatch(downloadMemberDevices(senderId));

function readContent(message, keys) {
  try {
    return messageContentSchema.parse(decryptMessage(message, keys));
  } catch {
    return null;
  }
}

/**
 * Resolves to `{ id, senderId, sentAt, state, content }` for each stored message. `content` is null
 * if this device cannot read it. Rejects if a sender's key has to be downloaded and cannot be.
 */
export const decryptMessages = (conversationId, messages) => async (dispatch) => {
  const localDevice = await dispatch(loadLocalDevice());
  const devicesBySenderId = {};
  for (const [senderId, sentMessages] of Object.entries(groupBy(messages, 'senderId'))) {
    devicesBySenderId[senderId] = await dispatch(loadSenderDevices(senderId, sentMessages));
  }

  const convertMessage = (message) => ({
    id: message.id,
    senderId: message.senderId,
    sentAt: message.sentAt,
    state: 'sent',
    content: readContent(
      { ...message, conversationId },
      { localDevice, senderDevices: devicesBySenderId[message.senderId] },
    ),
  });

  const decrypted = [];
  for (const messageChunk of chunk(messages, MESSAGES_PER_TASK)) {
    // A whole page takes longer than a frame without a JIT.
    if (decrypted.length > 0) await new Promise((resolve) => setTimeout(resolve));
    decrypted.push(...messageChunk.map(convertMessage));
  }
  return decrypted;
};
