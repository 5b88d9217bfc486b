const LOCK_NAME = 'metwell/app';
const takeoverChannel = new BroadcastChannel(LOCK_NAME);

/** Lets one tab at a time use the stored data and its upload queue. */
export const appLock = {
  /**
   * Asks the tab that holds the lock to give it up, and calls `onAcquired` once it has.
   * `onTakeover` is called when another tab asks in turn. Returns the function that releases the lock.
   */
  acquire({ onAcquired, onTakeover }) {
    const controller = new AbortController();
    const { signal } = controller;
    takeoverChannel.addEventListener('message', onTakeover, { signal });
    takeoverChannel.postMessage('takeover');
    navigator.locks.request(LOCK_NAME, async () => {
      if (signal.aborted) return;
      onAcquired();
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    });
    return () => controller.abort();
  },
};
