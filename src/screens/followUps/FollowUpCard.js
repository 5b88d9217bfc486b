import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { chooseFollowUp } from '../../domain/followUps/chooseFollowUp';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { selectDeliveryStatus, selectLatestMeeting } from '../../store/followUps/followUpSelectors';
import { selectContactFollowUps } from '../../store/recordSelectors';
import { selectHasDownloaded } from '../../store/sync/syncSelectors';

// By delivery status, or by the kind of the next mail when there is no record to open.
const APPEARANCES = {
  followUp: { icon: 'email-edit-outline', color: 'primary', action: 'write' },
  reconnect: { icon: 'email-sync-outline', color: 'primary', action: 'reconnect' },
  draft: { icon: 'email-open', color: 'accent', action: 'review' },
  skipped: { icon: 'email-minus-outline', color: 'textSecondary', action: 'write' },
  queued: { icon: 'clock-outline', color: 'warning', action: 'view' },
  failed: { icon: 'email-alert-outline', color: 'error', action: 'review' },
  sent: { icon: 'email-check-outline', color: 'success', action: 'view' },
};

/** A contact's follow-up status. It opens the mail that the status refers to. */
export function FollowUpCard({ contact }) {
  const { t } = useTranslation('followUps');
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const isTextLarge = useIsTextLarge();
  const followUps = useSelector((state) => selectContactFollowUps(state, contact.id));
  const meeting = useSelector((state) => selectLatestMeeting(state, contact.id));
  const { followUp, kind } = chooseFollowUp({ contact, followUps, meeting, currentTime });
  const status = useSelector((state) =>
    followUp ? selectDeliveryStatus(state, followUp.id) : kind,
  );
  const hasDownloaded = useSelector(selectHasDownloaded);
  // Contacts download before their follow-ups.
  if (!followUp && !hasDownloaded) return <ListSkeleton rowCount={1} cardHeight={64} />;

  const { icon, color, action } = APPEARANCES[status];

  const actionLabel = (
    <Text variant="label" weight={700} color="accent">
      {t(`card.${action}`)}
    </Text>
  );
  return (
    <Card variant="list">
      <ListRow
        leading={<Icon name={icon} color={color} />}
        title={t(`status.${status}`)}
        subtitle={followUp?.subject}
        subtitleLineCount={2}
        trailing={isTextLarge ? undefined : actionLabel}
        onPress={() => navigation.navigate('FollowUpEditor', { contactId: contact.id })}
      />
    </Card>
  );
}
