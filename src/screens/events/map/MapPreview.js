import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { useEventText } from '../useEventText';
import { MapAttribution } from './MapAttribution';
import { MapCanvas } from './MapCanvas';
import { useVenueMap } from './useVenueMap';
import { VenuePin } from './VenuePin';

const HEIGHT = 190;
const WIDE_HEIGHT = 260;
const VISIBLE_MAP_FRACTION = 0.8;
const EXPAND_ICON_AREA = { width: TOUCH_TARGET, height: TOUCH_TARGET, signY: -1 };

export function MapPreview({ event }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const { formatCityName } = useEventText();
  const [size, handleLayout] = useLayoutSize();
  const { map, error, retryLoading } = useVenueMap(event);
  if (error) return <ErrorBanner error={error} onRetry={retryLoading} />;

  return (
    <View>
      <View
        onLayout={handleLayout}
        style={[styles.preview, { height: isWideLayout ? WIDE_HEIGHT : HEIGHT }]}
      >
        {map && size && (
          <>
            <MapCanvas
              map={map}
              {...size}
              controlArea={EXPAND_ICON_AREA}
              scale={size.width / (2 * map.radius * VISIBLE_MAP_FRACTION)}
            />
            <VenuePin label={map.isRegional && formatCityName(event)} />
          </>
        )}
        <Touchable
          aria-label={t('map.open')}
          onPress={() => navigation.navigate('StreetMap', { event })}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.expand}>
            <Icon name="arrow-expand" size={16} />
          </View>
        </Touchable>
      </View>
      <MapAttribution map={map} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
  expand: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
