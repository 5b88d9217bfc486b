/** Unsent messages are encrypted local records. An upload encrypts one for the devices active then. */
import { getConversationId } from '@metwell/core/messages/identifiers';
import { messageContentSchema } from '@metwell/core/messages/messageSchemas';

import { encryptMessage } from '../../domain/encryption/messageCipher';
import { callFunction } from '../../services/callFunction';
import { RequestError } from '../../services/requests';
import { createId } from '../../sync/changes';
import { removeLocalRecords, saveLocalRecords } from '../localRecords';
import { selectUserId } from '../session/sessionSlice';
import { selectPendingOperations } from '../sync/syncSelectors';
import { synchronize } from '../sync/syncThunks';
import { selectOutbox, selectOutgoingMessages, selectSummary } from './conversationSelectors';
import { downloadMemberDevices, registerDevice } from './deviceThunks';
import { recordFingerprint } from './fingerprints';
import { loadLocalDevice } from './localDevice';
import { addUploadedMessage } from './threadApi';

const TRANSIENT_REASONS = ['unreachable', 'sessionExpired'];

const saveOutgoingMessages = (messages) => saveLocalRecords('outgoingMessages', messages);

export const removeOutgoingMessage = (messageId) =>
  removeLocalRecords('outgoingMessages', [messageId]);

/** Resolves once the message is stored on the device. `peerName` labels a new conversation. */
export const queueMessage =
  ({ peerId, peerName, content }) =>
  (dispatch, getState, { adapters }) => {
    const message = {
      id: createId(),
      position: (selectOutbox(getState()).at(-1)?.position ?? 0) + 1,
      peerId,
      peerName,
      senderId: selectUserId(getState()),
      sentAt: adapters.clock.getCurrentTime().toISOString(),
      state: 'sending',
      content: messageContentSchema.parse(content),
    };
    return dispatch(saveOutgoingMessages([message]));
  };

/** A conversation's messages fail and are retried together, which keeps their order. */
const updateOutgoingMessages = (peerId, previousState, fields) => (dispatch, getState) => {
  const messages = selectOutgoingMessages(getState(), peerId)
    .filter(({ state }) => state === previousState)
    .map((message) => ({ ...message, ...fields }));
  return dispatch(saveOutgoingMessages(messages));
};

export const retryFailedMessages = (peerId) =>
  updateOutgoingMessages(peerId, 'failed', { state: 'sending' });

const failQueuedMessages = (peerId, { reason = 'unexpected' }) =>
  updateOutgoingMessages(peerId, 'sending', { state: 'failed', errorReason: reason });

/** Creates the conversation, or accepts it if it is a request. */
export const openConversation =
  (peerId) =>
  async (dispatch, getState, { firebase }) => {
    await callFunction(firebase, 'openConversation', { peerId });
    await dispatch(synchronize());
  };

const selectHasPendingBlockChange = (state) =>
  selectPendingOperations(state).some(({ changes }) =>
    changes.some(({ collection }) => collection === 'blockedUsers'),
  );

const downloadActiveDevices = (userId) => async (dispatch) =>
  (await dispatch(downloadMemberDevices(userId))).filter(({ removedAt }) => !removedAt);

const loadEncryptionKeys = (senderId, peerId) => async (dispatch) => {
  const [storedDevice, ownDevices, peerDevices] = await Promise.all([
    dispatch(loadLocalDevice()),
    dispatch(downloadActiveDevices(senderId)),
    dispatch(downloadActiveDevices(peerId)),
  ]);
  if (peerDevices.length === 0) {
    throw new RequestError('recipientHasNoDevice', new Error('peerId has no active device'));
  }
  if (ownDevices.some(({ id }) => id === storedDevice.id)) {
    return { localDevice: storedDevice, recipientDevices: [...ownDevices, ...peerDevices] };
  }
  const localDevice = await dispatch(registerDevice());
  const registeredDevices = await dispatch(downloadActiveDevices(senderId));
  return { localDevice, recipientDevices: [...registeredDevices, ...peerDevices] };
};

const uploadMessage =
  ({ id, peerId, senderId, content }) =>
  async (dispatch, getState, { adapters, firebase }) => {
    if (!selectSummary(getState(), peerId)?.isAccepted) await dispatch(openConversation(peerId));
    if (selectHasPendingBlockChange(getState())) await dispatch(synchronize());

    const conversationId = getConversationId(senderId, peerId);
    const keys = await dispatch(loadEncryptionKeys(senderId, peerId));
    // The thread may be closed, and no new key may receive a message without a notice in it.
    await dispatch(recordFingerprint(peerId));
    const encryptedMessage = encryptMessage(
      { conversationId, id, senderId, content },
      { ...keys, secureRandom: adapters.secureRandom },
    );
    await callFunction(firebase, 'sendMessage', { ...encryptedMessage, peerId, messageId: id });
  };

export const selectNextOutgoingMessage = (state) =>
  selectOutbox(state).find((message) => message.state === 'sending');

/** Rejects on a transient failure, so that no later message overtakes this one. */
export const uploadNextMessage = () => async (dispatch, getState) => {
  const message = selectNextOutgoingMessage(getState());
  if (!message) return;
  try {
    await dispatch(uploadMessage(message));
  } catch (error) {
    if (TRANSIENT_REASONS.includes(error.reason)) throw error;
    if (!error.reason) console.error(error);
    await dispatch(failQueuedMessages(message.peerId, error));
    return;
  }
  dispatch(addUploadedMessage(message));
  await dispatch(removeOutgoingMessage(message.id));
};
