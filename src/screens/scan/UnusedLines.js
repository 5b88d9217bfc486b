import compact from 'lodash/compact';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Chip, ChipRow } from '../../components/Chip';
import { Text } from '../../components/Text';

const replaceText = (current, line) => line;
const appendWords = (current, line) => `${current} ${line}`;
const appendItem = (current, line) => [...compact(current), line];
const appendLine = (current, line) => compact([current, line]).join('\n');

const TARGETS = [
  {
    name: 'fullName',
    labelKey: 'fields.fullName',
    icon: 'account-outline',
    combine: replaceText,
    canAppend: true,
  },
  {
    name: 'title',
    labelKey: 'fields.title',
    icon: 'briefcase-outline',
    combine: replaceText,
    canAppend: true,
  },
  {
    name: 'company',
    labelKey: 'fields.company',
    icon: 'domain',
    combine: replaceText,
    canAppend: true,
  },
  { name: 'emails', labelKey: 'fields.email', icon: 'email-outline', combine: appendItem },
  { name: 'phones', labelKey: 'fields.phone', icon: 'phone-outline', combine: appendItem },
  { name: 'website', labelKey: 'fields.website', icon: 'web', combine: replaceText },
  { name: 'notes', labelKey: 'fields.notes', icon: 'lock-outline', combine: appendLine },
];

/** The card's remaining text as chips that go into any field. A replaced value becomes a chip itself. */
export function UnusedLines({ lines, form }) {
  const { t } = useTranslation('scan');
  const [selectedLine, setSelectedLine] = useState(null);
  const [{ usedLines, replacedValues }, setMoves] = useState({ usedLines: [], replacedValues: [] });
  const visibleLines = difference(union(lines, replacedValues), usedLines);

  function moveLine(name, combine) {
    const current = form.getValues(name);
    const replaced = combine === replaceText ? compact([current]) : [];
    form.setValue(name, combine(current, selectedLine), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setMoves({
      usedLines: [...difference(usedLines, replaced), selectedLine],
      replacedValues: union(replacedValues, replaced),
    });
  }

  function listActions({ name, labelKey, icon, combine, canAppend }) {
    const current = form.getValues(name);
    const label = t(labelKey);
    const action = { icon, label, onPress: () => moveLine(name, combine) };
    if (!canAppend || !current) return [action];
    return [
      action,
      {
        icon: 'plus',
        label: t('review.appendTo', { label }),
        description: appendWords(current, selectedLine),
        onPress: () => moveLine(name, appendWords),
      },
    ];
  }

  if (visibleLines.length === 0) return null;
  return (
    <ChipRow isScrollable>
      <Text variant="caption" color="textSecondary">
        {t('review.alsoOnCard')}
      </Text>
      {visibleLines.map((line) => (
        <Chip key={line} icon="plus" label={line} onPress={() => setSelectedLine(line)} />
      ))}
      {selectedLine !== null && (
        <ActionSheet
          title={t('review.useLineAs', { line: selectedLine })}
          actions={TARGETS.flatMap(listActions)}
          onClose={() => setSelectedLine(null)}
        />
      )}
    </ChipRow>
  );
}
