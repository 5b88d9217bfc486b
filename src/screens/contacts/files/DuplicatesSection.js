import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Chip, ChipRow } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import { RESOLUTIONS } from '../../../domain/contactImport/planImport';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { PreviewSection } from './PreviewSection';

const RESOLUTION_ICONS = { merge: 'call-merge', keepBoth: 'content-duplicate', skip: 'cancel' };

function DuplicateRow({ candidate, match, resolution, onChange }) {
  const { t } = useTranslation('contacts');
  const [isOpen, setIsOpen] = useState(false);
  const name = [match.fullName, match.company].filter(Boolean).join(' · ');
  const isTextLarge = useIsTextLarge();
  const label = t(`import.resolutions.${resolution}`);
  const badge = (
    <Badge tone="primary" icon={RESOLUTION_ICONS[resolution]} label={label} style={styles.badge} />
  );
  return (
    <>
      <ListRow
        title={candidate.fullName}
        subtitle={
          match.id ? t('import.matchesContact', { name }) : t('import.matchesRow', { name })
        }
        {...(isTextLarge ? { value: label } : { trailing: badge })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={candidate.fullName}
        options={RESOLUTIONS.map((value) => ({
          value,
          icon: RESOLUTION_ICONS[value],
          label: t(`import.resolutions.${value}`),
        }))}
        value={resolution}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** `resolutions` holds one of `RESOLUTIONS` under `all`, and exceptions under a duplicate's index. */
export function DuplicatesSection({ duplicates, resolutions, onChange }) {
  const { t } = useTranslation('contacts');
  const appliesToAll = (value) =>
    Object.values(resolutions).every((resolution) => resolution === value);
  return (
    <PreviewSection
      title={t('import.duplicates')}
      items={duplicates}
      renderItem={(duplicate, index) => (
        <DuplicateRow
          key={index}
          {...duplicate}
          resolution={resolutions[index] ?? resolutions.all}
          onChange={(value) => onChange({ ...resolutions, [index]: value })}
        />
      )}
    >
      <Text variant="caption" color="textSecondary">
        {t('import.duplicatesHint')}
      </Text>
      <ChipRow>
        {RESOLUTIONS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`import.resolveAll.${value}`)}
            isSelected={appliesToAll(value)}
            onPress={() => onChange({ all: value })}
          />
        ))}
      </ChipRow>
    </PreviewSection>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '45%' } });
