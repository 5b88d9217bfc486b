import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 25_000;

/** The SDKs report a lost connection as `unknown` (Firestore) or `internal` (callables). */
const REASONS_BY_CODE = {
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
  unknown: 'unreachable',
  'invalid-argument': 'refused',
  'permission-denied': 'refused',
};

/** A failed request. `reason` is a key under `errors` in the app's strings. */
export class RequestError extends Error {
  constructor(reason, cause) {
    super(`Request failed with reason ${reason}: ${cause.message}`, { cause });
    this.name = 'RequestError';
    this.reason = reason;
    this.details = cause.details ?? {};
  }
}

export function convertError(error) {
  if (error instanceof RequestError) return error;
  if (error.name === 'TimeoutError') return new RequestError('unreachable', error);
  return new RequestError(
    error.details?.reason ?? REASONS_BY_CODE[error.code] ?? 'unexpected',
    error,
  );
}

/**
 * Awaits an SDK call and rejects with a `RequestError`. After `unreachable` the outcome is unknown:
 * the request may still have been carried out.
 */
export async function awaitRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs });
  } catch (error) {
    throw convertError(error);
  }
}
