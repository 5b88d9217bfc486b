import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export function DuplicateSheet({ duplicates, onMerge, onKeepBoth, onClose }) {
  const { t } = useTranslation('scan');
  const [selectedId, setSelectedId] = useState(duplicates[0].id);

  return (
    <Sheet title={t('duplicate.title')} onClose={onClose}>
      <Card variant="list" role="radiogroup">
        {duplicates.map(({ id, fullName, title, company, emails }) => (
          <OptionRow
            key={id}
            option={{
              leading: <Avatar name={fullName} />,
              label: fullName,
              description: compact([title, company]).join(' · ') || emails[0],
            }}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('duplicate.message')}
      </Text>
      <Button label={t('duplicate.merge')} onPress={() => onMerge(selectedId)} />
      <Button variant="outline" label={t('duplicate.keepBoth')} onPress={onKeepBoth} />
    </Sheet>
  );
}
