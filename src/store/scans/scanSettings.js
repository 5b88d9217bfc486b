/** What the next scan is filed under and read with. */
import { getCalendarDate } from '@metwell/core/events/calendarDates';
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { chooseScript } from '../../domain/cardParser/chooseScript';
import { findDefaultEvent, rankEvents } from '../../domain/scans/rankEvents';
import { createRecord } from '../../sync/changes';
import { selectLanguage } from '../deviceSlice';
import { selectEvent, selectEvents } from '../events/eventCache';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectRecordsById } from '../recordSelectors';
import { combinedReducer } from '../rootReducer';
import { selectUser } from '../session/sessionSlice';
import { saveChanges } from '../sync/syncThunks';

// The position is kept in memory only, and is never stored or uploaded.
const scanSlice = createSlice({
  name: 'scan',
  initialState: { position: null, chosenScript: null },
  reducers: {
    positionFound: (state, { payload: position }) => ({ ...state, position }),
    scriptChosen: (state, { payload: chosenScript }) => ({ ...state, chosenScript }),
  },
  selectors: {
    selectPosition: (state) => state.position,
    selectChosenScript: (state) => state.chosenScript,
  },
}).injectInto(combinedReducer);

export const { scriptChosen } = scanSlice.actions;
export const { selectPosition } = scanSlice.selectors;

/** The script that the user chose, else the one that cards at `event` most likely use. */
export function selectScript(state, event) {
  return (
    scanSlice.selectors.selectChosenScript(state) ??
    chooseScript({ eventCountry: event?.country, locale: selectLanguage(state) })
  );
}

/** Today's date on this device. */
export function getToday({ clock, deviceLocale }) {
  return getCalendarDate(clock.getCurrentTime(), deviceLocale.getTimeZone());
}

const selectRankingContext = createSelector(
  [
    (state, today) => today,
    selectPosition,
    (state) => selectUser(state).region,
    (state) => selectRecordsById(state, 'attendance'),
  ],
  (today, position, region, attendanceById) => ({ today, position, region, attendanceById }),
);

export const selectRankedEvents = createSelector([selectEvents, selectRankingContext], rankEvents);
const selectDefaultEvent = createSelector([selectEvents, selectRankingContext], findDefaultEvent);

/** The event that the user chose today, else the likeliest one. Null is "no event". */
export function selectScanEvent(state, today) {
  const choice = selectLocalRecord(state, 'scanSettings', 'event');
  if (choice?.day !== today) return selectDefaultEvent(state, today);
  return selectEvent(state, choice.eventId) ?? null;
}

export const chooseScanEvent =
  (eventId) =>
  (dispatch, getState, { adapters }) =>
    dispatch(saveLocalRecords('scanSettings', [{ id: 'event', eventId, day: getToday(adapters) }]));

/** Creates an event of the user's own that takes place today, and resolves to its id. */
export const createEventFromName =
  (name) =>
  async (dispatch, getState, { adapters }) => {
    const today = getToday(adapters);
    const creation = createRecord('customEvents', {
      name,
      startDate: today,
      endDate: today,
      timeZone: adapters.deviceLocale.getTimeZone(),
      createdAt: adapters.clock.getCurrentTime().toISOString(),
    });
    await dispatch(saveChanges([creation]));
    return creation.id;
  };

/** Resolves to false if the position is unavailable; events are then ranked by the profile's region. */
export const locateDevice =
  ({ canPrompt }) =>
  async (dispatch, getState, { adapters: { location } }) => {
    try {
      if (!(await (canPrompt ? location.requestPermission() : location.hasPermission())))
        return false;
      dispatch(scanSlice.actions.positionFound(await location.getPosition()));
      return true;
    } catch {
      return false;
    }
  };
