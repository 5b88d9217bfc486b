import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { DARK_COLORS, SPACING } from '../../../theme/tokens';
import { Globe } from '../../events/globe/Globe';

const GLOBE_SIZE = 232;

export function GlobeBubble({ content: { period, events }, isOwn, peerName, style }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const title = isOwn
    ? t(`globe.ownTitle.${period}`)
    : t(`globe.peerTitle.${period}`, { name: peerName });
  const openStreetMap = (event) => navigation.navigate('StreetMap', { event });
  const openGlobe = () => navigation.navigate('MessageGlobe', { title, events });

  return (
    <ThemeProvider isDark>
      <View style={[style, styles.bubble]}>
        <Globe
          events={events}
          size={GLOBE_SIZE}
          isRotating={false}
          hasLabels={false}
          onSelectEvent={openStreetMap}
        />
        <ListRow
          title={title}
          subtitle={t('globe.caption', { count: events.length })}
          onPress={openGlobe}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: GLOBE_SIZE + 2 * SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    backgroundColor: DARK_COLORS.background,
  },
});
