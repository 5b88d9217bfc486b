import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAdapters } from '../hooks/useAdapters';
import { sessionOpening } from '../store/session/sessionSlice';
import { startApp } from '../store/startApp';

/**
 * Runs the app while this instance holds the lock on the stored data.
 * @returns {{ lockState: 'waiting' | 'held' | 'lost', takeOver: Function }}
 */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { appLock } = useAdapters();
  const [lockState, setLockState] = useState('waiting');
  const isLost = lockState === 'lost';

  useEffect(() => {
    if (isLost) return undefined;
    let stopApp;
    const releaseLock = appLock.acquire({
      onAcquired() {
        dispatch(sessionOpening());
        stopApp = dispatch(startApp());
        setLockState('held');
      },
      onTakeover: () => setLockState('lost'),
    });
    return () => {
      stopApp?.();
      releaseLock();
    };
  }, [appLock, dispatch, isLost]);

  return { lockState, takeOver: () => setLockState('waiting') };
}
