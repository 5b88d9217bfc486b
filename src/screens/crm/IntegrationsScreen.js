import { IMPORT_PROVIDER_NAMES, IMPORT_PROVIDERS } from '@metwell/core/crm/providers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useActiveTier } from '../../hooks/useActiveTier';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { downloadAccountContacts } from '../../store/crm/crmThunks';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { PaidBadge } from '../billing/PaidBadge';
import { CrmList } from './CrmList';
import { ProviderRow } from './ProviderRow';

function ImportRow({ provider }) {
  const { t } = useTranslation('crm');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sourceName = IMPORT_PROVIDER_NAMES[provider];
  const download = useAsyncAction(async () => {
    const entries = await dispatch(downloadAccountContacts(provider));
    if (entries) navigation.navigate('ImportPreview', { entries, sourceName });
  });

  return (
    <ProviderRow
      provider={provider}
      title={sourceName}
      subtitle={t(`integrations.${provider}`)}
      actionLabel={t('integrations.import')}
      isLoading={download.isPending}
      onPress={download.run}
    />
  );
}

function Section({ title, badge, hint, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeader title={title} style={styles.title} />
        {badge}
      </View>
      {children}
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
}

export function IntegrationsScreen() {
  const { t } = useTranslation('crm');
  const paidBadge = useActiveTier() === 'free' && <PaidBadge />;
  return (
    <Screen title={t('integrations.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('integrations.offline')} />
      <Section
        title={t('integrations.crmTitle')}
        badge={paidBadge}
        hint={t('integrations.crmHint')}
      >
        <CrmList />
      </Section>
      <Section title={t('integrations.importTitle')} hint={t('integrations.importHint')}>
        <Card variant="list">
          {IMPORT_PROVIDERS.map((provider) => (
            <ImportRow key={provider} provider={provider} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingBottom: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
