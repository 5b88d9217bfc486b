import { describeGlobe } from '@metwell/core/events/sharing/describeGlobe';
import { layOutPicture, layOutStory } from '@metwell/core/events/sharing/layOutPoster';
import { listVideoStops } from '@metwell/core/events/sharing/videoTimeline';
import { GLOBE_COLORS } from '@metwell/core/globe/style';
import { getFittedView, getInitialView } from '@metwell/core/globe/view';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectUser } from '../../../store/session/sessionSlice';
import { DARK_COLORS, RADIUS, SPACING } from '../../../theme/tokens';
import { useEventText } from '../useEventText';
import { Poster } from './Poster';

const PREVIEW_HEIGHT = 300;
const BAR_HEIGHT = 24;
const MAX_TOTAL_SEGMENT_GAP = 48;

function PicturePreview({ globe, layOutPoster = layOutPicture }) {
  const { events } = globe;
  return (
    <View style={styles.preview}>
      <Poster
        events={events}
        layout={layOutPoster(globe)}
        view={getFittedView(events)}
        height={PREVIEW_HEIGHT}
      />
    </View>
  );
}

function StoryPreview({ globe }) {
  return <PicturePreview globe={globe} layOutPoster={layOutStory} />;
}

/** The first stop, above a timeline with one segment for each stop. */
function VideoPreview({ globe }) {
  const stops = listVideoStops(globe.events);
  if (stops.length === 0) return <PicturePreview globe={globe} />;
  const [{ view, event }] = stops;
  const gap = Math.min(SPACING.xs, MAX_TOTAL_SEGMENT_GAP / stops.length);
  return (
    <View style={styles.preview}>
      <Poster
        events={globe.events}
        layout={layOutPicture(globe, event)}
        view={view}
        focusedEvent={event}
        height={PREVIEW_HEIGHT - BAR_HEIGHT}
      />
      <View style={[styles.bar, { gap }]}>
        {stops.map((stop) => (
          <View
            key={stop.event.id}
            style={[styles.segment, stop.event === event && styles.current]}
          />
        ))}
      </View>
    </View>
  );
}

/** The top of the page, in a browser window. */
function LinkPreview({ globe }) {
  const { events } = globe;
  return (
    <View style={[styles.preview, styles.window]}>
      <View style={styles.bar}>
        <View style={[styles.windowButton, styles.current]} />
        <View style={styles.windowButton} />
        <View style={styles.windowButton} />
      </View>
      <Poster
        events={events}
        layout={layOutPicture(globe)}
        view={getInitialView(events)}
        height={PREVIEW_HEIGHT - BAR_HEIGHT}
      />
    </View>
  );
}

const PREVIEWS = {
  picture: PicturePreview,
  story: StoryPreview,
  video: VideoPreview,
  link: LinkPreview,
};

/** What others will see of `events` in `format`. A live link has no counts of people. */
export const SharePreview = memo(function SharePreview({ events, period, format }) {
  const { language } = useTranslation().i18n;
  const { formatDates } = useEventText();
  const ownerName = useSelector(selectUser).name;
  const publicEvents =
    format === 'link' ? events.map((event) => ({ ...event, peopleCount: 0 })) : events;
  const globe = describeGlobe(
    { ownerName, period, events: publicEvents },
    { language, formatDates: (event) => formatDates(event, { hasYear: true }) },
  );
  const Preview = PREVIEWS[format];
  return <Preview globe={globe} />;
});

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: DARK_COLORS.divider,
    backgroundColor: GLOBE_COLORS.background,
  },
  window: { alignSelf: 'stretch' },
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: BAR_HEIGHT,
    paddingHorizontal: SPACING.md,
    backgroundColor: DARK_COLORS.fill,
  },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: GLOBE_COLORS.land },
  windowButton: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: GLOBE_COLORS.land,
  },
  current: { backgroundColor: GLOBE_COLORS.marker },
});
