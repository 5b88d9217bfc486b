import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { CardCode } from './CardCode';

const MAX_CODE_SIZE = 400;
const SHEET_PADDING = 20;

/** The code at full width. The vCard can be chosen here for a recipient who has no connection. */
export function LargeCodeSheet({ card, url, isVcardPreferred, onClose }) {
  const { t } = useTranslation('account');
  const { width } = useWindowDimensions();
  const [isVcard, setIsVcard] = useState(isVcardPreferred);
  const options = [
    { value: false, label: t('code.link') },
    { value: true, label: t('code.vcard') },
  ];

  return (
    <Sheet title={card.name} onClose={onClose}>
      {url && <SegmentedControl options={options} value={isVcard} onChange={setIsVcard} />}
      <CardCode
        card={card}
        url={isVcard ? null : url}
        size={Math.min(width - 2 * SHEET_PADDING, MAX_CODE_SIZE)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {isVcard ? t('code.vcardCaption') : t('code.linkCaption')}
      </Text>
    </Sheet>
  );
}
