import { useDispatch } from 'react-redux';

import { synchronize } from '../store/sync/syncThunks';
import { useAsyncAction } from './useAsyncAction';

/** The pull-to-refresh props of a list or a `RefreshControl`. `reload` defaults to a synchronization. */
export function useRefresh(reload) {
  const dispatch = useDispatch();
  const { run, isPending } = useAsyncAction(reload ?? (() => dispatch(synchronize())));
  return { refreshing: isPending, onRefresh: run };
}
