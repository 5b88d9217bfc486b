import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { selectContacts } from '../../store/recordSelectors';
import {
  selectHasDownloaded,
  selectIsOffline,
  selectSyncErrorReason,
} from '../../store/sync/syncSelectors';
import { synchronize } from '../../store/sync/syncThunks';
import { SPACING } from '../../theme/tokens';

const selectErrorReason = (state) =>
  selectIsOffline(state) ? 'unreachable' : selectSyncErrorReason(state);

/**
 * Shows `children` once there are contacts, and otherwise the loading, error or empty state. The
 * skeleton is painted first, so the tap that opens a large network is answered at once.
 */
export function NetworkStates({ skeleton, emptyState, children }) {
  const { t } = useTranslation('network');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const paddingBottom = useBottomInset();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const hasContacts = useSelector((state) => selectContacts(state).length > 0);
  const errorReason = useSelector(selectErrorReason);
  const hasPainted = useDeferredValue(true, false);
  const retry = useAsyncAction(() => dispatch(synchronize()));

  if (hasDownloaded && hasContacts && hasPainted) return children;

  function renderState() {
    if (!hasDownloaded && errorReason)
      return <ErrorState error={{ reason: errorReason }} onRetry={retry.run} />;
    if (!hasDownloaded || hasContacts) return skeleton;
    const action = {
      label: t('scanCard'),
      icon: 'credit-card-scan-outline',
      onPress: () => navigation.navigate('Scan'),
    };
    return <EmptyState {...emptyState} action={action} />;
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {renderState()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
