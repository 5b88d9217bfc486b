import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { useAdapters } from '../../hooks/useAdapters';

/** With a `granted` permission, the camera itself failed to start. */
export function CameraUnavailable({ permission, onRetry }) {
  const { t } = useTranslation('scan');
  const { browser } = useAdapters();
  const isDenied = permission !== 'granted';
  const canOpenSettings = isDenied && Platform.OS !== 'web';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-off-outline"
        isIllustrationOptional
        title={isDenied ? t('camera.deniedTitle') : t('camera.failedTitle')}
        message={isDenied ? t('camera.deniedMessage') : t('camera.failedMessage')}
        action={
          canOpenSettings
            ? { label: t('actions.openSettings'), onPress: browser.openSystemSettings }
            : { label: t('actions.retry'), onPress: onRetry }
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
