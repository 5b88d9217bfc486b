import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { FORM_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { useEventText } from '../useEventText';
import { getExternalMapUrl } from './getExternalMapUrl';
import { InteractiveMap } from './InteractiveMap';
import { MapAttribution } from './MapAttribution';
import { useVenueMap } from './useVenueMap';

const SPOKEN_NAME_COUNT = 3;

function listNearestNames({ labels }) {
  const names = sortBy(labels, ({ x, y }) => Math.hypot(x, y)).map((label) => label.text);
  return uniq(names).slice(0, SPOKEN_NAME_COUNT);
}

function MapArea({ event, map }) {
  const { t } = useTranslation('events');
  const { formatCityName, formatVenue } = useEventText();
  const [size, handleLayout] = useLayoutSize();
  const nearby = map && listNearestNames(map).join(', ');

  return (
    <View testID="map-area" onLayout={handleLayout} style={styles.map}>
      {map && size ? (
        <InteractiveMap
          key={`${size.width}x${size.height}`}
          map={map}
          size={size}
          label={t(nearby ? 'map.labelWithNearby' : 'map.label', {
            venue: formatVenue(event),
            nearby,
          })}
          pinLabel={map.isRegional && formatCityName(event)}
        />
      ) : (
        <Skeleton style={styles.map}>
          <SkeletonBlock height="100%" radius={0} />
        </Skeleton>
      )}
    </View>
  );
}

/** `route.params.event` is a whole event, because one from a chat is not on this device. */
export function StreetMapScreen({ route }) {
  const { event } = route.params;
  const { t } = useTranslation('events');
  const { formatSummary } = useEventText();
  const { run: openUrl } = useAsyncAction(useAdapters().browser.openUrl);
  const { map, error, retryLoading } = useVenueMap(event);

  const footer = (
    <View style={styles.footer}>
      <MapAttribution map={map} />
      <View style={styles.venue}>
        {Boolean(event.venueName) && <Text variant="section">{event.venueName}</Text>}
        <Text variant="caption" color="textSecondary">
          {formatSummary(event)}
        </Text>
      </View>
      <Button
        icon="map-outline"
        label={t('map.openExternal')}
        onPress={() => openUrl(getExternalMapUrl(event))}
      />
    </View>
  );

  return (
    <Screen title={event.name} isScrollable={false} maxWidth="100%" footer={footer}>
      {map?.isRegional && (
        <View style={styles.notice}>
          <Badge
            icon="information-outline"
            label={t(event.isApproximate ? 'map.approximate' : 'map.regional')}
          />
        </View>
      )}
      {error ? (
        <ErrorState error={error} onRetry={retryLoading} />
      ) : (
        <MapArea event={event} map={map} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  notice: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH, gap: SPACING.sm },
  venue: { marginBottom: SPACING.sm },
});
