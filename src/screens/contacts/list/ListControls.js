import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Sheet } from '../../../components/Sheet';
import { GROUPINGS } from '../../../domain/contactList/buildListItems';
import { hasActiveFilter } from '../../../domain/contactList/filterContacts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveGrouping, selectGrouping } from '../../../store/contacts/listSelectors';
import { FilterChips } from './FilterChips';

function GroupingChip() {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const grouping = useSelector(selectGrouping);
  const change = useAsyncAction((value) => dispatch(saveGrouping(value)));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip label={t(`groupings.${grouping}`)} isSelected hasMenu onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={t('list.arrange')}
        options={GROUPINGS.map((value) => ({ value, label: t(`groupings.${value}`) }))}
        value={grouping}
        onSelect={change.run}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function ListChips({ filters, onChange, isScrollable }) {
  return (
    <ChipRow isScrollable={isScrollable} wrapsWhenWide={false}>
      <GroupingChip />
      <FilterChips filters={filters} onChange={onChange} />
    </ChipRow>
  );
}

/** The button at the end of the search field. Its sheet has every filter and the list's tools. */
export function ListOptionsButton({ filters, onChange, onStartSelection }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const tools = [
    { icon: 'check-circle-outline', title: t('selection.start'), onPress: onStartSelection },
    {
      icon: 'tag-multiple-outline',
      title: t('groups.title'),
      onPress: () => navigation.navigate('Groups'),
    },
    {
      icon: 'tray-arrow-down',
      title: t('import.title'),
      onPress: () => navigation.navigate('ImportContacts'),
    },
    {
      icon: 'export-variant',
      title: t('export.title'),
      onPress: () => navigation.navigate('ExportContacts'),
    },
  ];

  function handleToolPress(tool) {
    setIsOpen(false);
    tool.onPress();
  }

  return (
    <>
      <IconButton
        icon="tune"
        size={22}
        color={hasActiveFilter(filters) ? 'accent' : 'textSecondary'}
        label={t('list.options')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('list.options')} onClose={() => setIsOpen(false)}>
        <ListChips filters={filters} onChange={onChange} />
        <Card variant="list">
          {tools.map((tool) => (
            <ListRow key={tool.icon} {...tool} onPress={() => handleToolPress(tool)} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
