import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useRouteParam } from '../../../hooks/useRouteParam';
import { selectContacts } from '../../../store/recordSelectors';
import { createStyles } from '../../../theme/ThemeProvider';
import { LIST_PANE_MAX_WIDTH, RADIUS } from '../../../theme/tokens';
import { ContactDetailPane } from '../detail/ContactDetailPane';
import { NoContactsView } from './NoContactsView';
import { PeopleList } from './PeopleList';

/** The People segment. On a wide screen the chosen contact is shown beside the list. */
export function PeopleView() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const hasContacts = useSelector((state) => selectContacts(state).length > 0);
  const [activeId, setActiveId] = useRouteParam('contactId');
  const openContact = useCallback(
    (contactId) =>
      isWideLayout ? setActiveId(contactId) : navigation.navigate('ContactDetail', { contactId }),
    [isWideLayout, navigation, setActiveId],
  );

  if (!hasContacts) return <NoContactsView />;
  return (
    <View style={styles.panes}>
      <View style={[styles.pane, isWideLayout && styles.listPane]}>
        <PeopleList activeId={isWideLayout ? activeId : null} onOpen={openContact} />
      </View>
      {isWideLayout && (
        <View style={[styles.pane, styles.detailPane]}>
          <ContactDetailPane key={activeId} contactId={activeId} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { maxWidth: LIST_PANE_MAX_WIDTH },
  detailPane: {
    borderStartWidth: 1,
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.panel,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
}));
