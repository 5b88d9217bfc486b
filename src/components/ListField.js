import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useValidationMessage } from './FormFields';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** One text field for each item of a list. The first row adds a row, and each later row removes itself. */
export function ListField({ control, name, label, addLabel, trailing, ...inputProps }) {
  const { t } = useTranslation();
  const getMessage = useValidationMessage();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const items = value.length > 0 ? value : [''];

  const getRowProps = (index) => ({
    ...inputProps,
    value: items[index],
    onChangeText: (text) =>
      onChange(items.map((item, itemIndex) => (itemIndex === index ? text : item))),
    error: getMessage(error?.[index] ?? error),
  });

  function renderLaterRow(index) {
    const rowLabel = t('fields.numbered', { label, number: index + 1 });
    const removeRow = () => onChange(items.filter((item, itemIndex) => itemIndex !== index));
    return (
      <TextField
        key={index}
        {...getRowProps(index)}
        label={rowLabel}
        autoFocus={items[index] === ''}
        trailing={
          <IconButton
            icon="minus"
            color="textSecondary"
            label={t('fields.remove', { label: rowLabel })}
            onPress={removeRow}
          />
        }
      />
    );
  }

  return (
    <>
      <TextField
        ref={ref}
        {...getRowProps(0)}
        label={label}
        trailing={
          <>
            {trailing}
            <IconButton
              icon="plus"
              color="textSecondary"
              label={addLabel}
              onPress={() => onChange([...items, ''])}
            />
          </>
        }
      />
      {items.slice(1).map((item, index) => renderLaterRow(index + 1))}
    </>
  );
}
