/** A conversation is deleted with either member's account, and so is its stored page. */
import { createSelector } from '@reduxjs/toolkit';

import { removeLocalRecords, selectLocalRecordsById } from '../localRecords';
import { selectSummariesByPeerId } from './conversationSelectors';

export const selectOrphanedPageIds = createSelector(
  [(state) => selectLocalRecordsById(state, 'messagePages'), selectSummariesByPeerId],
  (pages, summaries) => Object.keys(pages).filter((peerId) => !summaries[peerId]),
);

export const removeOrphanedPages = () => async (dispatch, getState) => {
  const pageIds = selectOrphanedPageIds(getState());
  if (pageIds.length > 0) await dispatch(removeLocalRecords('messagePages', pageIds));
};
