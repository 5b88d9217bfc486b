import { CRM_NAMES } from '@metwell/core/crm/providers';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm } from '../../components/ConfirmProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { connectCrm, disconnectCrm } from '../../store/crm/crmThunks';
import { usePaidAction } from '../billing/useUpgradeSheet';

/** Connecting needs a paid plan. Disconnecting asks first, and works on every plan. */
export function useCrmLinkActions(provider) {
  const { t } = useTranslation('crm');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const runPaidAction = usePaidAction('crm');
  const { run, isPending } = useAsyncAction(dispatch);

  async function disconnectLink() {
    const crm = CRM_NAMES[provider];
    const isConfirmed = await confirm({
      title: t('links.disconnectTitle', { crm }),
      message: t('links.disconnectMessage', { crm }),
      confirmLabel: t('links.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) run(disconnectCrm(provider));
  }

  const connectLink = () => runPaidAction(() => run(connectCrm(provider)));
  return { connectLink, disconnectLink, isPending };
}
