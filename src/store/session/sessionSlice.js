import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', userId: null, user: null, errorReason: null },
  reducers: {
    sessionOpening: (state) => ({ ...state, status: 'loading' }),
    sessionOpened: (state, { payload: { userId, user } }) => ({
      status: 'signedIn',
      userId,
      user,
      errorReason: null,
    }),
    sessionClosed: (state, { payload: errorReason = null }) => ({
      status: 'signedOut',
      userId: null,
      user: null,
      errorReason,
    }),
    sessionFailed: (state, { payload: errorReason }) => ({
      ...state,
      status: 'failed',
      errorReason,
    }),
    /** Unmounts the signed-in screens before their data is removed. */
    sessionClosing: (state) => ({ ...state, status: 'loading' }),
    userChanged(state, { payload }) {
      state.user = { ...state.user, ...payload };
    },
  },
});

export const {
  sessionOpening,
  sessionOpened,
  sessionClosed,
  sessionClosing,
  sessionFailed,
  userChanged,
} = sessionSlice.actions;

/** @returns {'loading' | 'signedOut' | 'signedIn' | 'failed'} */
export const selectSessionStatus = (state) => state.session.status;
export const selectSessionErrorReason = (state) => state.session.errorReason;
export const selectUserId = (state) => state.session.userId;

/** The user document with its `id`. Signed-in screens and background tasks can rely on it. */
export const selectUser = (state) => state.session.user;

/** A provider can supply the name, so the region is what shows that the questions were answered. */
export const selectHasProfile = (state) => Boolean(selectUser(state)?.region);
