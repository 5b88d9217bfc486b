import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { formatAddress } from '../../components/Text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useIsTextLarge } from '../../hooks/useTextScale';

export function RecipientRow({ contact, trailing }) {
  const { t } = useTranslation('followUps');
  const isTextLarge = useIsTextLarge();
  const isNarrowLayout = useIsNarrowLayout();
  const [email] = contact.emails;
  return (
    <ListRow
      leading={!isTextLarge && !isNarrowLayout && <Avatar name={contact.fullName} />}
      title={contact.fullName}
      subtitle={email ? formatAddress(email) : t('editor.noEmail')}
      trailing={trailing}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
