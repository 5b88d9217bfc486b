import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner, OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { VirtualList } from '../../components/VirtualList';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { ExportFooter } from './ExportFooter';
import { ExportProgress } from './ExportProgress';
import { ExportRow } from './ExportRow';
import { useCrmExport } from './useCrmExport';

function ContactResult({ contact, crmExport }) {
  const navigation = useNavigation();
  const rowProps = {
    leading: <Avatar name={contact.fullName} size={40} />,
    title: contact.fullName,
    onPress: () => navigation.navigate('ContactDetail', { contactId: contact.id }),
  };
  if (crmExport) return <ExportRow {...rowProps} crmExport={crmExport} />;
  return <ListRow {...rowProps} subtitle={contact.company} trailing={null} />;
}

/** The export of `contactIds` through one link: its options, progress and a result for each contact. */
export function ExportSelection({ link, contactIds, linkPicker }) {
  const { t } = useTranslation('crm');
  const navigation = useNavigation();
  const exportState = useCrmExport(link, contactIds);
  const { rows, isExpired, missingCount } = exportState;

  if (rows.length === 0) {
    return (
      <Screen title={t('export.title')}>
        <EmptyState
          title={t('export.emptyTitle')}
          message={t('export.emptyMessage')}
          action={{ label: t('actions.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      {linkPicker}
      <OfflineBanner message={t('export.offline')} />
      {isExpired && (
        <Banner
          tone="warning"
          icon="link-variant-off"
          message={t('export.expired', { crm: CRM_NAMES[link.provider] })}
        />
      )}
      {missingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-alert"
          message={t('export.missingCount', { count: missingCount })}
        />
      )}
      <ExportProgress exportState={exportState} />
      <Card variant="list">
        <SwitchRow
          title={t('export.includeNotes')}
          subtitle={t('export.includeNotesHint')}
          value={exportState.includesPrivateNotes}
          onChange={exportState.setIncludesPrivateNotes}
        />
      </Card>
    </View>
  );

  return (
    <Screen
      title={t('export.title')}
      isScrollable={false}
      maxWidth={FORM_MAX_WIDTH}
      footer={<ExportFooter exportState={exportState} />}
    >
      <VirtualList
        data={rows}
        keyExtractor={({ contact }) => contact.id}
        renderItem={({ item }) => <ContactResult {...item} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
