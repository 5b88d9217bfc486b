import { formatCardSubtitle } from '@metwell/core/card/publishedCard';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { Touchable } from '../../../components/Touchable';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { addMemberAsContact } from '../../../store/messages/memberMatches';
import { createStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';

function MemberDetails({ member }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { name, entryName, isPossibleMatch } = member;
  const matchHint = isPossibleMatch
    ? t('people.possibleMatchHint', { name: entryName || name })
    : entryName && entryName !== name && t('people.savedAs', { name: entryName });

  return (
    <View style={styles.details}>
      <Text variant="row">{name}</Text>
      {[formatCardSubtitle(member), matchHint].filter(Boolean).map((caption) => (
        <Text key={caption} variant="caption" color="textSecondary">
          {caption}
        </Text>
      ))}
      {isPossibleMatch && (
        <Badge
          tone="warning"
          icon="help-circle-outline"
          label={t('people.possibleMatch')}
          style={styles.badge}
        />
      )}
    </View>
  );
}

export function KnownMemberRow({ member }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isTextLarge = useIsTextLarge();
  const { name, memberId, contactId, isAdded } = member;
  const Person = contactId ? Touchable : View;

  const openContact = () => navigation.navigate('ContactDetail', { contactId });
  const openConversation = () => navigation.navigate('Conversation', { userId: memberId });
  const { run: addContact } = useAsyncAction(async () => {
    await dispatch(addMemberAsContact(member));
    showToast({ message: t('people.added', { name }) });
  });

  return (
    <View style={styles.row}>
      <Person onPress={contactId && openContact} style={styles.person}>
        {!isTextLarge && <Avatar name={name} />}
        <MemberDetails member={member} />
      </Person>
      {!contactId && !isAdded && (
        <IconButton
          icon="account-plus-outline"
          size={22}
          label={t('people.add', { name })}
          onPress={addContact}
          style={styles.action}
        />
      )}
      <IconButton
        icon="message-outline"
        size={20}
        label={t('thread.messagePerson', { name })}
        onPress={openConversation}
        style={styles.action}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  person: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  details: { flex: 1, justifyContent: 'center' },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  action: { borderRadius: RADIUS.card, backgroundColor: colors.fill },
}));
