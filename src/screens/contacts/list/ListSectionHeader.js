import { useNavigation } from '@react-navigation/native';
import { isSameMonth } from 'date-fns/isSameMonth';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionSheet } from '../../../components/ActionSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectEvent } from '../../../store/events/eventCache';
import { selectRecord } from '../../../store/recordSelectors';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { useSendToCrm } from '../../crm/useSendToCrm';

function selectSectionName(state, { kind, id }) {
  if (kind === 'event') return selectEvent(state, id)?.name;
  return kind === 'group' ? selectRecord(state, 'groups', id)?.name : id;
}

/** A section's name, date and size. A press offers the actions on all of its contacts. */
export const ListSectionHeader = memo(function ListSectionHeader({ section, onSelect }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const sendToCrm = useSendToCrm();
  const currentTime = useCurrentTime();
  const { formatDate, formatDay, formatNumber } = useFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { kind, id, contactIds, latestAt } = section;
  const name = useSelector((state) => selectSectionName(state, section));
  const title = id ? name : t(`list.sections.${kind}`);
  const date =
    latestAt &&
    (isSameMonth(latestAt, currentTime) ? formatDay(latestAt) : formatDate(latestAt, 'monthYear'));

  return (
    <>
      <Touchable
        accessibilityHint={t('list.sectionHint')}
        onPress={() => setIsMenuOpen(true)}
        style={styles.header}
      >
        <SectionHeader
          title={title}
          detail={[date, formatNumber(contactIds.length)].filter(Boolean).join(' · ')}
        />
      </Touchable>
      <ActionSheet
        isVisible={isMenuOpen}
        title={title}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          kind === 'event' && {
            icon: 'calendar',
            label: t('list.openEvent'),
            onPress: () => navigation.navigate('EventDetail', { eventId: id }),
          },
          {
            icon: 'check-circle-outline',
            label: t('selection.selectAll'),
            onPress: () => onSelect(contactIds),
          },
          {
            icon: 'export-variant',
            label: t('export.title'),
            onPress: () => navigation.navigate('ExportContacts', { contactIds }),
          },
          {
            icon: 'cloud-sync-outline',
            label: t('list.sendToCrm'),
            onPress: () => sendToCrm(contactIds),
          },
        ]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
