import { useCallback, useState } from 'react';

/** Multi-select. `selectedIds` is a Set, or null while it is off. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);

  const addIds = useCallback(
    (ids) => setSelectedIds((current) => new Set([...(current ?? []), ...ids])),
    [],
  );
  const toggleId = useCallback((id) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return { selectedIds, addIds, toggleId, endSelection: () => setSelectedIds(null) };
}
