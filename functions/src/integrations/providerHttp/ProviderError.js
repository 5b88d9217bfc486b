const KINDS_BY_STATUS = {
  401: 'unauthorized',
  404: 'notFound',
  408: 'unavailable',
  429: 'rateLimited',
};

/**
 * A failed request to a CRM, a contact provider or a store. `kind` is one of:
 * - `unauthorized`: the access token was refused; `revoked`: the refresh token was refused too
 * - `rateLimited`, `unavailable`: transient; after `unavailable` the outcome is unknown
 * - `notFound`, `duplicate` (with `existingId`), `rejected`: a retry would fail again
 *
 * `reason` is the provider's own text. It can quote contact details, so it is never logged.
 */
export class ProviderError extends Error {
  constructor({ kind, reason = '', retryAfterMs = 0, existingId = null }) {
    super(`Provider request failed with kind "${kind}"`);
    Object.assign(this, { name: 'ProviderError', kind, reason, retryAfterMs, existingId });
  }

  get isTransient() {
    return this.kind === 'rateLimited' || this.kind === 'unavailable';
  }
}

export function getErrorKind(httpStatus) {
  return KINDS_BY_STATUS[httpStatus] ?? (httpStatus >= 500 ? 'unavailable' : 'rejected');
}

/** A `catch` handler that maps a missing record to null. */
export function ignoreNotFound(error) {
  if (error.kind === 'notFound') return null;
  throw error;
}

/** A `catch` handler for a request that got no complete response. */
export function throwUnavailable() {
  throw new ProviderError({ kind: 'unavailable' });
}
