import { createApi } from '@reduxjs/toolkit/query/react';

import { callFunction } from '../services/callFunction';

async function baseQuery(request, { extra }) {
  try {
    return { data: (await request(extra.firebase)) ?? null };
  } catch (error) {
    if (!error.reason) throw error;
    return { error: { reason: error.reason, details: error.details } };
  }
}

/**
 * Server data that is not synced to the device. Each area adds endpoints with `injectEndpoints`.
 * An endpoint's `query` returns a request: a function of the Firebase client that calls a service.
 */
export const api = createApi({ baseQuery, endpoints: () => ({}) });

/** The `query` of an endpoint that passes its argument to the callable `name`. */
export function createCallableQuery(name, options) {
  return (data) => (firebase) => callFunction(firebase, name, data, options);
}
