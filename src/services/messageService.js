import * as live from 'firebase/firestore';
import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore/lite';

import { convertSnapshot } from './documents';
import { awaitRequest, convertError } from './requests';

export const MESSAGE_PAGE_SIZE = 30;

const getMessagesPath = (conversationId) => `conversations/${conversationId}/messages`;
const getDevicesPath = (userId) => `profiles/${userId}/devices`;

/** A page is `{ messages, hasEarlier }`, newest message first. */
function convertPage({ docs }) {
  const messages = docs.map((snapshot) => ({
    ...convertSnapshot(snapshot),
    sentAt: snapshot.get('sentAt').toDate().toISOString(),
  }));
  return { messages, hasEarlier: messages.length === MESSAGE_PAGE_SIZE };
}

/** Skips cached results: offline, the SDK reports an empty one. */
function subscribeToServerResults(liveQuery, onResult, onError) {
  return live.onSnapshot(
    liveQuery,
    { includeMetadataChanges: true },
    (snapshot) => !snapshot.metadata.fromCache && onResult(snapshot),
    (error) => onError(convertError(error)),
  );
}

export function subscribeToLatestPage({ liveFirestore }, conversationId, { onData, onError }) {
  const liveQuery = live.query(
    live.collection(liveFirestore, getMessagesPath(conversationId)),
    live.orderBy('sentAt', 'desc'),
    live.limit(MESSAGE_PAGE_SIZE),
  );
  return subscribeToServerResults(liveQuery, (snapshot) => onData(convertPage(snapshot)), onError);
}

/** Returns the page before `oldestMessage`, or the latest page without one. */
export async function readMessagePage({ firestore }, conversationId, oldestMessage) {
  const pageQuery = query(
    collection(firestore, getMessagesPath(conversationId)),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(oldestMessage ? [startAfter(new Date(oldestMessage.sentAt), oldestMessage.id)] : []),
    limit(MESSAGE_PAGE_SIZE),
  );
  return convertPage(await awaitRequest(getDocs(pageQuery)));
}

export async function readDevices({ firestore }, userId) {
  const { docs } = await awaitRequest(getDocs(collection(firestore, getDevicesPath(userId))));
  return docs.map(convertSnapshot);
}

export function subscribeToDevices({ liveFirestore }, userId, { onData, onError }) {
  return subscribeToServerResults(
    live.collection(liveFirestore, getDevicesPath(userId)),
    ({ docs }) => onData(docs.map(convertSnapshot)),
    onError,
  );
}
