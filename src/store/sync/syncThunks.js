import { createRestorationChanges } from '../../sync/deletedContacts';

/** Saves one user action, built with the functions of `sync/changes`. Resolves once it is on the device. */
export const saveChanges =
  (changes) =>
  (dispatch, getState, { session }) =>
    session.syncEngine.save(changes);

/** As `saveChanges`, and resolves to `{ undo, confirm }`. Nothing uploads until `confirm` is called. */
export const saveUndoableChanges =
  (changes) =>
  (dispatch, getState, { session }) =>
    session.syncEngine.saveUndoable(changes);

/** Runs `task(saveChunk)`, which saves an action too large for one block of the thread. */
export const runBulkSave =
  (task) =>
  (dispatch, getState, { session }) =>
    session.syncEngine.runBulkSave(task);

/** Uploads what is pending and downloads what changed. Rejects when the server is unreachable. */
export const synchronize =
  () =>
  (dispatch, getState, { session }) =>
    session.syncEngine.synchronize();

export const retryOperations =
  (operations) =>
  (dispatch, getState, { session }) =>
    session.syncEngine.writeOperations({
      saved: operations.map((operation) => ({ ...operation, blockedReason: null })),
    });

export const discardOperations =
  (operations) =>
  (dispatch, getState, { session }) =>
    session.syncEngine.writeOperations({ removed: operations });

/** Saves the edits of a contact that another device deleted as a new contact. */
export const restoreDeletedContact =
  ({ contact, operations }) =>
  (dispatch, getState, { session }) =>
    session.syncEngine.replaceOperations(
      operations,
      createRestorationChanges(contact.id, operations),
    );
