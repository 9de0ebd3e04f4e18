import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

const ROW_ID = 'current';

/**
 * A small `value` that derives from data which takes seconds to load. Its last state is stored, so
 * that a launch has it at once.
 */
export function createDerivedRow({ crashReporter, storage, collection, initialValue }) {
  const store = createStore(() => ({ value: initialValue }));

  async function load() {
    store.setState({ value: (await storage.readRow(collection, ROW_ID)) ?? initialValue });
  }

  /** It never rejects: after a failed write, the next launch starts from an older value. */
  async function saveValue(value) {
    if (isEqual(value, store.getState().value)) return;
    store.setState({ value });
    await storage
      .commit({ puts: [{ collection, id: ROW_ID, value }] })
      .catch((error) => crashReporter.recordError('derived_row_write', error));
  }

  return { store, load, saveValue, getValue: () => store.getState().value };
}
