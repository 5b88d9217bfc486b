import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { selectContact } from '../../../store/recordSelectors';
import { FORM_MAX_WIDTH, SPACING } from '../../../theme/tokens';
import { ContactDetail } from './ContactDetail';
import { useContactMenu } from './useContactMenu';

function LoadedContactPane({ contact }) {
  const { actions, sheets } = useContactMenu(contact);
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
      <View style={styles.detail}>
        <ContactDetail contact={contact} />
      </View>
      {sheets}
    </ScrollView>
  );
}

export function ContactDetailPane({ contactId }) {
  const { t } = useTranslation('contacts');
  const contact = useSelector((state) => selectContact(state, contactId));
  if (contact) return <LoadedContactPane contact={contact} />;
  return <EmptyState title={t('detail.chooseTitle')} message={t('detail.chooseMessage')} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  detail: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center', gap: SPACING.md },
});
