import { createStore } from 'zustand/vanilla';

import { SECRET_NAMES } from '../../constants/secretNames';

const COLLECTION = 'sync';
// Two rows, because the blob and the files sync concurrently.
const BLOB_ROW = { collection: COLLECTION, id: 'blob' };
const FILE_CHECK_ROW = { collection: COLLECTION, id: 'fileCheck' };

export const DISABLED_BLOB_STATE = {
  isEnabled: false,
  /** The blob that equalled the record when its `editCount` was `syncedEditCount`. */
  revision: null,
  syncedEditCount: 0,
  lastSyncAt: null,
  /** The user agreed to an upload over a missing or damaged blob. */
  canReplaceBlob: false,
};

/** The sync store, its persisted part, and the derived key in the keystore. */
export function createSyncState({ storage }) {
  const store = createStore(() => ({
    ...DISABLED_BLOB_STATE,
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
  let blobState = DISABLED_BLOB_STATE;
  let derivedKey = null;

  function publishBlobState(value) {
    blobState = value;
    store.setState({ ...value, wasEverEnabled: true });
  }

  function publishKey(secret) {
    derivedKey = secret?.derivedKey;
    store.setState({ keyFingerprint: secret?.fingerprint ?? null });
  }

  async function load() {
    const value = await storage.readRow(COLLECTION, BLOB_ROW.id);
    if (!value) return;
    const secret = JSON.parse(await storage.secrets.getItem(SECRET_NAMES.syncKey));
    // A phone whose keystore lost the key is offered a restore, like a new one.
    if (value.isEnabled && !secret) return;
    publishKey(secret);
    publishBlobState(value);
    store.setState({ fileCheck: await storage.readRow(COLLECTION, FILE_CHECK_ROW.id) });
  }

  /** `commit` can add the row to a larger transaction. Returns its result. */
  async function saveBlobState(changes, commit = storage.commit) {
    const value = { ...blobState, ...changes };
    const result = await commit({ puts: [{ ...BLOB_ROW, value }] });
    publishBlobState(value);
    return result;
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
    saveBlobState,
    saveFileCheck,
    getKey: () => derivedKey,
    saveKey,
    deleteKey,
  };
}
