import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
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
  const isDenied = permission !== null && permission !== 'granted';
  const settingsAction = { label: t('actions.openSettings'), onPress: browser.openSystemSettings };

  function handleCode(payload) {
    const result = compareFingerprintCode(payload, fingerprint);
    if (result !== 'unrelated') onResult(result === 'match');
  }

  return (
    <Sheet title={t('fingerprint.scan')} onClose={onClose}>
      {isDenied ? (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message={t('fingerprint.cameraDenied')}
          action={settingsAction}
        />
      ) : (
        <>
          <View style={styles.preview}>{permission && <camera.Preview onCode={handleCode} />}</View>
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
