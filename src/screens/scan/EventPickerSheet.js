import { MAX_EVENT_TEXT_LENGTH } from '@metwell/core/events/eventSchema';
import { foldText } from '@metwell/core/text/foldText';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import {
  createEventFromName,
  locateDevice,
  selectPosition,
  selectRankedEvents,
} from '../../store/scans/scanSettings';
import { useEventText } from '../events/useEventText';

function LocationButton() {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const showToast = useToast();
  const position = useSelector(selectPosition);
  const lookup = useAsyncAction(async () => {
    const isLocated = await dispatch(locateDevice({ canPrompt: true }));
    if (!isLocated) showToast({ tone: 'warning', message: t('eventPicker.locationDenied') });
  });

  if (position) return null;
  return (
    <Button
      variant="link"
      icon="crosshairs-gps"
      label={t('eventPicker.useLocation')}
      isLoading={lookup.isPending}
      onPress={lookup.run}
    />
  );
}

function EventOptions({ value, onSelect }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const { formatCityName } = useEventText();
  const today = useToday();
  const events = useSelector((state) => selectRankedEvents(state, today));
  const [query, setQuery] = useState('');

  const name = query.trim();
  const matches = events.filter((event) =>
    foldText(`${event.name} ${event.city} ${formatCityName(event)}`).includes(foldText(name)),
  );
  const isNewName =
    name !== '' && !matches.some((event) => foldText(event.name) === foldText(name));
  const creation = useAsyncAction(async () => onSelect(await dispatch(createEventFromName(name))));

  function renderEvent({ item: event }) {
    const description = compact([
      event.startDate && formatDate(event.startDate),
      formatCityName(event),
    ]).join(' · ');
    return (
      <OptionRow
        option={{ icon: 'calendar', label: event.name, description }}
        isSelected={event.id === value}
        onPress={() => onSelect(event.id)}
      />
    );
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('eventPicker.search')}
        maxLength={MAX_EVENT_TEXT_LENGTH}
        autoCapitalize="words"
      />
      <FlatList
        data={matches}
        renderItem={renderEvent}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {isNewName && (
              <ListRow
                icon="plus"
                title={t('eventPicker.create', { name })}
                trailing={null}
                onPress={creation.run}
              />
            )}
            {name === '' && (
              <OptionRow
                option={{ icon: 'calendar-blank-outline', label: t('eventPicker.none') }}
                isSelected={value === null}
                onPress={() => onSelect(null)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          name === '' ? (
            <Text variant="caption" color="textSecondary">
              {t('eventPicker.empty')}
            </Text>
          ) : null
        }
      />
      <LocationButton />
    </>
  );
}

/** Picks an event that the device knows, or none, or creates one. It calls `onClose`, then `onSelect(eventId)`. */
export function EventPickerSheet({ isVisible, value, onSelect, onClose }) {
  const { t } = useTranslation('scan');

  function handleSelect(eventId) {
    onClose();
    onSelect(eventId);
  }

  return (
    <Sheet
      isVisible={isVisible}
      isScrollable={false}
      title={t('eventPicker.title')}
      onClose={onClose}
    >
      <EventOptions value={value} onSelect={handleSelect} />
    </Sheet>
  );
}
