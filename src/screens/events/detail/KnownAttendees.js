import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { selectKnownAttendees } from '../../../store/events/knownAttendees';
import { AttendeeSheet } from './AttendeeSheet';
import { PeopleList } from './PeopleList';
import { useSortedContacts } from './useSortedContacts';

export function KnownAttendees({ event }) {
  const { t } = useTranslation('events');
  const [isEditing, setIsEditing] = useState(false);
  const attendees = useSortedContacts(
    useSelector((state) => selectKnownAttendees(state, event.id)),
  );
  const title =
    attendees.length > 0 ? t('attendees.count', { count: attendees.length }) : t('attendees.title');

  return (
    <View>
      <SectionHeader
        title={title}
        action={{ label: t('attendees.mark'), onPress: () => setIsEditing(true) }}
      />
      {attendees.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('attendees.empty')}
        </Text>
      )}
      <PeopleList title={event.name} contacts={attendees} />
      {isEditing && <AttendeeSheet eventId={event.id} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
