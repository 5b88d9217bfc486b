import { PUBLISHABLE_FIELDS } from '@metwell/core/card/cardSchema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { publishCardFields, selectCardOwner } from '../../store/account/ownCard';
import { PublishedFieldSwitches } from './PublishedFieldSwitches';

/** Asks what to publish before the first share. Only what the user put on the card is preselected. */
export function PublishSheet({ onPublished, onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { card } = useSelector(selectCardOwner);
  const [fields, setFields] = useState(
    PUBLISHABLE_FIELDS.filter((field) => card[field].length > 0),
  );

  const publish = useAsyncAction(async () => {
    await dispatch(publishCardFields(fields));
    onClose();
    onPublished?.();
  });

  return (
    <Sheet
      title={t('publish.title')}
      onClose={onClose}
      footer={
        <Button label={t('publish.confirm')} isLoading={publish.isPending} onPress={publish.run} />
      }
    >
      <Text color="textSecondary">{t('publish.message')}</Text>
      <PublishedFieldSwitches value={fields} onChange={setFields} />
    </Sheet>
  );
}
