import { MAX_SHARED_EVENTS } from '@metwell/core/events/globeEvents';
import { useMemo, useState } from 'react';

import { useGlobeEvents } from '../globe/useGlobeEvents';

const listIds = (events) => events.map(({ id }) => id);

/** The period's events, and which of them the user shares in `format`. */
export function useSharedEvents(period, format) {
  const events = useGlobeEvents(period);
  const [choices, setChoices] = useState({});

  return useMemo(() => {
    const isShared = (event) =>
      choices[event.id] ?? (format === 'link' ? event.isPublicByDefault : event.isAttended);
    const sharedEvents = events.filter(isShared).slice(-MAX_SHARED_EVENTS);
    return {
      events,
      sharedEvents,
      isShared,
      setShared: (changedEvents, value) =>
        setChoices({
          ...choices,
          ...Object.fromEntries(changedEvents.map(({ id }) => [id, value])),
        }),
      linkSelection: {
        pickedEventIds: listIds(sharedEvents.filter((event) => !event.isPublicByDefault)),
        hiddenEventIds: listIds(
          events.filter((event) => event.isPublicByDefault && !isShared(event)),
        ),
      },
    };
  }, [choices, events, format]);
}
