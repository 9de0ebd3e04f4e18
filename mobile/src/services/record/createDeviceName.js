import { createStore } from 'zustand/vanilla';

import { truncateDeviceName } from '../../domain/record/deviceName';

const ROW = { collection: 'device', id: 'name' };

/** The name that labels this phone's edits and marks. It leaves the phone only inside the record. */
export function createDeviceName({ storage, systemSettings }) {
  const store = createStore(() => ({ name: truncateDeviceName(systemSettings.getDeviceName()) }));

  async function load() {
    const name = await storage.readRow(ROW.collection, ROW.id);
    if (name) store.setState({ name });
  }

  async function saveName(name) {
    await storage.commit({ puts: [{ ...ROW, value: name }] });
    store.setState({ name });
  }

  return { store, load, getName: () => store.getState().name, saveName };
}
