import { formatPhoneNumber } from '@metwell/core/phoneNumbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { formatAddress, Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import {
  formatEmailUrl,
  formatPhoneUrl,
  formatWebsiteUrl,
} from '../../../domain/contactList/contactLinks';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectEvent } from '../../../store/events/eventCache';
import { SPACING } from '../../../theme/tokens';
import { useOpenUrl } from './useOpenUrl';

function LinkRow({ icon, text, url }) {
  const { t } = useTranslation('contacts');
  const { clipboard } = useAdapters();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const copy = useAsyncAction(async () => {
    await clipboard.copyText(text);
    showToast({ message: t('states.copied') });
  });

  return (
    <View style={styles.linkRow}>
      <ListRow
        role="link"
        icon={icon}
        aria-label={text}
        title={formatAddress(text)}
        trailing={null}
        onPress={() => openUrl(url)}
        style={styles.fill}
      />
      <IconButton
        icon="content-copy"
        size={18}
        color="textSecondary"
        label={t('detail.copy', { text })}
        onPress={copy.run}
      />
    </View>
  );
}

export function ContactDetailsCard({ contact }) {
  const { t } = useTranslation('contacts');
  const { emails, phones, website, eventId } = contact;
  const sector = useSelector((state) => contact.sector ?? selectEvent(state, eventId)?.sector);
  if (emails.length + phones.length === 0 && !website && !sector) return null;
  return (
    <Card variant="list">
      {emails.map((email) => (
        <LinkRow key={email} icon="email-outline" text={email} url={formatEmailUrl(email)} />
      ))}
      {phones.map((phone) => (
        <LinkRow
          key={phone}
          icon="phone-outline"
          text={formatPhoneNumber(phone)}
          url={formatPhoneUrl(phone)}
        />
      ))}
      {website !== '' && <LinkRow icon="web" text={website} url={formatWebsiteUrl(website)} />}
      {Boolean(sector) && <ListRow icon="domain" title={t(`sectors.${sector}`)} />}
    </Card>
  );
}

export function PrivateNoteCard({ notes }) {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <Card variant="filled" style={styles.note}>
      <View style={styles.noteLabel}>
        <Icon name="lock" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {t('fields.notes')}
        </Text>
      </View>
      <Text selectable>{notes}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  linkRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  fill: { flex: 1 },
  note: { gap: SPACING.xs },
  noteLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
