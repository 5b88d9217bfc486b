import { MAX_GLOBE_EVENTS } from '@metwell/core/messages/messageSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { PeriodChips } from '../../events/globe/PeriodChips';
import { EventChecklist } from '../../events/share/EventChecklist';
import { useSharedEvents } from '../../events/share/useSharedEvents';

export function SendGlobeSheet({ peer, onSend, onClose }) {
  const { t } = useTranslation('messages');
  const [period, setPeriod] = useState('year');
  const selection = useSharedEvents(period, 'picture');
  const events = selection.sharedEvents;
  const isOverLimit = events.length > MAX_GLOBE_EVENTS;

  function handleSend() {
    onClose();
    onSend({ kind: 'globe', period, events });
  }

  return (
    <Sheet
      title={t('globe.share')}
      onClose={onClose}
      footer={
        <Button
          label={t('globe.send')}
          icon="send"
          isDisabled={events.length === 0 || isOverLimit}
          onPress={handleSend}
        />
      }
    >
      <PeriodChips value={period} onChange={setPeriod} />
      {isOverLimit && (
        <Banner tone="warning" message={t('globe.tooMany', { limit: MAX_GLOBE_EVENTS })} />
      )}
      <EventChecklist period={period} selection={selection} />
      <Text variant="caption" color="textSecondary">
        {t('globe.hint', { name: peer.name })}
      </Text>
    </Sheet>
  );
}
