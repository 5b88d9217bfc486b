import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/ActionTile';
import { useSendToCrm } from './useSendToCrm';

export function CrmAction({ contact }) {
  const { t } = useTranslation('crm');
  const sendToCrm = useSendToCrm();
  return (
    <ActionTile
      icon="cloud-sync"
      label={t('shortName')}
      aria-label={t('export.title')}
      onPress={() => sendToCrm([contact.id])}
    />
  );
}
