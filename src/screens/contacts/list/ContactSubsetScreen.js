import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { createRowItems } from '../../../domain/contactList/buildListItems';
import { selectContact } from '../../../store/recordSelectors';
import { SPACING } from '../../../theme/tokens';
import { ContactList } from './ContactList';
import { useSelection } from './useSelection';

/** The contacts behind a figure or a group. Params: `{ title, contactIds }`. */
export function ContactSubsetScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('contacts');
  const selection = useSelection();
  const contactIds = useSelector(
    (state) => params.contactIds.filter((id) => selectContact(state, id)),
    shallowEqual,
  );
  const items = useMemo(() => createRowItems(contactIds), [contactIds]);
  const openContact = useCallback(
    (contactId) => navigation.navigate('ContactDetail', { contactId }),
    [navigation],
  );
  const selectAction = {
    icon: 'check-circle-outline',
    label: t('selection.start'),
    onPress: () => selection.addIds([]),
  };

  return (
    <Screen
      title={params.title}
      isScrollable={false}
      actions={items.length > 0 ? [selectAction] : []}
    >
      <ContactList
        items={items}
        selection={selection}
        onOpen={openContact}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner message={t('offlineEditing')} />
            <Text variant="caption" color="textSecondary">
              {t('contactCount', { count: items.length })}
            </Text>
          </View>
        }
        ListEmptyComponent={<EmptyState icon="account-off-outline" title={t('list.emptySubset')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
});
