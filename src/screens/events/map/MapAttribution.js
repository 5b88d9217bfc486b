import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';

const STREET_CREDITS = {
  openMapTiles: 'https://openmaptiles.org/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
};
const REGIONAL_CREDITS = {
  naturalEarth: 'https://www.naturalearthdata.com/',
  geoNames: 'https://www.geonames.org/',
};

/** Keeps its height while `map` is loading, so that the map above it is laid out once. */
export function MapAttribution({ map }) {
  const { t } = useTranslation('events');
  const { run: openUrl } = useAsyncAction(useAdapters().browser.openUrl);
  if (!map) return <View style={styles.credits} />;
  return (
    <View style={styles.credits}>
      {Object.entries(map.isRegional ? REGIONAL_CREDITS : STREET_CREDITS).map(([name, url]) => (
        <Touchable key={name} role="link" onPress={() => openUrl(url)} style={styles.link}>
          <Text variant="small" weight={500} color="textSecondary" style={styles.text}>
            {t(`map.credits.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: TOUCH_TARGET,
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  link: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  text: { fontSize: 10, textDecorationLine: 'underline' },
});
