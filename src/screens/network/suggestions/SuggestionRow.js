import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { createStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

function PairAvatar({ contact, otherContact }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Avatar name={contact.fullName} size={28} />
      <Avatar name={otherContact.fullName} size={30} style={styles.secondAvatar} />
    </View>
  );
}

/** `suggestion` comes from `useSuggestionBuilders`. Its action opens the matching draft. */
export function SuggestionRow({ suggestion, onDismiss }) {
  const { t } = useTranslation('network');
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { contact, otherContact, title, reason } = suggestion;
  const kind = otherContact ? 'introduction' : 'reconnect';
  const draftParams = {
    contactId: contact.id,
    kind,
    ...(otherContact && { otherContactId: otherContact.id }),
  };

  return (
    <View style={!isTextLarge && styles.row}>
      <ListRow
        leading={
          otherContact ? (
            <PairAvatar contact={contact} otherContact={otherContact} />
          ) : (
            <Avatar name={contact.fullName} />
          )
        }
        title={title}
        subtitle={reason}
        trailing={null}
        onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
        style={!isTextLarge && styles.fill}
      />
      <View style={styles.actions}>
        <Button
          variant="link"
          label={t('suggestions.write')}
          aria-label={t('suggestions.writeTo', { name: title })}
          onPress={() => navigation.navigate('FollowUpEditor', draftParams)}
        />
        {onDismiss && (
          <IconButton
            icon="close"
            size={18}
            color="textSecondary"
            label={t('suggestions.dismiss', { name: title })}
            onPress={() => onDismiss(suggestion.id)}
            style={styles.dismiss}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  dismiss: { marginEnd: -SPACING.md },
  pair: { width: 44, height: 48 },
  secondAvatar: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
}));
