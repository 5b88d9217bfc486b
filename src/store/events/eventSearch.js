/** The latest search is a local record, so that its results stay readable offline. */
import { SEARCH_USAGE_ID } from '@metwell/core/events/searchAllowance';
import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { callFunction } from '../../services/callFunction';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectRecord } from '../recordSelectors';
import { cacheEvents, selectEventsById } from './eventCache';
import { cacheMemberAttendees } from './knownAttendees';

/** @returns {{ searchId, region, sector, eventIds, nextCursor, usage } | undefined} */
export const selectLatestSearch = (state) => selectLocalRecord(state, 'eventSearches', 'latest');

export const selectSearchResults = createSelector(
  [selectLatestSearch, selectEventsById],
  (search, eventsById) => compact(search?.eventIds.map((id) => eventsById[id])),
);

/** The newer of the synced counter and the one in the latest response, which arrives first. */
export function selectSearchUsage(state) {
  const usages = compact([
    selectRecord(state, 'usage', SEARCH_USAGE_ID),
    selectLatestSearch(state)?.usage,
  ]);
  return sortBy(usages, 'weekStart', 'searches').at(-1);
}

const downloadPage =
  (request) =>
  async (dispatch, getState, { firebase }) => {
    const { events, memberAttendees, nextCursor, usage } = await callFunction(
      firebase,
      'searchEvents',
      request,
    );
    const eventIds = events.map((event) => event.id);
    await dispatch(cacheEvents(events));
    await dispatch(
      cacheMemberAttendees(eventIds.map((id) => ({ id, contactIds: memberAttendees[id] ?? [] }))),
    );
    return { eventIds, nextCursor, usage };
  };

const saveSearch = (search) => saveLocalRecords('eventSearches', [{ ...search, id: 'latest' }]);

/** @param {{ searchId: string, region: string, sector: string | null }} query */
export const searchEvents = (query) => async (dispatch) => {
  await dispatch(saveSearch({ ...query, ...(await dispatch(downloadPage(query))) }));
};

export const loadNextResults = () => async (dispatch, getState) => {
  const search = selectLatestSearch(getState());
  const { searchId, region, sector, nextCursor } = search;
  const page = await dispatch(downloadPage({ searchId, region, sector, cursor: nextCursor }));
  const isSuperseded = selectLatestSearch(getState()) !== search;
  if (isSuperseded) return;
  await dispatch(
    saveSearch({ ...search, ...page, eventIds: union(search.eventIds, page.eventIds) }),
  );
};
