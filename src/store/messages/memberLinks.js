import { createSelector } from '@reduxjs/toolkit';

import { callFunction } from '../../services/callFunction';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectContacts } from '../recordSelectors';

/** Increases whenever a change to a contact has reached the server. */
export const selectContactsRevision = createSelector([selectContacts], (contacts) =>
  contacts.reduce((latest, { revision }) => (revision > latest ? revision : latest), 0),
);

/** Has the server link the contacts that changed to members. The links arrive by sync. */
export const linkChangedContacts =
  () =>
  async (dispatch, getState, { firebase }) => {
    const revision = selectContactsRevision(getState());
    const linkedRevision = selectLocalRecord(getState(), 'cursors', 'memberLinks')?.revision ?? 0;
    if (revision <= linkedRevision) return;
    try {
      let hasMore = true;
      while (hasMore) ({ hasMore } = await callFunction(firebase, 'linkContacts'));
      await dispatch(saveLocalRecords('cursors', [{ id: 'memberLinks', revision }]));
    } catch (error) {
      // The limit is daily, so backoff is futile: the next change or launch continues the work.
      if (error.reason !== 'rateLimited') throw error;
    }
  };
