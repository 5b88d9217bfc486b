import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { capitalizeTopic } from '../../../domain/contactHistory/capitalizeTopic';
import { listMeetings } from '../../../domain/contactHistory/meetings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectEvent } from '../../../store/events/eventCache';
import { selectContactInteractions } from '../../../store/recordSelectors';
import { SPACING } from '../../../theme/tokens';

const DAY_KEYS = ['today', 'yesterday'];

function useMeetingLabel({ at, eventId }) {
  const { t } = useTranslation('contacts');
  const { formatDate } = useFormatters();
  const currentTime = useCurrentTime();
  const event = useSelector((state) => selectEvent(state, eventId)?.name);
  if (!at) return event && t('history.metAt', { event });
  const dayKey = DAY_KEYS[differenceInCalendarDays(currentTime, at)] ?? 'date';
  const values = { event, date: formatDate(at) };
  return event ? t(`detail.metAtEvent.${dayKey}`, values) : t(`detail.met.${dayKey}`, values);
}

/** Why the latest meeting mattered. `onEdit` gets that meeting, or the start of one if none is recorded. */
export function MeetingCard({ contact, onEdit }) {
  const { t } = useTranslation('contacts');
  const interactions = useSelector((state) => selectContactInteractions(state, contact.id));
  const meeting = listMeetings(interactions).at(-1) ?? {
    kind: 'meeting',
    at: contact.metAt,
    eventId: contact.eventId,
  };
  const label = useMeetingLabel(meeting);
  const { topic, nextStep } = meeting;

  return (
    <Card
      variant="hero"
      accessibilityHint={t('history.editEntry')}
      onPress={() => onEdit(meeting)}
      style={styles.card}
    >
      <Text variant="caption" color="onHeroSecondary">
        {label ?? t('detail.noMeeting')}
      </Text>
      <View>
        {Boolean(topic) && (
          <Text variant="section" color="onHero">
            {capitalizeTopic(topic)}
          </Text>
        )}
        {Boolean(nextStep) && (
          <Text variant="section" color="onHero">
            {t('detail.nextStep', { nextStep })}
          </Text>
        )}
        {!topic && !nextStep && (
          <View style={styles.prompt}>
            <Icon name="plus" size={18} color="onHero" />
            <Text variant="section" color="onHero" style={styles.promptText}>
              {t('detail.addReason')}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  promptText: { flexShrink: 1 },
});
