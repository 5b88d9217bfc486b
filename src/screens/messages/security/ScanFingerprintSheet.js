import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { compareFingerprintCode } from '../../../domain/encryption/fingerprint';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { DARK_COLORS, RADIUS } from '../../../theme/tokens';

/** Calls `onResult(isMatch)` for the first fingerprint code in view. Other codes are ignored. */
function FingerprintScanner({ fingerprint, onResult }) {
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

  if (isDenied || hasCameraFailed) {
    return (
      <EmptyState
        isIllustrationOptional
        icon="camera-off-outline"
        title={isDenied ? t('scan:camera.deniedTitle') : t('scan:camera.failedTitle')}
        message={t('fingerprint.cameraDenied')}
        action={isDenied ? settingsAction : retryAction}
      />
    );
  }
  return (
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
  );
}

/** Closes on a match, and explains a mismatch. Both call `onResult(isMatch)`. */
export function ScanFingerprintSheet({ fingerprint, onResult, onClose }) {
  const { t } = useTranslation('messages');
  const [hasMismatch, setHasMismatch] = useState(false);

  function handleResult(isMatch) {
    if (isMatch) onClose();
    else setHasMismatch(true);
    onResult(isMatch);
  }

  return (
    <Sheet
      title={t('fingerprint.scan')}
      onClose={onClose}
      footer={
        hasMismatch && <Button label={t('actions.retry')} onPress={() => setHasMismatch(false)} />
      }
    >
      {hasMismatch ? (
        <Banner tone="error" icon="shield-alert-outline" message={t('fingerprint.mismatch')} />
      ) : (
        <FingerprintScanner fingerprint={fingerprint} onResult={handleResult} />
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
