const BACKOFF_DELAYS_MS = [1_000, 4_000, 16_000];
const MAX_RETRY_AFTER_MS = 60_000;

/** A Retry-After above one minute means that an hourly or daily quota is used up. */
export function isQuotaExhausted(error) {
  return error.retryAfterMs > MAX_RETRY_AFTER_MS;
}

/**
 * Runs `operation`, and up to three more times after a transient ProviderError. Before each retry,
 * `sleep` receives the backoff delay or the error's `retryAfterMs`, whichever is longer.
 */
export async function retryTransientErrors(operation, sleep) {
  for (const backoffDelayMs of BACKOFF_DELAYS_MS) {
    try {
      return await operation();
    } catch (error) {
      if (!error.isTransient || isQuotaExhausted(error)) throw error;
      await sleep(Math.max(backoffDelayMs, error.retryAfterMs));
    }
  }
  return operation();
}
