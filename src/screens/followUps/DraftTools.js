import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../theme/tokens';
import { MeetingSheet } from './MeetingSheet';

/** Two links: the meeting that `draft` is written from, and Reword. */
export function DraftTools({ draft, contact, meeting, rewriting }) {
  const { t } = useTranslation('followUps');
  const [isMeetingOpen, setIsMeetingOpen] = useState(false);
  const hasMeeting = draft.kind !== 'introduction';

  return (
    <View style={[styles.row, !hasMeeting && styles.endAligned]}>
      {hasMeeting && (
        <Button
          variant="link"
          icon="pencil-outline"
          label={t('meeting.title')}
          onPress={() => setIsMeetingOpen(true)}
        />
      )}
      <Button
        variant="link"
        icon="refresh"
        label={t('editor.reword')}
        isLoading={rewriting.isRewriting}
        onPress={rewriting.rewordDraft}
      />
      {isMeetingOpen && (
        <MeetingSheet
          contact={contact}
          meeting={meeting}
          onSaved={(interactionId) => rewriting.changeSettings({ interactionId })}
          onClose={() => setIsMeetingOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  endAligned: { justifyContent: 'flex-end' },
});
