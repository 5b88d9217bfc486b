import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectContactStatus } from '../../../store/contacts/listSelectors';
import { selectRecord } from '../../../store/recordSelectors';
import { SPACING } from '../../../theme/tokens';
import { describeContact } from '../describeContact';
import { StatusBadge } from '../StatusBadge';

// The follow-up card already tells these.
const FOLLOW_UP_STATUSES = ['draft', 'sent'];

export function ContactSummary({ contact }) {
  const { t } = useTranslation('contacts');
  const currentTime = useCurrentTime();
  const group = useSelector((state) => selectRecord(state, 'groups', contact.groupId));
  const status = useSelector((state) => selectContactStatus(state, contact.id, currentTime));

  return (
    <View style={styles.summary}>
      <Avatar name={contact.fullName} size={72} />
      <Text role="heading" variant="title" align="center" selectable>
        {contact.fullName}
      </Text>
      {Boolean(contact.title || contact.company) && (
        <Text variant="caption" color="textSecondary" align="center" selectable>
          {describeContact(contact)}
        </Text>
      )}
      <View style={styles.badges}>
        {group && <Badge tone="accent" icon={group.icon} label={group.name} />}
        {Boolean(contact.memberUserId) && (
          <Badge tone="success" icon="check-decagram" label={t('detail.member')} />
        )}
        {!FOLLOW_UP_STATUSES.includes(status) && <StatusBadge status={status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
  },
});
