/** A phone runs one instance of the app, so the lock is always free. */
export const appLock = {
  acquire({ onAcquired }) {
    onAcquired();
    return () => {};
  },
};
