/** A read marker clears the unread count at once, offline too, and is uploaded in the background. */
import { createSelector } from '@reduxjs/toolkit';

import { callFunction } from '../../services/callFunction';
import { saveLocalRecords } from '../localRecords';
import { selectReadMarkers, selectSummariesByPeerId } from './conversationSelectors';

export const saveReadMarker = (peerId, readUntil) => async (dispatch, getState) => {
  if (selectReadMarkers(getState())[peerId]?.readUntil >= readUntil) return;
  await dispatch(saveLocalRecords('readMarkers', [{ id: peerId, readUntil }]));
};

export const selectPendingReadMarkers = createSelector(
  [selectReadMarkers, selectSummariesByPeerId],
  (readMarkers, summaries) =>
    Object.values(readMarkers).filter(
      ({ id, readUntil }) => summaries[id]?.unreadCount > 0 && readUntil > summaries[id].lastReadAt,
    ),
);

export const uploadReadMarkers =
  () =>
  async (dispatch, getState, { firebase }) => {
    for (const { id: peerId, readUntil } of selectPendingReadMarkers(getState())) {
      await callFunction(firebase, 'markConversationRead', { peerId, readUntil });
    }
  };
