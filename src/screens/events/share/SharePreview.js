import { GLOBE_COLORS } from '@metwell/core/globe/style';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Text } from '../../../components/Text';
import { selectUser } from '../../../store/session/sessionSlice';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { Globe } from '../globe/Globe';

const GLOBE_SIZE = 200;

/** The name, title and globe as others will see them. A live link has no counts of people. */
export function SharePreview({ events, period, format }) {
  const { t } = useTranslation('events');
  const { name } = useSelector(selectUser);
  const publicEvents = useMemo(
    () => (format === 'link' ? events.map((event) => ({ ...event, peopleCount: 0 })) : events),
    [events, format],
  );
  return (
    <ThemeProvider isDark>
      <View style={styles.preview}>
        <View>
          <Text variant="label" color="accent" align="center">
            {name}
          </Text>
          <Text variant="section" align="center">
            {t(`share.titles.${period}`)}
          </Text>
        </View>
        <Globe
          key={`${period}:${events.length}`}
          events={publicEvents}
          size={GLOBE_SIZE}
          isRotating={false}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: GLOBE_COLORS.background,
  },
});
