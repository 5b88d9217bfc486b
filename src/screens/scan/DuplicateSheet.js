import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeContact } from '../contacts/describeContact';

export function DuplicateSheet({ duplicates, onMerge, onKeepBoth, onClose }) {
  const { t } = useTranslation('scan');
  const [selectedId, setSelectedId] = useState(duplicates[0].id);

  return (
    <Sheet title={t('duplicate.title')} onClose={onClose}>
      <Card variant="list" role="radiogroup">
        {duplicates.map((contact) => (
          <OptionRow
            key={contact.id}
            option={{
              leading: <Avatar name={contact.fullName} />,
              label: contact.fullName,
              description: describeContact(contact),
            }}
            isSelected={contact.id === selectedId}
            onPress={() => setSelectedId(contact.id)}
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
