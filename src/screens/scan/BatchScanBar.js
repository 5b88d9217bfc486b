import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveBatchScan } from '../../store/scans/batchScans';
import { SPACING } from '../../theme/tokens';

/** Closing the sheet in any way keeps the note. */
function NoteSheet({ batchScan, onClose }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const [notes, setNotes] = useState(batchScan.notes);
  const save = useAsyncAction(async () => {
    await dispatch(saveBatchScan({ ...batchScan, notes: notes.trim() }));
    onClose();
  });

  return (
    <Sheet
      title={batchScan.scan.contact.fullName || t('batch.unnamed')}
      onClose={notes === batchScan.notes ? onClose : save.run}
    >
      <TextField
        autoFocus
        multiline
        label={t('fields.notes')}
        value={notes}
        onChangeText={setNotes}
        maxLength={CONTACT_LIMITS.notes}
      />
      <Button label={t('actions.done')} onPress={save.run} />
    </Sheet>
  );
}

/** The card captured last, with its note and priority, and the way to the whole stack. */
export function BatchScanBar({ batchScans }) {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [annotatedScan, setAnnotatedScan] = useState(null);
  const lastScan = batchScans.at(-1);
  const { notes, priority } = lastScan;
  const name = lastScan.scan.contact.fullName || t('batch.unnamed');
  const priorityToggle = useAsyncAction(() =>
    dispatch(saveBatchScan({ ...lastScan, priority: !priority })),
  );
  useAnnouncement(name);

  return (
    <Card variant="filled" style={styles.bar}>
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon={notes ? 'note-text' : 'note-plus-outline'}
        label={t('review.addNote')}
        onPress={() => setAnnotatedScan(lastScan)}
      />
      <IconButton
        role="checkbox"
        aria-checked={priority}
        icon={priority ? 'star' : 'star-outline'}
        color={priority ? 'warning' : 'primary'}
        label={t('fields.priority')}
        onPress={priorityToggle.run}
      />
      <Button
        variant="link"
        label={t('batch.review', { total: batchScans.length })}
        onPress={() => navigation.navigate('BatchReview')}
      />
      {annotatedScan && (
        <NoteSheet batchScan={annotatedScan} onClose={() => setAnnotatedScan(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    width: '100%',
    maxWidth: 420,
    paddingVertical: 2,
  },
  name: { flexGrow: 1, flexBasis: 72 },
});
