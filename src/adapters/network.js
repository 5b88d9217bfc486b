import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third-party host. Sync's own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change. Returns the function that unsubscribes. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
