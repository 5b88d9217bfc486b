import { useTranslation } from 'react-i18next';

import { ActionTile, ActionTileRow } from '../../../components/ActionTile';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getExternalMapUrl } from '../map/getExternalMapUrl';
import { useEventText } from '../useEventText';

export function EventActions({ event }) {
  const { t } = useTranslation('events');
  const showToast = useToast();
  const { browser, calendar } = useAdapters();
  const { formatVenue } = useEventText();
  const { run: openUrl } = useAsyncAction(browser.openUrl);
  const location = formatVenue(event);

  const { run: addToCalendar } = useAsyncAction(async () => {
    const { id, name: title, startDate, endDate, sourceUrl: url } = event;
    const { isPermissionDenied } = await calendar.addEvent({
      id,
      title,
      startDate,
      endDate,
      location,
      url,
    });
    if (isPermissionDenied) {
      const action = { label: t('actions.openSettings'), onPress: browser.openSystemSettings };
      showToast({ tone: 'warning', message: t('detail.calendarDenied'), action });
    }
  });

  return (
    <ActionTileRow>
      <ActionTile icon="calendar-plus" label={t('detail.addToCalendar')} onPress={addToCalendar} />
      {Boolean(location) && (
        <ActionTile
          icon="map-outline"
          label={t('map.openExternal')}
          onPress={() => openUrl(getExternalMapUrl(event))}
        />
      )}
      {Boolean(event.sourceUrl) && (
        <ActionTile
          icon="web"
          label={t('detail.website')}
          onPress={() => openUrl(event.sourceUrl)}
        />
      )}
    </ActionTileRow>
  );
}
