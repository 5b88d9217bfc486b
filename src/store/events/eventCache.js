/** The catalogue events that the device keeps, so that the picker and contacts show them offline. */
import { createSelector } from '@reduxjs/toolkit';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';

import { callFunction } from '../../services/callFunction';
import { readDocument } from '../../services/documents';
import { saveLocalRecords, selectLocalRecord, selectLocalRecordsById } from '../localRecords';
import {
  selectContacts,
  selectInteractions,
  selectRecords,
  selectRecordsById,
} from '../recordSelectors';
import { selectUserId } from '../session/sessionSlice';
import { startWorkerTask } from '../startWorkerTask';

const CURRENT_EVENTS_MAX_AGE_MS = 12 * 60 * 60 * 1000;
const CONCURRENT_READ_COUNT = 10;

export const cacheEvents = (events) => saveLocalRecords('events', events);

/** Cached catalogue events, and the user's own, which have `isCustom`. */
export const selectEventsById = createSelector(
  [
    (state) => selectLocalRecordsById(state, 'events'),
    (state) => selectRecordsById(state, 'customEvents'),
  ],
  (catalogueEvents, customEvents) => ({
    ...catalogueEvents,
    ...mapValues(customEvents, (event) => ({ ...event, isCustom: true })),
  }),
);

export const selectEvents = createSelector([selectEventsById], Object.values);
export const selectEvent = (state, eventId) => selectEventsById(state)[eventId];

const collectEventIds = (records) => [...new Set(records.map(({ eventId }) => eventId))];

const selectMissingEventIds = createSelector(
  [
    createSelector([selectContacts], collectEventIds),
    createSelector([selectInteractions], collectEventIds),
    (state) => selectRecords(state, 'attendance'),
    selectEventsById,
  ],
  (contactEventIds, meetingEventIds, attendance, eventsById) => {
    const eventIds = new Set([
      ...contactEventIds,
      ...meetingEventIds,
      ...attendance.map(({ id }) => id),
    ]);
    return [...eventIds].filter((eventId) => eventId && !eventsById[eventId]);
  },
);

const downloadMissingEvents =
  () =>
  async (dispatch, getState, { firebase }) => {
    for (const eventIds of chunk(selectMissingEventIds(getState()), CONCURRENT_READ_COUNT)) {
      const events = await Promise.all(
        eventIds.map((id) => readDocument(firebase, `events/${id}`)),
      );
      if (events.some(Boolean)) await dispatch(cacheEvents(events.filter(Boolean)));
    }
  };

/** Downloads the events around today, unless the device did so recently. */
export const refreshCurrentEvents =
  () =>
  async (dispatch, getState, { adapters, firebase }) => {
    const currentTime = adapters.clock.getCurrentTime();
    const lastRefresh = selectLocalRecord(getState(), 'refreshTimes', 'currentEvents');
    if (lastRefresh && Math.abs(currentTime - new Date(lastRefresh.at)) < CURRENT_EVENTS_MAX_AGE_MS)
      return;

    const { events } = await callFunction(firebase, 'listCurrentEvents');
    await dispatch(cacheEvents(events));
    await dispatch(
      saveLocalRecords('refreshTimes', [{ id: 'currentEvents', at: currentTime.toISOString() }]),
    );
  };

const selectMissingEventsKey = (state) => selectMissingEventIds(state).join();

export const eventCacheTasks = [
  () => startWorkerTask(selectUserId, refreshCurrentEvents),
  () => startWorkerTask(selectMissingEventsKey, downloadMissingEvents),
];
