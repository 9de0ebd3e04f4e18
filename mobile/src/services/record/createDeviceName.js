import { createStore } from 'zustand/vanilla';

import { SECRET_NAMES } from '../../constants/secretNames';
import { truncateDeviceName } from '../../domain/record/deviceName';
import { toVersionId } from '../../domain/record/versionIds';

const NAME_ROW = { collection: 'device', id: 'name' };

/**
 * The `name` that labels this phone's edits and marks, and the random `id` that tells its marks from
 * those of a phone with the same name. Both leave the phone only inside the record.
 */
export function createDeviceName({ crypto, storage, systemSettings }) {
  const store = createStore(() => ({
    name: truncateDeviceName(systemSettings.getDeviceName()),
    id: null,
  }));

  async function load() {
    const name = await storage.readRow(NAME_ROW.collection, NAME_ROW.id);
    const id = await storage.secrets.getItem(SECRET_NAMES.deviceId);
    store.setState({ ...(name && { name }), ...(id && { id }) });
  }

  async function saveName(name) {
    await storage.commit({ puts: [{ ...NAME_ROW, value: name }] });
    store.setState({ name });
  }

  /** The first mark creates the id. */
  async function getOrCreateId() {
    if (store.getState().id === null) {
      const id = toVersionId(crypto.createUuid());
      store.setState({ id });
      try {
        await storage.secrets.setItem(SECRET_NAMES.deviceId, id);
      } catch (error) {
        store.setState({ id: null });
        throw error;
      }
    }
    return store.getState().id;
  }

  return { store, load, getName: () => store.getState().name, saveName, getOrCreateId };
}
