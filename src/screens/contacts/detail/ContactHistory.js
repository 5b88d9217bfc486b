import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { capitalizeTopic } from '../../../domain/contactHistory/capitalizeTopic';
import { listMeetings } from '../../../domain/contactHistory/meetings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTextScale } from '../../../hooks/useTextScale';
import { selectEvent } from '../../../store/events/eventCache';
import { selectContactInteractions } from '../../../store/recordSelectors';
import { SPACING, TEXT_VARIANTS, TOUCH_TARGET } from '../../../theme/tokens';
import { PagedRows } from '../PagedRows';

const ICONS = {
  meeting: 'handshake',
  email: 'email-outline',
  message: 'message-outline',
  note: 'note-text-outline',
};

/** The latest meeting omits its topic and next step, which `MeetingCard` shows. */
function HistoryRow({ interaction, isLatestMeeting, onEdit }) {
  const { t } = useTranslation('contacts');
  const { formatDay } = useFormatters();
  const titleLineHeight = TEXT_VARIANTS.row.lineHeight * useTextScale();
  const { kind, at, eventId, topic, nextStep, note } = interaction;
  const event = useSelector((state) => selectEvent(state, eventId)?.name);
  const details = [
    !isLatestMeeting && topic && capitalizeTopic(topic),
    !isLatestMeeting && nextStep && t('detail.nextStep', { nextStep }),
    note,
  ].filter(Boolean);

  return (
    <Touchable
      accessibilityHint={t('history.editEntry')}
      onPress={() => onEdit(interaction)}
      style={styles.row}
    >
      <View style={[styles.icon, { height: titleLineHeight }]}>
        <Icon name={ICONS[kind]} size={22} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="row" style={styles.title}>
            {kind === 'meeting' && event
              ? t('history.metAt', { event })
              : t(`history.kinds.${kind}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDay(at)}
          </Text>
        </View>
        {details.map((text, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {text}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

/** `onEdit` gets an entry, or the start of a new one. */
export function ContactHistory({ contact, onEdit }) {
  const { t } = useTranslation('contacts');
  const interactions = useSelector((state) => selectContactInteractions(state, contact.id));
  const latestMeeting = listMeetings(interactions).at(-1);
  const addAction = { label: t('history.addNote'), onPress: () => onEdit({ kind: 'note' }) };

  return (
    <View>
      <SectionHeader title={t('history.title')} action={addAction} />
      <PagedRows
        items={orderBy(interactions, 'at', 'desc')}
        renderItem={(interaction) => (
          <HistoryRow
            key={interaction.id}
            interaction={interaction}
            isLatestMeeting={interaction === latestMeeting}
            onEdit={onEdit}
          />
        )}
      />
      {interactions.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('history.empty')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, minHeight: TOUCH_TARGET, paddingVertical: 10 },
  icon: { justifyContent: 'center' },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: '60%' },
});
