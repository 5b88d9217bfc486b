import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectCrmLinks } from '../../store/crm/selectors';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { CrmList } from './CrmList';
import { ExportSelection } from './ExportSelection';

export function CrmExportScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('crm');
  const links = useSelector(selectCrmLinks);
  const link = links.find(({ provider }) => provider === params.provider) ?? links[0];

  if (!link) {
    return (
      <Screen title={t('export.title')} maxWidth={FORM_MAX_WIDTH}>
        <OfflineBanner message={t('integrations.offline')} />
        <EmptyState
          icon="cloud-sync"
          title={t('export.connectTitle')}
          message={t('export.connectMessage')}
          style={styles.introduction}
        />
        <CrmList />
      </Screen>
    );
  }

  const providers = links.map(({ provider }) => provider).sort();
  const linkPicker = providers.length > 1 && (
    <ChipRow>
      {providers.map((provider) => (
        <Chip
          key={provider}
          role="radio"
          label={CRM_NAMES[provider]}
          isSelected={provider === link.provider}
          onPress={() => navigation.setParams({ provider })}
        />
      ))}
    </ChipRow>
  );
  return (
    <ExportSelection
      key={link.provider}
      link={link}
      contactIds={params.contactIds}
      linkPicker={linkPicker}
    />
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 0 } });
