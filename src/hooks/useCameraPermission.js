import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './useAdapters';

/**
 * Asks for the camera on first use, and checks again when the user returns from Settings.
 * @returns {{ permission: null | 'granted' | 'denied' | 'blocked', requestPermission: Function }}
 */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    async function checkPermission() {
      const current = await camera.getPermission();
      setPermission(current === 'undetermined' ? await camera.requestPermission() : current);
    }
    const refresh = () => checkPermission().catch(() => setPermission('denied'));

    refresh();
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && refresh(),
    );
    return () => subscription.remove();
  }, [camera]);

  return {
    permission,
    requestPermission: async () => setPermission(await camera.requestPermission()),
  };
}
