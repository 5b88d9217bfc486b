/** Communities have no listeners, so a screen reads again when it opens and when the connection returns. */
export const QUERY_OPTIONS = { refetchOnMountOrArgChange: true, refetchOnReconnect: true };
