/** Fields bound to react-hook-form by `control` and `name`. */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** Returns a function that gives the sentence for a schema error, from any area's `validation`. */
export function useValidationMessage() {
  const { t, i18n } = useTranslation();
  return (error) =>
    error?.message &&
    t([`validation.${error.message}`, 'validation.invalid'], { ns: i18n.options.ns });
}

export function FormTextField({ control, name, ...props }) {
  const getMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getMessage(fieldState.error)}
      {...props}
    />
  );
}

export function FormSelectField({ control, name, ...props }) {
  const getMessage = useValidationMessage();
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={getMessage(fieldState.error)}
      {...props}
    />
  );
}
