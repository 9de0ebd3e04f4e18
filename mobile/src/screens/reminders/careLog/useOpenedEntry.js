import { useState } from 'react';

import { getSuccessorIds, replaceFormerIds } from '../../../domain/record/formerIds';
import { useServices } from '../../../hooks/useServices';

/**
 * Returns the log `entry` as it was when its editor opened, because saving can replace it, and its
 * `value` with the ids of merged people and medicines replaced.
 */
export function useOpenedEntry(kind, entryId) {
  const { record } = useServices();
  const [openedEntry] = useState(() => {
    const { entries } = record.store.getState();
    const entry = entries[kind].get(entryId);
    return { entry, value: entry && replaceFormerIds(entry.value, getSuccessorIds(entries)) };
  });
  return openedEntry;
}
