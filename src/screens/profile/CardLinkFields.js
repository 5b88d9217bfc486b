import { MAX_CARD_LINK_COUNT } from '@metwell/core/card/cardSchema';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useValidationMessage } from '../../components/FormFields';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

export function CardLinkFields({ control, hint }) {
  const { t } = useTranslation('account');
  const getMessage = useValidationMessage();
  const {
    field: { value: links, onChange },
    fieldState: { error },
  } = useController({ control, name: 'links' });

  const replaceLink = (index, text) =>
    onChange(links.map((link, linkIndex) => (linkIndex === index ? text : link)));
  const removeLink = (index) => onChange(links.filter((link, linkIndex) => linkIndex !== index));

  function renderLinkField(link, index) {
    const label = t('editor.link', { number: index + 1 });
    return (
      <TextField
        key={index}
        kind="url"
        label={label}
        value={link}
        error={getMessage(error?.[index])}
        hint={hint}
        onChangeText={(text) => replaceLink(index, text)}
        trailing={
          <IconButton
            icon="close"
            size={20}
            color="textSecondary"
            label={t('fields.remove', { label })}
            onPress={() => removeLink(index)}
          />
        }
      />
    );
  }

  return (
    <>
      {links.map(renderLinkField)}
      {links.length < MAX_CARD_LINK_COUNT && (
        <Button
          variant="link"
          icon="plus"
          label={t('editor.addLink')}
          onPress={() => onChange([...links, ''])}
        />
      )}
    </>
  );
}
