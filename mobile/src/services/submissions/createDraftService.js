import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { PHOTO_PROFILES } from '../../constants/attachmentLimits';
import { getAttachmentFileIds } from '../../domain/media/attachments';
import { appendFile, canBeForeign, moveFile } from '../../domain/submissions/submissions';

const DRAFT_ROW = { collection: 'submissionDraft', id: 'current' };
const EMPTY_DRAFT = { type: 'invoice', foreign: false, note: '', files: [], replacesId: null };

/** The one submission that the user is composing. Every change is stored at once. */
export function createDraftService({ attachmentImporter, crypto, media, storage, uploadQueue }) {
  const store = createStore(() => EMPTY_DRAFT);
  const mutex = new Mutex();

  async function load() {
    store.setState((await storage.readRow(DRAFT_ROW.collection, DRAFT_ROW.id)) ?? EMPTY_DRAFT);
  }

  function updateDraft(getChanges) {
    return mutex.runExclusive(async () => {
      const draft = { ...store.getState(), ...getChanges(store.getState()) };
      await storage.commit({
        puts: [{ ...DRAFT_ROW, value: draft, fileIds: getAttachmentFileIds(draft.files) }],
      });
      store.setState(draft);
    });
  }

  const updateFiles = (update) => updateDraft(({ files }) => ({ files: update(files) }));

  async function rotateFile(photo) {
    const rotatedPhoto = await attachmentImporter.rotatePhoto(photo, PHOTO_PROFILES.document);
    await updateFiles((files) => files.map((file) => (file.id === photo.id ? rotatedPhoto : file)));
  }

  async function downloadAsAttachment(file) {
    const { mediaType, name, pageCount } = file;
    const storedFile = await storage.writeFile(await media.readBytes(file));
    return { ...storedFile, mediaType, name, pageCount, sha256: null, thumbnail: null };
  }

  /** Replaces the draft with a copy of a rejected submission, local or on the server. */
  async function copySubmission({ id, type, foreign, note, files: sourceFiles }) {
    const files = [];
    for (const file of sourceFiles) files.push(file.url ? await downloadAsAttachment(file) : file);
    await updateDraft(() => ({ type, foreign, note: note ?? '', files, replacesId: id }));
  }

  /** Moves the draft into the upload queue under a new id. A second call finds it empty. */
  function sendDraft({ note }) {
    return mutex.runExclusive(async () => {
      const draft = store.getState();
      if (draft.files.length === 0) return;
      await uploadQueue.enqueueSubmissions(
        [{ ...draft, note: note.trim(), id: crypto.createUuid() }],
        ({ puts, deletes }) => storage.commit({ puts, deletes: [...deletes, DRAFT_ROW] }),
      );
      store.setState(EMPTY_DRAFT);
    });
  }

  return {
    store,
    load,
    setType: (type) =>
      updateDraft(({ foreign }) => ({ type, foreign: foreign && canBeForeign(type) })),
    setForeign: (foreign) => updateDraft(() => ({ foreign })),
    setNote: (note) => updateDraft(() => ({ note })),
    addFile: (file) => updateFiles((files) => appendFile(files, file)),
    removeFile: (fileId) => updateFiles((files) => files.filter((file) => file.id !== fileId)),
    moveFile: ({ fileId, toIndex }) => updateFiles((files) => moveFile(files, fileId, toIndex)),
    rotateFile,
    copySubmission,
    discardDraft: () => updateDraft(() => EMPTY_DRAFT),
    sendDraft,
  };
}
