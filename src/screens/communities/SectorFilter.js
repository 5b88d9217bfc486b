import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { useSectorOptions } from '../../hooks/useFieldOptions';
import { selectUser } from '../../store/session/sessionSlice';

/** `value` is a sector, or null for all. The user's own sector always has a chip. */
export function SectorFilter({ value, onChange }) {
  const { t } = useTranslation('communities');
  const options = useSectorOptions();
  const ownSector = useSelector(selectUser).sector ?? null;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <ChipRow isScrollable>
      {uniq([null, ownSector, value]).map((sector) => (
        <Chip
          key={String(sector)}
          role="radio"
          label={sector ? t(`sectors.${sector}`) : t('list.allSectors')}
          isSelected={sector === value}
          onPress={() => onChange(sector)}
        />
      ))}
      <Chip hasMenu label={t('list.moreSectors')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={t('fields.sector')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </ChipRow>
  );
}
