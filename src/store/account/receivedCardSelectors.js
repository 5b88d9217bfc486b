import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { selectLocalRecords } from '../localRecords';
import { selectRecords } from '../recordSelectors';

/** Details that visitors sent back from the public page, newest first. */
export const selectCardReplies = createSelector(
  [(state) => selectRecords(state, 'cardReplies')],
  (replies) => orderBy(replies, 'createdAt', 'desc'),
);

export const selectQueuedMemberCards = (state) => selectLocalRecords(state, 'memberCards');

/** Member codes that were scanned offline and have not become contacts. */
export const selectUnresolvedMemberCards = createSelector([selectQueuedMemberCards], (entries) =>
  entries.filter(({ contactId }) => !contactId),
);

export function selectReceivedCardCount(state) {
  return selectCardReplies(state).length + selectUnresolvedMemberCards(state).length;
}
