import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { compareFingerprintCode } from '../../../domain/encryption/fingerprint';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { DARK_COLORS, RADIUS } from '../../../theme/tokens';

/** Calls `onResult(isMatch)` for the first fingerprint code in view. Other codes are ignored. */
export function ScanFingerprintSheet({ fingerprint, onResult, onClose }) {
  const { t } = useTranslation('messages');
  const { browser, camera } = useAdapters();
  const { permission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isDenied = permission !== null && permission !== 'granted';
  const settingsAction = { label: t('actions.openSettings'), onPress: browser.openSystemSettings };
  const retryAction = { label: t('actions.retry'), onPress: () => setHasCameraFailed(false) };

  function handleCode(payload) {
    const result = compareFingerprintCode(payload, fingerprint);
    if (result !== 'unrelated') onResult(result === 'match');
  }

  return (
    <Sheet title={t('fingerprint.scan')} onClose={onClose}>
      {isDenied || hasCameraFailed ? (
        <EmptyState
          isIllustrationOptional
          icon="camera-off-outline"
          title={isDenied ? t('scan:camera.deniedTitle') : t('scan:camera.failedTitle')}
          message={t('fingerprint.cameraDenied')}
          action={isDenied ? settingsAction : retryAction}
        />
      ) : (
        <>
          <View style={styles.preview}>
            {permission && (
              <camera.Preview onCode={handleCode} onError={() => setHasCameraFailed(true)} />
            )}
          </View>
          <Text color="textSecondary" align="center">
            {t('fingerprint.scanHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.background,
  },
});
