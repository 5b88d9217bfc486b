import { formatLinkLabel } from '@metwell/core/card/publishedCard';
import { formatPhoneNumber } from '@metwell/core/phoneNumbers';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { formatAddress } from '../../components/Text';
import { selectCardOwner } from '../../store/account/ownCard';

/** `value` is the list of published field names. */
export function PublishedFieldSwitches({ value, onChange }) {
  const { t } = useTranslation('account');
  const { email, card } = useSelector(selectCardOwner);
  const rows = [
    { field: 'email', icon: 'email-outline', title: t('fields.email'), text: card.email || email },
    {
      field: 'phone',
      icon: 'phone-outline',
      title: t('fields.phone'),
      text: formatPhoneNumber(card.phone),
    },
    {
      field: 'links',
      icon: 'link-variant',
      title: t('publish.links'),
      text: card.links.map(formatLinkLabel).join(', '),
    },
  ];

  return (
    <Card variant="list">
      {rows.map(({ field, icon, title, text }) => (
        <SwitchRow
          key={field}
          icon={icon}
          title={title}
          subtitle={text ? formatAddress(text) : t('publish.notAdded')}
          value={value.includes(field)}
          onChange={() => onChange(xor(value, [field]))}
        />
      ))}
    </Card>
  );
}
