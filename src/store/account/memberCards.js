/**
 * The queue of scanned member codes. An entry is `{ id, meeting, contactId, isUnavailable? }`, where
 * `id` is the link's token. It first becomes a contact, which the server then links to the member.
 */
import { callFunction } from '../../services/callFunction';
import { api, createCallableQuery } from '../api';
import { removeLocalRecords, saveLocalRecords } from '../localRecords';
import { synchronize } from '../sync/syncThunks';
import { saveMemberContact } from './receivedCards';
import { selectQueuedMemberCards } from './receivedCardSelectors';

const PERMANENT_LINK_REASONS = ['linkUnavailable', 'contactNotFound'];

export const { useReadMemberCardQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    readMemberCard: build.query({
      query: createCallableQuery('readMemberCard'),
      keepUnusedDataFor: 0,
    }),
  }),
});

const saveEntry = (entry) => saveLocalRecords('memberCards', [entry]);
export const removeMemberCard = (token) => removeLocalRecords('memberCards', [token]);

/** Resolves to the contact's id, or to null if there is no `memberCard` yet because the device is offline. */
export const addMemberCard =
  ({ token, memberCard, meeting: meetingValues }) =>
  async (dispatch, getState, { adapters }) => {
    const meeting = { ...meetingValues, metAt: adapters.clock.getCurrentTime().toISOString() };
    const contactId = memberCard ? await dispatch(saveMemberContact(memberCard, meeting)) : null;
    await dispatch(saveEntry({ id: token, meeting, contactId }));
    return contactId;
  };

const createContact =
  (entry) =>
  async (dispatch, getState, { firebase }) => {
    try {
      const memberCard = await callFunction(firebase, 'readMemberCard', { token: entry.id });
      const contactId = await dispatch(saveMemberContact(memberCard, entry.meeting));
      await dispatch(saveEntry({ ...entry, contactId }));
    } catch (error) {
      if (error.reason !== 'linkUnavailable') throw error;
      await dispatch(saveEntry({ ...entry, isUnavailable: true }));
    }
  };

const linkContact =
  ({ id: token, contactId }) =>
  async (dispatch, getState, { firebase }) => {
    await dispatch(synchronize());
    try {
      await callFunction(firebase, 'linkMemberCard', { token, contactId });
    } catch (error) {
      if (!PERMANENT_LINK_REASONS.includes(error.reason)) throw error;
    }
    await dispatch(removeMemberCard(token));
  };

/** Advances each entry by one step. The changed queue schedules the next run. */
export const processMemberCards = () => async (dispatch, getState) => {
  const entries = selectQueuedMemberCards(getState()).filter((entry) => !entry.isUnavailable);
  for (const entry of entries)
    await dispatch(entry.contactId ? linkContact(entry) : createContact(entry));
};
