import { DRAFT_TONES } from '@metwell/core/drafts/draftSchemas';
import { LANGUAGE_NAMES } from '@metwell/core/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { LANGUAGE_OPTIONS } from '../../hooks/useFieldOptions';

export function DraftSettings({ draft, onChange }) {
  const { t } = useTranslation('followUps');
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);

  return (
    <ChipRow>
      {DRAFT_TONES.map((tone) => (
        <Chip
          key={tone}
          role="radio"
          label={t(`tones.${tone}`)}
          isSelected={tone === draft.tone}
          onPress={() => tone !== draft.tone && onChange({ tone })}
        />
      ))}
      <Chip
        icon="translate"
        label={LANGUAGE_NAMES[draft.locale]}
        accessibilityHint={t('editor.language')}
        onPress={() => setIsLanguageOpen(true)}
      />
      <OptionSheet
        isVisible={isLanguageOpen}
        title={t('editor.language')}
        options={LANGUAGE_OPTIONS}
        value={draft.locale}
        onSelect={(locale) => locale !== draft.locale && onChange({ locale })}
        onClose={() => setIsLanguageOpen(false)}
      />
    </ChipRow>
  );
}
