import { useState } from 'react';

/**
 * The selection among `keptRows`. It ends when `keptRows` is empty, and never holds a row that
 * left them, as one does that another phone sent.
 */
export function useKeptSelection(keptRows) {
  const [storedIds, setStoredIds] = useState(null);
  if (storedIds !== null && keptRows.length === 0) setStoredIds(null);
  const keptIds = keptRows.map(({ id }) => id);
  const selectedIds = keptIds.filter((id) => storedIds?.includes(id));
  return {
    isActive: storedIds !== null,
    isComplete: selectedIds.length === keptIds.length,
    selectedIds,
    selectNone: () => setStoredIds([]),
    selectAll: () => setStoredIds(keptIds),
    toggle: (id) =>
      setStoredIds(
        selectedIds.includes(id)
          ? selectedIds.filter((selectedId) => selectedId !== id)
          : [...selectedIds, id],
      ),
    end: () => setStoredIds(null),
  };
}
