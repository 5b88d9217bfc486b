import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useOpenContacts } from '../../contacts/useOpenContacts';
import { BarRow } from './BarRow';

const PAGE_SIZE = 20;

/** Bars `{ key, label, valueText, fraction, contacts }`. Pressing one opens its contacts. */
export function BarList({ bars, initialCount = 4 }) {
  const { t } = useTranslation('network');
  const openContacts = useOpenContacts();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <View>
      {bars.slice(0, visibleCount).map(({ key, contacts, ...bar }) => (
        <BarRow
          key={key}
          {...bar}
          onPress={contacts.length > 0 ? () => openContacts(bar.label, contacts) : undefined}
        />
      ))}
      {bars.length > visibleCount && (
        <Button
          variant="link"
          label={t('insights.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
