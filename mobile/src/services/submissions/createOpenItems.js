import { NO_OPEN_ITEMS, buildOpenItems } from '../../domain/submissions/openItems';
import { createDerivedRow } from '../storage/createDerivedRow';

export const OPEN_ITEMS_COLLECTION = 'openItems';

/** The open items of the joined rows. Until those are read, it has the items of the last run. */
export function createOpenItems({ crashReporter, storage, submissionIndex, submissionRows }) {
  const { store, load, saveValue } = createDerivedRow({
    crashReporter,
    storage,
    collection: OPEN_ITEMS_COLLECTION,
    initialValue: NO_OPEN_ITEMS,
  });
  let rowState = null;

  function updateItems() {
    // The index is read after the record.
    if (!submissionIndex.store.getState().isRead) return;
    if (rowState === submissionRows.store.getState()) return;
    rowState = submissionRows.store.getState();
    saveValue(buildOpenItems(rowState));
  }

  return { store, load, start: () => [submissionRows.store.subscribe(updateItems)] };
}
