import { createDerivedRow } from '../storage/createDerivedRow';

export const UNLINKED_ITEMS_COLLECTION = 'unlinkedItems';

/** The statements' items without a submission, as the last summary listed them. */
export const createUnlinkedItems = ({ crashReporter, storage }) =>
  createDerivedRow({
    crashReporter,
    storage,
    collection: UNLINKED_ITEMS_COLLECTION,
    initialValue: [],
  });
