import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function OtherTabScreen({ onTakeOver }) {
  const { t } = useTranslation('auth');
  return (
    <Screen title={t('appName')} leading={null}>
      <EmptyState
        icon="tab"
        title={t('otherTab.title')}
        message={t('otherTab.message')}
        action={{ label: t('otherTab.action'), onPress: onTakeOver }}
      />
    </Screen>
  );
}
