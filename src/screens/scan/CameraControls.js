import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionTile } from '../../components/ActionTile';
import { Touchable } from '../../components/Touchable';
import { DARK_COLORS, RADIUS } from '../../theme/tokens';

export function CameraControls({ capture, isCameraOn, onTypeInstead }) {
  const { t } = useTranslation('scan');
  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        <ActionTile
          icon="image-multiple"
          label={t('camera.photos')}
          isDisabled={capture.isReading}
          onPress={capture.pickPhoto}
        />
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={capture.isReading}
        isDisabled={!isCameraOn}
        onPress={capture.captureFrame}
        style={styles.shutter}
      >
        <View style={styles.shutterCore}>
          {capture.isReading && <ActivityIndicator aria-hidden color={DARK_COLORS.navy} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {onTypeInstead && (
          <ActionTile icon="keyboard" label={t('camera.type')} onPress={onTypeInstead} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: 380 },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: 88,
    height: 88,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: DARK_COLORS.accent,
  },
  shutterCore: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.onHero,
  },
});
