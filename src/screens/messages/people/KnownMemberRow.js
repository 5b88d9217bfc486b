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
import { MessageButton } from '../MessageButton';

const AVATAR_SIZE = 44;

function MatchNote({ member: { name, entryName, isPossibleMatch }, style }) {
  const { t } = useTranslation('messages');
  const hasOtherName = Boolean(entryName) && entryName !== name;
  if (!isPossibleMatch && !hasOtherName) return null;

  return (
    <View style={style}>
      {isPossibleMatch && (
        <Badge tone="warning" icon="help-circle-outline" label={t('people.possibleMatch')} />
      )}
      <Text variant="small" weight={500} color="textSecondary">
        {t(isPossibleMatch ? 'people.possibleMatchHint' : 'people.savedAs', {
          name: entryName || name,
        })}
      </Text>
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
  const role = formatCardSubtitle(member);
  const Person = contactId ? Touchable : View;

  const openContact = () => navigation.navigate('ContactDetail', { contactId });
  const { run: addContact } = useAsyncAction(async () => {
    await dispatch(addMemberAsContact(member));
    showToast({ message: t('people.added', { name }) });
  });

  return (
    <View style={styles.member}>
      <View style={styles.row}>
        <Person onPress={contactId && openContact} style={styles.person}>
          {!isTextLarge && <Avatar name={name} size={AVATAR_SIZE} />}
          <View style={styles.details}>
            <Text variant="row">{name}</Text>
            {Boolean(role) && (
              <Text variant="caption" color="textSecondary">
                {role}
              </Text>
            )}
          </View>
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
        <MessageButton userId={memberId} name={name} style={styles.action} />
      </View>
      <MatchNote member={member} style={[styles.note, !isTextLarge && styles.indented]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  member: { gap: 2, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  person: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  details: { flex: 1, justifyContent: 'center' },
  note: { alignItems: 'flex-start', gap: SPACING.xs },
  indented: { marginStart: AVATAR_SIZE + SPACING.md },
  action: { borderRadius: RADIUS.card, backgroundColor: colors.fill },
}));
