import { createStore } from 'zustand/vanilla';

const COLLECTION = 'flags';

/** Booleans that belong to the account's local data, such as a dismissed suggestion. */
export function createFlagService({ storage }) {
  const store = createStore(() => ({}));

  async function load() {
    const rows = await storage.readRows(COLLECTION);
    store.setState(Object.fromEntries(rows.map(({ name, isSet }) => [name, isSet])));
  }

  async function setFlag(name, isSet) {
    await storage.commit({ puts: [{ collection: COLLECTION, id: name, value: { name, isSet } }] });
    store.setState({ [name]: isSet });
  }

  return { store, load, setFlag };
}
