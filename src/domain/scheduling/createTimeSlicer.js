const SLICE_DURATION_MS = 8;

/**
 * Returns a `yieldControl` function for long computations. Awaiting it gives the event loop a turn
 * once a slice has elapsed, and throws once the optional `signal` is aborted.
 */
export function createTimeSlicer(signal) {
  let deadline = Date.now() + SLICE_DURATION_MS;
  return async function yieldControl() {
    if (Date.now() >= deadline) {
      await new Promise((resolve) => setTimeout(resolve));
      deadline = Date.now() + SLICE_DURATION_MS;
    }
    if (signal?.aborted) throw new Error('The computation was aborted through its signal');
  };
}
