import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** A row that shows the chosen option and opens the list. `onChange` may reject. */
export function OptionSettingRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const save = useAsyncAction(onChange);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        isDisabled={save.isPending}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={save.run}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
