import { configureStore } from '@reduxjs/toolkit';

import { api } from './api';
import { rootReducer } from './rootReducer';

/** Thunks receive `{ adapters, firebase, i18n, navigationRef, session, subscribe }` as their third argument. */
export function createStore({ adapters, firebase, i18n, navigationRef }) {
  const session = { userId: null, accountStorage: null, syncEngine: null, stopFunctions: [] };
  const subscribe = (listener) => store.subscribe(listener);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { adapters, firebase, i18n, navigationRef, session, subscribe } },
        // These checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}
