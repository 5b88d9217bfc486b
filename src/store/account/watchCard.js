import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { loadCardUrl, selectCardUrl } from './cardLink';
import { selectCardOwner } from './ownCard';

/** Resolves to the status from `watchConnectivity.sendCard`, or to 'failed'. */
export const sendCardToWatch =
  () =>
  async (dispatch, getState, { adapters }) => {
    const card = { name: selectCardOwner(getState()).name, url: await dispatch(loadCardUrl()) };
    const status = await adapters.watchConnectivity.sendCard(card).catch(() => 'failed');
    if (status === 'sent') await dispatch(saveLocalRecords('ownCard', [{ id: 'watch', ...card }]));
    return status;
  };

export function selectIsWatchCardStale(state) {
  const sentCard = selectLocalRecord(state, 'ownCard', 'watch');
  const url = selectCardUrl(state);
  if (!sentCard || !url) return false;
  return sentCard.url !== url || sentCard.name !== selectCardOwner(state).name;
}

/** Keeps a watch from showing the code of a revoked link. */
export const refreshWatchCard = () => async (dispatch, getState) => {
  if (selectIsWatchCardStale(getState())) await dispatch(sendCardToWatch());
};
