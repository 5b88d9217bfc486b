import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapButton } from '../../components/MapButton';

const ZOOM_STEP = 1.6;

/** The alternative to pinching. `style` positions the pair. */
export function ZoomButtons({ onZoom, style }) {
  const { t } = useTranslation('events');
  return (
    <View style={[styles.buttons, style]}>
      <MapButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
      <MapButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', pointerEvents: 'box-none' } });
