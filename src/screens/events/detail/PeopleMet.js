import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { selectPeopleMet } from '../../../store/events/schedule';
import { SPACING } from '../../../theme/tokens';
import { useSendToCrm } from '../../crm/useSendToCrm';
import { PeopleList } from './PeopleList';
import { useSortedContacts } from './useSortedContacts';

export function PeopleMet({ event }) {
  const { t } = useTranslation('events');
  const isTextLarge = useIsTextLarge();
  const sendToCrm = useSendToCrm();
  const people = useSelector((state) => selectPeopleMet(state, event.id));
  const isFollowedUp = (contact) => people.followedUpIds.has(contact.id);
  const [followedUp, waiting] = partition(useSortedContacts(people.contacts), isFollowedUp);
  const contacts = [...waiting, ...followedUp];
  if (contacts.length === 0) return null;

  const progress = t('peopleMet.progress', { sent: followedUp.length, total: contacts.length });

  function getStatusProps(contact) {
    const badge = isFollowedUp(contact)
      ? { icon: 'check', tone: 'success', label: t('peopleMet.sent') }
      : { icon: 'pencil', tone: 'accent', label: t('peopleMet.waiting') };
    return isTextLarge
      ? { value: badge.label, trailing: <Icon name={badge.icon} color={badge.tone} /> }
      : { trailing: <Badge {...badge} /> };
  }

  return (
    <>
      <View>
        <SectionHeader title={t('peopleMet.title')} detail={progress} />
        <ProgressBar
          fraction={followedUp.length / contacts.length}
          label={progress}
          color="success"
          style={styles.progress}
        />
        <PeopleList title={event.name} contacts={contacts} getRowProps={getStatusProps} />
      </View>
      <Card variant="list">
        <ListRow
          icon="cloud-upload-outline"
          title={t('peopleMet.sendToCrm', { count: contacts.length })}
          onPress={() => sendToCrm(contacts.map(({ id }) => id))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: SPACING.sm } });
