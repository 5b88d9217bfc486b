import { throwUnavailable } from './ProviderError.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** `fetch` with a timeout. It follows no redirect, which could take credentials to another host. */
export function fetchFromProvider(url, options) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return fetch(url, { ...options, redirect: 'error', signal }).catch(throwUnavailable);
}
