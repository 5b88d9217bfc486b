import { formatPhoneNumber } from '@metwell/core/phoneNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { ActionTile, ActionTileRow } from '../../../components/ActionTile';
import { formatAddress } from '../../../components/Text';
import {
  formatEmailUrl,
  formatLinkedInSearchUrl,
  formatPhoneUrl,
} from '../../../domain/contactList/contactLinks';
import { CrmAction } from '../../crm/CrmAction';
import { MessageAction } from '../../messages/MessageAction';
import { useOpenUrl } from './useOpenUrl';

/** Opens the only one of `values`, or lets the user choose among several. */
function AddressTile({ icon, label, values, formatValue = String, formatUrl }) {
  const openUrl = useOpenUrl();
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = values.map((value) => ({
    icon,
    label: formatAddress(formatValue(value)),
    onPress: () => openUrl(formatUrl(value)),
  }));

  return (
    <>
      <ActionTile
        icon={icon}
        label={label}
        isDisabled={values.length === 0}
        onPress={actions.length === 1 ? actions[0].onPress : () => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={label}
        actions={actions}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function ContactActions({ contact }) {
  const { t } = useTranslation('contacts');
  const openUrl = useOpenUrl();
  return (
    <ActionTileRow>
      <MessageAction contact={contact} />
      <AddressTile
        icon="phone"
        label={t('detail.call')}
        values={contact.phones}
        formatValue={formatPhoneNumber}
        formatUrl={formatPhoneUrl}
      />
      <AddressTile
        icon="email-outline"
        label={t('detail.email')}
        values={contact.emails}
        formatUrl={formatEmailUrl}
      />
      <ActionTile
        icon="search-web"
        label={t('detail.lookUp')}
        accessibilityHint={t('detail.lookUpHint')}
        onPress={() => openUrl(formatLinkedInSearchUrl(contact))}
      />
      <CrmAction contact={contact} />
    </ActionTileRow>
  );
}
