/** State of the device rather than of an account. It outlasts sign-out. */
import { createSlice } from '@reduxjs/toolkit';

import { selectHasProfile, selectUser } from './session/sessionSlice';

export const PREFERENCES_KEY = 'metwell/preferences';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isConnected: true,
    systemLanguage: null,
    preferences: { language: null, appearance: 'system' },
  },
  reducers: {
    connectionChanged(state, { payload }) {
      state.isConnected = payload;
    },
    systemLanguageDetected(state, { payload }) {
      state.systemLanguage = payload;
    },
    preferencesChanged(state, { payload }) {
      Object.assign(state.preferences, payload);
    },
  },
});

export const { connectionChanged, systemLanguageDetected, preferencesChanged } =
  deviceSlice.actions;

/** @returns {'system' | 'light' | 'dark'} */
export const selectAppearance = (state) => state.device.preferences.appearance;

/** The language chosen on this device, else the one in a completed profile, else the system's. */
export function selectLanguage(state) {
  const profileLanguage = selectHasProfile(state) ? selectUser(state).locale : null;
  return state.device.preferences.language ?? profileLanguage ?? state.device.systemLanguage;
}

/** @param {{ language?: string, appearance?: string }} values */
export const savePreferences =
  (values) =>
  (dispatch, getState, { adapters }) => {
    dispatch(preferencesChanged(values));
    return adapters.storage.setItem(PREFERENCES_KEY, JSON.stringify(getState().device.preferences));
  };
