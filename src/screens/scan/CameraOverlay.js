import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, OfflineBanner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { DARK_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { EdgeGuide } from './EdgeGuide';

function Hint({ capture, idleHint }) {
  const { t } = useTranslation('scan');
  const isShortLayout = useIsShortLayout();

  return (
    <View style={styles.hint}>
      <Text variant="label" align="center">
        {capture.isReading ? t('camera.reading') : idleHint}
      </Text>
      {capture.isReading && (
        <ProgressBar fraction={capture.progress} label={t('camera.reading')} color="accent" />
      )}
      {!isShortLayout && (
        <View style={styles.privacy}>
          <Icon name="lock" size={14} />
          <Text variant="small" weight={500} color="primary" style={styles.privacyText}>
            {t('camera.privacy')}
          </Text>
        </View>
      )}
    </View>
  );
}

/** What is drawn over the preview. A `problem` takes the place of the hint. */
export function CameraOverlay({ capture, problem, idleHint, children }) {
  const isShortLayout = useIsShortLayout();
  return (
    <View style={styles.overlay}>
      <View style={styles.top}>{children}</View>
      <View style={styles.center}>
        <EdgeGuide />
      </View>
      {!isShortLayout && <OfflineBanner />}
      {problem && !capture.isReading ? (
        <Banner tone="error" icon="alert-circle-outline" message={problem} />
      ) : (
        <Hint capture={capture} idleHint={idleHint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
  },
  top: { alignItems: 'center' },
  center: { flex: 1, justifyContent: 'center' },
  hint: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: DARK_COLORS.backdrop,
  },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  privacyText: { flexShrink: 1 },
});
