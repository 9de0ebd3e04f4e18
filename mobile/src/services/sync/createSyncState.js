import { createStore } from 'zustand/vanilla';

import { readFileCheck } from './fileCheckRows';
import { SECRET_NAMES } from '../../constants/secretNames';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';

const COLLECTION = 'sync';
const PARTITION_COLLECTION = 'syncPartitions';
const STATE_ROW = { collection: COLLECTION, id: 'blob' };

export const DISABLED_STATE = {
  isEnabled: false,
  lastSyncAt: null,
  /** The user agreed to an upload over a missing or damaged blob. */
  canReplaceBlob: false,
  /** The keys of the months' blobs, as the `entries` blob lists them: the current one first. */
  logKeys: [],
  /** The months of the cloud copy that a restore has not merged yet. */
  missingPartitions: [],
};

/** The blob `revision` equalled the partition when the partition's `editCount` was `syncedEditCount`. */
const UNSYNCED_PARTITION = { revision: null, syncedEditCount: 0 };

/**
 * @typedef {object} Command A pending one also has its arguments, which stay out of the store.
 * @property {'enable' | 'restore' | 'rotateKey' | 'resetBlob'} name
 * @property {'pending' | 'succeeded' | 'failed'} status
 * @property {string} [errorCode]
 */

/** The sync store, its persisted part, and the derived key and the last command in the keystore. */
export function createSyncState({ storage }) {
  const store = createStore(() => ({
    ...DISABLED_STATE,
    /** @type {Record<string, { name: string } & typeof UNSYNCED_PARTITION>} */
    partitions: {},
    wasEverEnabled: false,
    keyFingerprint: null,
    /** @type {Command | null} */
    command: null,
    /** @type {import('../../domain/sync/syncStatus').FileCheck | null} */
    fileCheck: null,

    /** @type {'downloading' | 'decrypting' | 'saving'} */
    restorePhase: 'downloading',
    /** True from the request of a sync until no other is queued. */
    isSyncingBlob: false,
    blobError: null,
    isSyncingFiles: false,
    fileError: null,
    /** @type {{ completedCount: number, totalCount: number } | null} */
    fileProgress: null,
  }));
  let persistedState = DISABLED_STATE;
  let derivedKey = null;
  let pendingCommand = null;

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

  function publishCommand(command) {
    pendingCommand = command?.status === 'pending' ? command : null;
    store.setState({
      command: command && {
        name: command.name,
        status: command.status,
        errorCode: command.errorCode,
      },
    });
  }

  async function load() {
    publishCommand(JSON.parse(await storage.secrets.getItem(SECRET_NAMES.syncCommand)));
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
    publishChanges(state, []);
  }

  /** Follows `load`. These rows grow with the months and the files, so the launch does not wait. */
  async function loadProgress() {
    if (!store.getState().wasEverEnabled) return;
    // Without log keys, as after a damaged row, `entries` has to be downloaded again.
    const needsDownload = ({ name }) =>
      name === ENTRIES_PARTITION && persistedState.logKeys.length === 0;
    const partitionList = await storage.readRows(PARTITION_COLLECTION);
    publishChanges(
      persistedState,
      partitionList.map((partition) =>
        needsDownload(partition) ? { ...partition, revision: null } : partition,
      ),
    );
    store.setState({ fileCheck: await readFileCheck(storage) });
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

  /** Follows `resetState` with DISABLED_STATE. */
  async function deleteState() {
    await storage.commit({ deletes: [STATE_ROW] });
    store.setState({ wasEverEnabled: false });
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

  /** @param {Command} command */
  async function saveCommand(command) {
    await storage.secrets.setItem(SECRET_NAMES.syncCommand, JSON.stringify(command));
    publishCommand(command);
  }

  async function deleteCommand() {
    await storage.secrets.deleteItem(SECRET_NAMES.syncCommand);
    publishCommand(null);
  }

  return {
    store,
    load,
    loadProgress,
    getPartition,
    saveChanges,
    resetState,
    deleteState,
    getKey: () => derivedKey,
    saveKey,
    deleteKey,
    getPendingCommand: () => pendingCommand,
    saveCommand,
    deleteCommand,
  };
}
