import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** The device APIs that the entry point handed to the app, and its `siteUrl` setting. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
