import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../hooks/useAsyncAction';
import {
  selectHasDownloaded,
  selectIsOffline,
  selectSyncErrorReason,
} from '../store/sync/syncSelectors';
import { synchronize } from '../store/sync/syncThunks';
import { ErrorState } from './ErrorState';

const selectErrorReason = (state) =>
  selectIsOffline(state) ? 'unreachable' : selectSyncErrorReason(state);

/** Shows `children` once the account's records are on the device; before that, `skeleton` or the error. */
export function DownloadGate({ skeleton, offlineMessage, children }) {
  const dispatch = useDispatch();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const reason = useSelector(selectErrorReason);
  const retry = useAsyncAction(() => dispatch(synchronize()), { isErrorInline: true });

  if (hasDownloaded) return children;
  if (!reason || retry.isPending) return skeleton;
  return <ErrorState error={{ reason }} offlineMessage={offlineMessage} onRetry={retry.run} />;
}
