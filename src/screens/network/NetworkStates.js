import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { DownloadGate } from '../../components/DownloadGate';
import { EmptyState } from '../../components/EmptyState';
import { useBottomInset } from '../../hooks/useBottomInset';
import { selectContacts } from '../../store/recordSelectors';
import { selectHasDownloaded } from '../../store/sync/syncSelectors';
import { SPACING } from '../../theme/tokens';

/**
 * Shows `children` once there are contacts, and otherwise the loading, error or empty state. The
 * skeleton is painted first, so the tap that opens a large network is answered at once.
 */
export function NetworkStates({ skeleton, emptyState, children }) {
  const { t } = useTranslation('network');
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const hasContacts = useSelector((state) => selectContacts(state).length > 0);
  const hasPainted = useDeferredValue(true, false);

  if (hasDownloaded && hasContacts && hasPainted) return children;

  const scanAction = {
    label: t('scanCard'),
    icon: 'credit-card-scan-outline',
    onPress: () => navigation.navigate('Scan'),
  };
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <DownloadGate skeleton={skeleton}>
        {hasContacts ? skeleton : <EmptyState {...emptyState} action={scanAction} />}
      </DownloadGate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
