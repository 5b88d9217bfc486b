import { disableNetwork, doc as liveDoc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { doc, getDoc } from 'firebase/firestore/lite';

import { awaitRequest, convertError } from './requests';

/** Returns the snapshot's data with its `id`, or null if the document does not exist. */
export function convertSnapshot(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

export async function readDocument({ firestore }, path) {
  return convertSnapshot(await awaitRequest(getDoc(doc(firestore, path))));
}

/** Calls `onData` with each version of an existing document. Returns the function that unsubscribes. */
export function subscribeToDocument({ liveFirestore }, path, { onData, onError }) {
  return onSnapshot(
    liveDoc(liveFirestore, path),
    (snapshot) => snapshot.exists() && onData(convertSnapshot(snapshot)),
    (error) => onError(convertError(error)),
  );
}

/** Makes listeners reconnect now. Left alone, they back off for up to a minute. */
export async function reconnectListeners({ liveFirestore }) {
  await disableNetwork(liveFirestore);
  await enableNetwork(liveFirestore);
}
