import { createStore } from 'zustand/vanilla';

import { SECRET_NAMES } from '../../constants/secretNames';

const COLLECTION = 'sync';
const PARTITION_COLLECTION = 'syncPartitions';
// Two rows, because the blobs and the files sync concurrently.
const STATE_ROW = { collection: COLLECTION, id: 'blob' };
const FILE_CHECK_ROW = { collection: COLLECTION, id: 'fileCheck' };

export const DISABLED_STATE = {
  isEnabled: false,
  lastSyncAt: null,
  /** The user agreed to an upload over a missing or damaged blob. */
  canReplaceBlob: false,
  /** The keys of the months' blobs, as the `entries` blob lists them: the current one first. */
  logKeys: [],
};

/** The blob `revision` equalled the partition when the partition's `editCount` was `syncedEditCount`. */
const UNSYNCED_PARTITION = { revision: null, syncedEditCount: 0 };

/** The sync store, its persisted part, and the derived key in the keystore. */
export function createSyncState({ storage }) {
  const store = createStore(() => ({
    ...DISABLED_STATE,
    /** @type {Record<string, { name: string } & typeof UNSYNCED_PARTITION>} */
    partitions: {},
    wasEverEnabled: false,
    keyFingerprint: null,
    /** @type {{ revision: string, checkedAt: number } | null} Both sides had every file. */
    fileCheck: null,

    isSyncingBlob: false,
    blobError: null,
    isSyncingFiles: false,
    fileError: null,
    /** @type {{ completedCount: number, totalCount: number } | null} */
    fileProgress: null,
    /** Attachments that neither this phone nor the server has. */
    awaitedFileCount: 0,
  }));
  let persistedState = DISABLED_STATE;
  let derivedKey = null;

  const getPartition = (name) =>
    store.getState().partitions[name] ?? { name, ...UNSYNCED_PARTITION };

  function publishChanges(state, partitionList) {
    persistedState = state;
    const partitions = Object.fromEntries(
      partitionList.map((partition) => [partition.name, partition]),
    );
    store.setState({
      ...state,
      partitions: { ...store.getState().partitions, ...partitions },
      wasEverEnabled: true,
    });
  }

  function publishKey(secret) {
    derivedKey = secret?.derivedKey;
    store.setState({ keyFingerprint: secret?.fingerprint ?? null });
  }

  async function load() {
    const storedState = await storage.readRow(COLLECTION, STATE_ROW.id);
    const isDamaged = storage.damageStore
      .getState()
      .rows.some(({ collection, id }) => collection === COLLECTION && id === STATE_ROW.id);
    if (!storedState && !isDamaged) return;
    const state = storedState ?? { ...DISABLED_STATE, isEnabled: true };
    const secret = JSON.parse(await storage.secrets.getItem(SECRET_NAMES.syncKey));
    // A phone whose keystore lost the key is offered a restore, like a new one.
    if (state.isEnabled && !secret) return;
    publishKey(secret);
    // The log keys of a damaged row return with the next download of `entries`.
    publishChanges(
      state,
      state.logKeys.length > 0 ? await storage.readRows(PARTITION_COLLECTION) : [],
    );
    store.setState({ fileCheck: await storage.readRow(COLLECTION, FILE_CHECK_ROW.id) });
  }

  /** `commit` can add the rows to a larger transaction. Returns its result. */
  async function saveChanges({ state: changes, partitions = {} }, commit = storage.commit) {
    const state = { ...persistedState, ...changes };
    const partitionList = Object.entries(partitions).map(([name, fields]) => ({
      ...getPartition(name),
      ...fields,
    }));
    const partitionRows = partitionList.map((value) => ({
      collection: PARTITION_COLLECTION,
      id: value.name,
      value,
    }));
    const result = await commit({ puts: [{ ...STATE_ROW, value: state }, ...partitionRows] });
    publishChanges(state, partitionList);
    return result;
  }

  /** Saves `state` and forgets what was synced, for a start with another cloud copy or with none. */
  function resetState(state, commit) {
    const names = Object.keys(store.getState().partitions);
    return saveChanges(
      { state, partitions: Object.fromEntries(names.map((name) => [name, UNSYNCED_PARTITION])) },
      commit,
    );
  }

  async function saveFileCheck(fileCheck) {
    await storage.commit({ puts: [{ ...FILE_CHECK_ROW, value: fileCheck }] });
    store.setState({ fileCheck });
  }

  /** @param {{ derivedKey: import('./createBlobCipher').DerivedKey, fingerprint: string }} secret */
  async function saveKey(secret) {
    await storage.secrets.setItem(SECRET_NAMES.syncKey, JSON.stringify(secret));
    publishKey(secret);
  }

  async function deleteKey() {
    publishKey(null);
    await storage.secrets.deleteItem(SECRET_NAMES.syncKey);
  }

  return {
    store,
    load,
    getPartition,
    saveChanges,
    resetState,
    saveFileCheck,
    getKey: () => derivedKey,
    saveKey,
    deleteKey,
  };
}
