import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { isolateLeftToRight, Text } from '../../components/Text';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../theme/tokens';
import { CompanyLogo } from './CompanyLogo';
import { useCompanyInfo } from './useCompanyInfo';

/** `size` is an employee count such as "250", "200-500" or "1000+". */
function formatSize(t, size) {
  const [minimum, maximum] = size.split(/[-+]/).map(Number);
  if (maximum) return t('size.range', { minimum, maximum });
  return size.endsWith('+') ? t('size.atLeast', { minimum }) : t('size.exact', { count: minimum });
}

function formatFacts(t, { sector, industry, hq, size, domain }) {
  const facts = [sector ? t(`sectors.${sector}`) : industry, hq, size && formatSize(t, size)];
  return facts.filter(Boolean).join(' · ') || isolateLeftToRight(domain);
}

/** What a contact's company says about itself on its own site: its facts, else its description. */
export function CompanyCard({ contact }) {
  const { t } = useTranslation('company');
  const { browser } = useAdapters();
  const { info, status, retry } = useCompanyInfo(contact);
  const openSite = useAsyncAction(() => browser.openUrl(`https://${info.domain}`));

  const name = contact.company || info?.name;
  if (!name) return null;
  const hasSite = Boolean(info?.domain);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CompanyLogo name={name} logoUrl={info?.logoUrl} />
        <View style={styles.texts}>
          <Text variant="row">{name}</Text>
          {hasSite && (
            <Text variant="caption" color="textSecondary">
              {formatFacts(t, info)}
            </Text>
          )}
          {status === 'loading' && (
            <Skeleton style={styles.skeleton}>
              <SkeletonBlock width="70%" />
            </Skeleton>
          )}
          {status !== 'loading' && status !== 'found' && (
            <Text variant="caption" color="textSecondary">
              {t(`status.${status}`)}
            </Text>
          )}
        </View>
        {status === 'found' && (
          <IconButton
            icon="open-in-new"
            label={t('openSite', { name })}
            size={20}
            color="textSecondary"
            onPress={openSite.run}
            style={styles.siteButton}
          />
        )}
        {(status === 'failed' || status === 'unreachable') && (
          <Button variant="link" label={t('actions.retry')} onPress={retry} />
        )}
      </View>
      {Boolean(info?.description) && !info.hq && !info.size && (
        <Text variant="caption" color="textSecondary">
          {info.description}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  texts: { flex: 1, minWidth: '50%', gap: 2 },
  skeleton: { paddingVertical: SPACING.xs },
  siteButton: { marginHorizontal: -SPACING.sm },
});
