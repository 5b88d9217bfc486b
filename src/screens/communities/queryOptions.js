/** Communities have no listeners, so a screen reads again when it opens, and when the app or the connection returns. */
export const QUERY_OPTIONS = {
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
};
