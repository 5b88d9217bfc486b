import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { selectSessionErrorReason } from '../../store/session/sessionSlice';
import { restoreSession } from '../../store/startApp';

/** Shown while the account is being opened, or when its stored data cannot be read. */
export function StartupScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const errorReason = useSelector(selectSessionErrorReason);

  return (
    <Screen title={t('appName')} leading={null}>
      {errorReason ? (
        <ErrorState error={{ reason: errorReason }} onRetry={() => dispatch(restoreSession())} />
      ) : (
        <>
          <OfflineBanner message={t('startup.offline')} />
          <ListSkeleton />
        </>
      )}
    </Screen>
  );
}
