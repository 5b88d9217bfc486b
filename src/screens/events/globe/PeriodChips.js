import { GLOBE_PERIODS } from '@metwell/core/events/globeEvents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';

export function PeriodChips({ value, onChange }) {
  const { t } = useTranslation('events');
  return (
    <ChipRow style={styles.row}>
      {GLOBE_PERIODS.map((period) => (
        <Chip
          key={period}
          role="radio"
          label={t(`periods.${period}`)}
          isSelected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
