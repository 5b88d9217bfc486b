/** Decrypted messages. They exist only in this cache; the device stores ciphertext. */
import { getConversationId } from '@metwell/core/messages/identifiers';
import keyBy from 'lodash/keyBy';

import { mergeLatestPage } from '../../domain/messages/mergeLatestPage';
import { truncatePage } from '../../domain/messages/truncatePage';
import { readMessagePage, subscribeToLatestPage } from '../../services/messageService';
import { createWorker } from '../../sync/createWorker';
import { api } from '../api';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectRecord } from '../recordSelectors';
import { selectUserId } from '../session/sessionSlice';
import { watchSelector } from '../watchSelector';
import { selectSummary } from './conversationSelectors';
import { createThunkQuery } from './createThunkQuery';
import { decryptMessages, selectHasSenderKey } from './decryptMessages';

const EMPTY_THREAD = { messages: [], hasEarlier: false, error: null };

const selectConversationId = (state, peerId) => getConversationId(selectUserId(state), peerId);
const selectThread = (state, peerId) => threadApi.endpoints.getThread.select(peerId)(state).data;

/** Applies the fields that `getChanges(thread)` returns, if the thread is in the cache. */
const updateThread = (peerId, getChanges) => (dispatch, getState) => {
  const thread = selectThread(getState(), peerId);
  if (!thread) return;
  const nextThread = { ...thread, ...getChanges(thread) };
  dispatch(threadApi.util.updateQueryData('getThread', peerId, () => nextThread));
};

/** The page that was stored when the thread was last open, and the last message if that is newer. */
const loadStoredThread = (peerId) => async (dispatch, getState) => {
  const summary = selectSummary(getState(), peerId);
  if (!summary?.lastMessage) return EMPTY_THREAD;
  const page = selectLocalRecord(getState(), 'messagePages', peerId) ?? EMPTY_THREAD;
  const messages = await dispatch(decryptMessages(summary.id, page.messages));
  const thread = { ...EMPTY_THREAD, messages, hasEarlier: page.hasEarlier };
  const isPageCurrent = messages[0]?.sentAt >= summary.lastMessage.sentAt;
  // The listener delivers a message whose key has to be downloaded, so that this works offline.
  if (isPageCurrent || !selectHasSenderKey(getState(), summary.lastMessage)) return thread;
  const [lastMessage] = await dispatch(decryptMessages(summary.id, [summary.lastMessage]));
  return { ...thread, messages: [{ ...lastMessage, isUnconfirmed: true }, ...messages] };
};

const applyLatestPage = (peerId, page) => async (dispatch, getState) => {
  const confirmed = selectThread(getState(), peerId).messages.filter(
    ({ isUnconfirmed }) => !isUnconfirmed,
  );
  const messagesById = keyBy(confirmed, 'id');
  const newMessages = page.messages.filter(({ id }) => !messagesById[id]);
  const conversationId = selectConversationId(getState(), peerId);
  Object.assign(
    messagesById,
    keyBy(await dispatch(decryptMessages(conversationId, newMessages)), 'id'),
  );

  const messages = page.messages.map(({ id }) => messagesById[id]);
  dispatch(updateThread(peerId, (thread) => mergeLatestPage(thread, { ...page, messages })));
  await dispatch(saveLocalRecords('messagePages', [{ ...truncatePage(page), id: peerId }]));
};

const startListener =
  (peerId) =>
  (dispatch, getState, { firebase }) => {
    const setError = (error) =>
      dispatch(updateThread(peerId, () => ({ error: error && { reason: error.reason } })));
    let latestPage;
    // The worker keeps a page that waits for a key download from overtaking a later one.
    const worker = createWorker(() => dispatch(applyLatestPage(peerId, latestPage)), setError);
    const unsubscribe = subscribeToLatestPage(firebase, selectConversationId(getState(), peerId), {
      onData(page) {
        latestPage = page;
        worker.schedule();
      },
      onError: setError,
    });
    return () => {
      unsubscribe();
      worker.stop();
    };
  };

/** The rules allow a listener only while the conversation exists, which its summary indicates. */
async function listenWhileCached(peerId, { dispatch, cacheDataLoaded, cacheEntryRemoved }) {
  await cacheDataLoaded;
  let stopListener;
  const stopWatching = dispatch(
    watchSelector(
      (state) => Boolean(selectSummary(state, peerId)),
      (exists) => {
        stopListener?.();
        if (!exists) dispatch(updateThread(peerId, () => EMPTY_THREAD));
        stopListener = exists ? dispatch(startListener(peerId)) : undefined;
      },
    ),
  );
  await cacheEntryRemoved;
  stopWatching();
  stopListener?.();
}

const loadEarlierMessages =
  (peerId) =>
  async (dispatch, getState, { firebase }) => {
    const conversationId = selectConversationId(getState(), peerId);
    const oldestMessage = selectThread(getState(), peerId).messages.at(-1);
    const page = await readMessagePage(firebase, conversationId, oldestMessage);
    const earlier = await dispatch(decryptMessages(conversationId, page.messages));
    dispatch(
      updateThread(peerId, ({ messages }) => {
        const isAdjacent = messages.at(-1).id === oldestMessage.id;
        return isAdjacent
          ? { messages: [...messages, ...earlier], hasEarlier: page.hasEarlier }
          : {};
      }),
    );
  };

const decryptLastMessage =
  ({ conversationId }) =>
  async (dispatch, getState) => {
    const { lastMessage } = selectRecord(getState(), 'conversationSummaries', conversationId);
    const [message] = await dispatch(decryptMessages(conversationId, [lastMessage]));
    return message;
  };

/** Shows an uploaded message until the listener delivers it. */
export const addUploadedMessage = (message) =>
  updateThread(message.peerId, ({ messages }) =>
    messages.some(({ id }) => id === message.id)
      ? {}
      : { messages: [{ ...message, state: 'sent', isUnconfirmed: true }, ...messages] },
  );

const threadApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a `peerId`. The data is `{ messages, hasEarlier, error }`, newest message first. */
    getThread: build.query({
      queryFn: createThunkQuery(loadStoredThread),
      onCacheEntryAdded: listenWhileCached,
    }),
    loadEarlierMessages: build.mutation({ queryFn: createThunkQuery(loadEarlierMessages) }),
    /** Takes `{ conversationId, messageId }`; `messageId` only keys the cache. */
    getLastMessage: build.query({ queryFn: createThunkQuery(decryptLastMessage) }),
  }),
});

export const { useGetThreadQuery, useLoadEarlierMessagesMutation, useGetLastMessageQuery } =
  threadApi;
