import { selectUser } from '../session/sessionSlice';
import { startWorkerTask } from '../startWorkerTask';
import { registerDevice } from './deviceThunks';
import { linkChangedContacts, selectContactsRevision } from './memberLinks';
import { removeOrphanedPages, selectOrphanedPageIds } from './orphanedPages';
import { selectNextOutgoingMessage, uploadNextMessage } from './outbox';
import { selectPendingReadMarkers, uploadReadMarkers } from './readMarkers';

// Changing the address starts a new session, to which the device has to be bound again.
const selectEmail = (state) => selectUser(state).email;

export const messagesTasks = [
  () => startWorkerTask(selectEmail, registerDevice),
  () => startWorkerTask(selectNextOutgoingMessage, uploadNextMessage),
  () => startWorkerTask(selectPendingReadMarkers, uploadReadMarkers),
  () => startWorkerTask(selectContactsRevision, linkChangedContacts),
  () => startWorkerTask(selectOrphanedPageIds, removeOrphanedPages),
];
