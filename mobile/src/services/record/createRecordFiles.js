import { getAttachmentFileIds } from '../../domain/media/attachments';
import { listEntries } from '../../domain/record/entries';
import { getOrigin } from '../../domain/record/fields';
import { memoize } from '../../utils/memoize';

const DAMAGED_COLLECTION = 'recordDamagedFiles';

export const INITIAL_FILE_STATE = {
  /** The attachments of all versions by id, each with the `deviceName` of the phone that added it. */
  attachments: new Map(),
  /** Files of `attachments` of which this phone has no intact copy. */
  missingFileIds: new Set(),
  /** Files that this phone has stored but cannot read. They count as missing. */
  damagedFileIds: new Set(),
};

const toRowKey = (id) => ({ collection: DAMAGED_COLLECTION, id });
const omitId = (ids, omittedId) => new Set([...ids].filter((id) => id !== omittedId));
const listFileIds = (attachments) => getAttachmentFileIds([...attachments.values()]);

function listOwnAttachments({ versions }) {
  return versions.flatMap((version) =>
    (version.value.attachments ?? []).map((attachment) => {
      const { deviceName } =
        version.changes?.[`attachments/${attachment.id}`] ?? getOrigin(version);
      return [attachment.id, { ...attachment, deviceName }];
    }),
  );
}

// Entries are immutable, and an edit leaves all but a few the same objects.
const listAttachments = memoize(new WeakMap(), listOwnAttachments);

const indexAttachments = (entries) => new Map(listEntries(entries).flatMap(listAttachments));

/**
 * Knows which of the record's files this phone has. A damaged file keeps its bytes until an intact
 * copy replaces it or its entry is deleted. Calls must not overlap.
 */
export function createRecordFiles({ storage, store }) {
  async function buildState(attachments, damagedFileIds) {
    const state = store.getState();
    const fileIds = listFileIds(attachments);
    const knownIds = new Set(listFileIds(state.attachments));
    const hasNewFiles = fileIds.some((id) => !knownIds.has(id));
    const storedIds = new Set(hasNewFiles ? await storage.listFileIds() : []);
    const isMissing = (id) =>
      damagedFileIds.has(id) ||
      (knownIds.has(id) ? state.missingFileIds.has(id) : !storedIds.has(id));
    return { attachments, damagedFileIds, missingFileIds: new Set(fileIds.filter(isMissing)) };
  }

  /** Returns the initial file state. It reads each damaged file again, since a failure can pass. */
  async function loadState(entries) {
    const attachments = indexAttachments(entries);
    const files = [...attachments.values()].flatMap((file) => [file, file.thumbnail ?? []].flat());
    const markedIds = await storage.listRowIds(DAMAGED_COLLECTION);
    const damagedFileIds = new Set();
    for (const file of files.filter(({ id }) => markedIds.includes(id))) {
      await storage.readFile(file).catch(() => damagedFileIds.add(file.id));
    }
    return buildState(attachments, damagedFileIds);
  }

  /** Returns whether `fileId` is a file of the record that counted as intact. */
  async function markDamagedFile(fileId) {
    const { attachments, damagedFileIds, missingFileIds } = store.getState();
    if (missingFileIds.has(fileId) || !listFileIds(attachments).includes(fileId)) return false;
    await storage.commit({ puts: [{ ...toRowKey(fileId), value: null }] });
    store.setState({
      damagedFileIds: new Set(damagedFileIds).add(fileId),
      missingFileIds: new Set(missingFileIds).add(fileId),
    });
    return true;
  }

  /** `ciphertext` must have passed authentication. */
  async function saveMissingFile(fileId, ciphertext) {
    const { damagedFileIds, missingFileIds } = store.getState();
    await storage.writeEncryptedFile(fileId, ciphertext);
    if (damagedFileIds.has(fileId)) await storage.commit({ deletes: [toRowKey(fileId)] });
    store.setState({
      damagedFileIds: omitId(damagedFileIds, fileId),
      missingFileIds: omitId(missingFileIds, fileId),
    });
  }

  return {
    loadState,
    /** Returns the file state that goes with the changed `entries`. */
    buildState: (entries) => buildState(indexAttachments(entries), store.getState().damagedFileIds),
    markDamagedFile,
    saveMissingFile,
  };
}
