import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';

export function PriorityChip({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={value ? 'star' : 'star-outline'}
      label={t('fields.priority')}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}
