import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { BROWSER_TEXT_SCALE } from '../../../components/browserTextScale';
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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!map) return <View style={styles.credits} />;

  const credits = Object.entries(map.isRegional ? REGIONAL_CREDITS : STREET_CREDITS).map(
    ([name, url]) => ({
      icon: 'open-in-new',
      label: t(`map.credits.${name}`),
      onPress: () => openUrl(url),
    }),
  );
  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.credits}>
        <Text weight={500} color="textSecondary" style={styles.text}>
          {credits.map(({ label }) => label).join(' · ')}
        </Text>
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('map.creditsTitle')}
        actions={credits}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  credits: { justifyContent: 'center', minHeight: TOUCH_TARGET, marginVertical: -SPACING.sm },
  text: {
    fontSize: 10 * BROWSER_TEXT_SCALE,
    lineHeight: 14 * BROWSER_TEXT_SCALE,
    paddingVertical: SPACING.sm,
  },
});
