import { callFunction } from '../../services/callFunction';
import { removeLocalRecords, saveLocalRecords, selectLocalRecord } from '../localRecords';

/** The card's URL as last seen by this device, or undefined. */
export const selectCardUrl = (state) => selectLocalRecord(state, 'ownCard', 'link')?.url;

const requestCardUrl =
  (functionName) =>
  async (dispatch, getState, { firebase }) => {
    const { url } = await callFunction(firebase, functionName);
    await dispatch(saveLocalRecords('ownCard', [{ id: 'link', url }]));
    return url;
  };

/** Also picks up a link that another device has replaced. */
export const refreshCardUrl = () => requestCardUrl('getCardLink');

export const loadCardUrl = () => async (dispatch, getState) =>
  selectCardUrl(getState()) ?? dispatch(refreshCardUrl());

/** The stored URL goes first: if the answer is lost, the old link may be revoked all the same. */
export const replaceCardUrl = () => async (dispatch) => {
  await dispatch(removeLocalRecords('ownCard', ['link']));
  await dispatch(requestCardUrl('replaceCardLink'));
};

/** @param {'apple' | 'google'} wallet */
export const openWalletPass =
  (wallet) =>
  async (dispatch, getState, { adapters, firebase }) => {
    const { url } = await callFunction(firebase, 'createWalletPass', { wallet });
    await adapters.browser.openUrl(url);
  };
