/** The user's own card. Edits are stored on the device first, so the card works without a connection. */
import { getPublishedCard } from '@metwell/core/card/publishedCard';
import { createSelector } from '@reduxjs/toolkit';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { writeUserFields } from '../../services/userService';
import { removeLocalRecords, saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectUser, userChanged } from '../session/sessionSlice';

const PROFILE_FIELDS = ['name', 'title', 'company'];

export const selectPendingCardEdit = (state) => selectLocalRecord(state, 'ownCard', 'pendingEdit');

/** The user document with the pending edit applied. */
export const selectCardOwner = createSelector(
  [selectUser, selectPendingCardEdit],
  (user, edit) => ({
    ...user,
    ...edit?.profile,
    card: { ...user.card, ...edit?.card },
  }),
);

export const selectPublishedCard = createSelector([selectCardOwner], getPublishedCard);

/** False until the user has chosen what to publish. */
export const selectIsCardPublished = (state) =>
  selectCardOwner(state).card.publishedFields !== null;

/** `changes` holds changed fields of the profile and of `user.card`. */
export const saveCardEdit = (changes) => (dispatch, getState) => {
  const pendingEdit = selectPendingCardEdit(getState());
  const mergedEdit = {
    id: 'pendingEdit',
    profile: { ...pendingEdit?.profile, ...pick(changes, PROFILE_FIELDS) },
    card: { ...pendingEdit?.card, ...omit(changes, PROFILE_FIELDS) },
  };
  return dispatch(saveLocalRecords('ownCard', [mergedEdit]));
};

/** Writes only the changed fields, so that another device's edits to other fields remain. */
export const uploadCardEdit =
  () =>
  async (dispatch, getState, { firebase }) => {
    const edit = selectPendingCardEdit(getState());
    if (!edit) return;
    const cardFields = mapKeys(edit.card, (value, field) => `card.${field}`);
    await writeUserFields(firebase, selectUser(getState()), { ...edit.profile, ...cardFields });
    if (selectPendingCardEdit(getState()) !== edit) return;
    dispatch(userChanged(selectCardOwner(getState())));
    await dispatch(removeLocalRecords('ownCard', [edit.id]));
  };

/** A card without an address of its own publishes the sign-in address. */
export const publishCardFields = (publishedFields) => (dispatch, getState) => {
  const { email, card } = selectCardOwner(getState());
  const needsEmail = publishedFields.includes('email') && !card.email;
  return dispatch(saveCardEdit({ publishedFields, ...(needsEmail && { email }) }));
};
