import { useNavigation, usePreventRemove } from '@react-navigation/native';
import compact from 'lodash/compact';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { ErrorBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Illustration } from '../../../components/Illustration';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { importContacts } from '../../../store/contacts/importContacts';
import { FORM_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { ImportPreview } from './ImportPreview';
import { useUndoImport } from './useUndoImport';

function ImportResult({ entries, onUndone }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const undo = useUndoImport(onUndone);
  const mergedCount = entries.filter(({ contactId }) => contactId).length;
  const addedCount = entries.length - mergedCount;
  const [title, message] = compact([
    addedCount > 0 && t('import.added', { count: addedCount }),
    mergedCount > 0 && t('import.merged', { count: mergedCount }),
  ]);
  const showContacts = () => navigation.navigate('Tabs', { screen: 'Connect' }, { pop: true });

  return (
    <EmptyState
      icon="check-bold"
      title={title}
      message={message}
      action={{ label: t('import.showContacts'), onPress: showContacts }}
      secondaryAction={
        addedCount > 0 && { label: t('import.undo'), isLoading: undo.isPending, onPress: undo.run }
      }
    />
  );
}

function ImportProgress({ savedCount, totalCount }) {
  const { t } = useTranslation('contacts');
  const label = t('import.progress', { savedCount, totalCount });
  return (
    <View style={styles.progress}>
      <Illustration icon="tray-arrow-down" />
      <Text variant="section" align="center">
        {label}
      </Text>
      <ProgressBar fraction={savedCount / totalCount} label={label} />
    </View>
  );
}

/** Preview, progress and result. `source` is `{ sourceName }` with a file's `bytes` or an account's `entries`. */
export function ImportFlow({ source, onCancel }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const [plan, setPlan] = useState(null);
  const [savedCount, setSavedCount] = useState(0);

  const saving = useAsyncAction(
    async (confirmedPlan) => {
      const { entries, ...options } = confirmedPlan;
      setPlan(confirmedPlan);
      await dispatch(
        importContacts(entries, {
          ...options,
          sourceName: source.sourceName,
          savedCount,
          onProgress: setSavedCount,
        }),
      );
      haptics.signalSuccess();
    },
    { isErrorInline: true },
  );
  // Leaving would hide a failure, and let a second import start beside this one.
  usePreventRemove(saving.isPending, noop);

  if (!plan) return <ImportPreview source={source} onConfirm={saving.run} onCancel={onCancel} />;
  return (
    <Screen
      title={t('import.title')}
      leading={saving.isPending ? null : 'back'}
      maxWidth={FORM_MAX_WIDTH}
    >
      <ErrorBanner error={saving.error} onRetry={() => saving.run(plan)} />
      {saving.isPending || saving.error ? (
        <ImportProgress savedCount={savedCount} totalCount={plan.entries.length} />
      ) : (
        <ImportResult entries={plan.entries} onUndone={onCancel} />
      )}
    </Screen>
  );
}

/** Params: `{ sourceName, entries }`. See `parseContactEntries`. */
export function ImportPreviewScreen({ navigation, route }) {
  return <ImportFlow source={route.params} onCancel={navigation.goBack} />;
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
