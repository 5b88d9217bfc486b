/** The user's own card. Edits are stored on the device first, so the card works without a connection. */
import { getPublishedCard } from '@metwell/core/card/publishedCard';
import { createSelector } from '@reduxjs/toolkit';

import { removeLocalRecords, saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectUser } from '../session/sessionSlice';
import { updateUser } from '../session/sessionThunks';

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

/** @param {{ profile?: object, card?: object }} edit The changed fields of the user and of `user.card`. */
export const saveCardEdit =
  ({ profile, card }) =>
  (dispatch, getState) => {
    const pendingEdit = selectPendingCardEdit(getState());
    const mergedEdit = {
      id: 'pendingEdit',
      profile: { ...pendingEdit?.profile, ...profile },
      card: { ...pendingEdit?.card, ...card },
    };
    return dispatch(saveLocalRecords('ownCard', [mergedEdit]));
  };

export const uploadCardEdit = () => async (dispatch, getState) => {
  const edit = selectPendingCardEdit(getState());
  if (!edit) return;
  await dispatch(updateUser({ ...edit.profile, card: selectCardOwner(getState()).card }));
  if (selectPendingCardEdit(getState()) === edit) {
    await dispatch(removeLocalRecords('ownCard', [edit.id]));
  }
};

/** A card without an address of its own publishes the sign-in address. */
export const publishCardFields = (publishedFields) => (dispatch, getState) => {
  const { email, card } = selectCardOwner(getState());
  const needsEmail = publishedFields.includes('email') && !card.email;
  return dispatch(saveCardEdit({ card: { publishedFields, ...(needsEmail && { email }) } }));
};
