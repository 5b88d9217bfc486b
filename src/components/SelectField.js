import { useState } from 'react';

import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** @param {{ value: *, label: string }[]} props.options */
export function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
