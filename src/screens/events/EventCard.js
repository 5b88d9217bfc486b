import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { selectKnownAttendees } from '../../store/events/knownAttendees';
import { createStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { DateTile } from './DateTile';
import { EventBadges } from './EventBadges';
import { useAttendanceStatus } from './useAttendanceStatus';
import { useEventText } from './useEventText';

const MAX_AVATAR_COUNT = 3;

function AttendeeSummary({ eventId }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const attendees = useSelector((state) => selectKnownAttendees(state, eventId));
  if (attendees.length === 0) return null;
  return (
    <View style={styles.attendees}>
      {attendees.slice(0, MAX_AVATAR_COUNT).map(({ id, fullName }) => (
        <Avatar key={id} name={fullName} size={30} style={styles.avatar} />
      ))}
      <Text variant="label" style={styles.attendeeCount}>
        {t('attendees.count', { count: attendees.length })}
      </Text>
    </View>
  );
}

export const EventCard = memo(function EventCard({
  event,
  peopleCount,
  isSelected,
  hasBookmark,
  onOpen,
}) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { formatDates, formatVenue } = useEventText();
  const { phase, status, addToSchedule, removeFromSchedule } = useAttendanceStatus(event);
  const venue = formatVenue(event);

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable onPress={() => onOpen(event.id)} style={styles.content}>
        <View style={[styles.summary, hasBookmark && styles.besideBookmark]}>
          {!isTextLarge && <DateTile date={event.startDate} isMuted={phase === 'past'} />}
          <View style={styles.texts}>
            <Text variant="row">{event.name}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDates(event)}
            </Text>
            {Boolean(venue) && (
              <Text variant="caption" color="textSecondary">
                {venue}
              </Text>
            )}
            <EventBadges event={event} phase={phase} status={status} peopleCount={peopleCount} />
          </View>
        </View>
        {phase !== 'past' && <AttendeeSummary eventId={event.id} />}
      </Touchable>
      {hasBookmark && (
        <IconButton
          icon={status ? 'bookmark' : 'bookmark-outline'}
          color={status ? 'accent' : 'textSecondary'}
          label={t(status ? 'schedule.remove' : 'schedule.add')}
          accessibilityHint={event.name}
          onPress={status ? removeFromSchedule : addToSchedule}
          style={styles.bookmark}
        />
      )}
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: { padding: 0, marginBottom: SPACING.md },
  selected: { borderColor: colors.primary },
  content: { padding: 14, gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  besideBookmark: { paddingEnd: SPACING.xxl },
  texts: { flex: 1 },
  bookmark: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
  attendees: { flexDirection: 'row', alignItems: 'center' },
  avatar: { marginEnd: -6, borderWidth: 2, borderColor: colors.surface },
  attendeeCount: { flex: 1, marginStart: 14 },
}));
