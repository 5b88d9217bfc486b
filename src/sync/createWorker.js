const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Runs `task` on request, never twice at once, and again with backoff for as long as it fails.
 * @param {Function} [onSettled] Receives each run's error, or null after a success.
 * @returns {{ run: Function, schedule: Function, stop: Function }} `run` resolves or rejects with a
 *   run that started after the call. `schedule` requests the same and leaves errors to the retry.
 */
export function createWorker(task, onSettled) {
  let currentRun = Promise.resolve();
  let nextRun = null;
  let retryTimer;
  let failureCount = 0;
  let isStopped = false;

  function settle(error) {
    if (isStopped) return;
    failureCount = error ? failureCount + 1 : 0;
    if (error) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(schedule, delayMs);
    }
    onSettled?.(error);
  }

  function startTask() {
    nextRun = null;
    clearTimeout(retryTimer);
    return isStopped ? undefined : task();
  }

  function run() {
    if (!nextRun) {
      nextRun = currentRun.then(startTask);
      currentRun = nextRun.then(() => settle(null), settle);
    }
    return nextRun;
  }

  function schedule() {
    run();
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, schedule, stop };
}
