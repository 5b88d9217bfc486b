import { useState } from 'react';

/** The state of a component's sheets, of which at most one is open. Each has a name. */
export function useSheets() {
  const [openName, setOpenName] = useState(null);
  return {
    isOpen: (name) => name === openName,
    openSheet: setOpenName,
    closeSheet: () => setOpenName(null),
  };
}
