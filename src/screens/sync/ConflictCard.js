import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectEventsById } from '../../store/events/eventCache';
import { selectContact, selectRecordsById } from '../../store/recordSelectors';
import { saveChanges } from '../../store/sync/syncThunks';
import { updateRecord } from '../../sync/changes';

const FIELD_LABEL_KEYS = {
  name: 'fields.fullName',
  note: 'fields.notes',
  eventId: 'fields.event',
  groupId: 'fields.group',
  subject: 'conflicts.subject',
  body: 'conflicts.body',
};

/** Shows both values of a field that two devices edited, and keeps the one that the user presses. */
export function ConflictCard({ collection, record, conflict }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const eventsById = useSelector(selectEventsById);
  const groupsById = useSelector((state) => selectRecordsById(state, 'groups'));
  const name = useSelector(
    (state) => record.name ?? selectContact(state, record.contactId ?? record.id)?.fullName,
  );
  const { field } = conflict;

  const choice = useAsyncAction((value) => {
    const conflicts = record.conflicts.filter((other) => other !== conflict);
    return dispatch(saveChanges([updateRecord(collection, record, { [field]: value, conflicts })]));
  });

  function formatValue(value) {
    if (field === 'eventId') return eventsById[value]?.name;
    if (field === 'groupId') return groupsById[value]?.name;
    return field === 'sector' && value ? t(`sectors.${value}`) : value;
  }

  return (
    <Card>
      <Text variant="row">{name}</Text>
      <Text variant="caption" color="textSecondary">
        {t('conflicts.question', { label: t(FIELD_LABEL_KEYS[field] ?? `fields.${field}`) })}
      </Text>
      {[record[field], conflict.value].map((value, index) => (
        <Card key={index} variant="filled" onPress={() => choice.run(value)}>
          <Text>{formatValue(value) || t('conflicts.emptyValue')}</Text>
          <Text variant="label" color="accent">
            {t('conflicts.keep')}
          </Text>
        </Card>
      ))}
    </Card>
  );
}
