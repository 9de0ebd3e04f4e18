import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { PHOTO_PROFILES } from '../../constants/attachmentLimits';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { getAttachmentFileIds } from '../../domain/media/attachments';
import { hasUserInput } from '../../domain/submissions/drafts';
import { checkSharedFile, getSharedMediaType } from '../../domain/submissions/sharedFiles';
import { appendFile } from '../../domain/submissions/submissions';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const COLLECTION = 'sharedFiles';

const buildRow = (file) => ({
  collection: COLLECTION,
  id: file.id,
  value: file,
  fileIds: getAttachmentFileIds([file.source, file.attachment].filter(Boolean)),
});

const serializeError = ({ code = 'shared_file_unreadable', values }) => ({ code, values });

/**
 * Holds the files that other apps share, until the user assigns them. They are encrypted on
 * arrival, also while the app is locked, and become attachments later, because only the unlocked
 * app can open a PDF.
 */
export function createSharedFiles({
  attachmentImporter,
  crashReporter,
  crypto,
  deviceStatus,
  files,
  incomingFiles,
  keptInvoices,
  paymentCodes,
  storage,
  submissionDraft,
}) {
  const store = createStore(() => ({
    /** @type {import('../../domain/submissions/sharedFiles').SharedFile[]} */
    sharedFiles: [],
    hasUnseenFiles: false,
  }));
  const receiveMutex = new Mutex();
  const importMutex = new Mutex();

  const listFiles = () => store.getState().sharedFiles;

  async function load() {
    const sharedFiles = await storage.readRows(COLLECTION);
    sharedFiles.sort((first, second) => first.position - second.position);
    store.setState({ sharedFiles, hasUnseenFiles: sharedFiles.some((file) => file.source) });
  }

  async function storeFile({ uri, ...properties }) {
    const file = {
      id: crypto.createUuid(),
      name: properties.name.normalize('NFC'),
      mediaType: getSharedMediaType(properties),
      position: (listFiles().at(-1)?.position ?? 0) + 1,
    };
    try {
      checkSharedFile({ ...file, byteCount: await files.getTemporaryFileSize(uri) });
      const source = await storage.writeFile(await files.readTemporaryFile(uri));
      await storage.commit({ puts: [buildRow({ ...file, source })] });
      return { ...file, source };
    } catch (error) {
      const refusedFile = { ...file, error: serializeError(error) };
      // On a full disk, the refusal is still shown from memory.
      await storage.commit({ puts: [buildRow(refusedFile)] }).catch(() => {});
      return refusedFile;
    }
  }

  async function storeFiles(arrivedFiles) {
    for (const arrivedFile of arrivedFiles) {
      const file = await storeFile(arrivedFile);
      store.setState({ sharedFiles: [...listFiles(), file] });
    }
    store.setState({ hasUnseenFiles: true });
  }

  const receiveFiles = () =>
    receiveMutex
      .runExclusive(() => incomingFiles.consumeFiles(storeFiles))
      .catch((error) => crashReporter.recordError('incoming_files', error));

  async function importSource({ source, name, mediaType }) {
    const bytes = await storage.readFile(source);
    const uri = await files.writeTemporaryFile({ name: 'shared', bytes });
    return mediaType === MEDIA_TYPES.pdf
      ? attachmentImporter.importPdf({ uri, name })
      : attachmentImporter.importPhoto({ uri, mediaType }, PHOTO_PROFILES.document);
  }

  async function deleteFiles(deletedFiles) {
    const ids = deletedFiles.map(({ id }) => id);
    await storage.commit({ deletes: ids.map((id) => ({ collection: COLLECTION, id })) });
    store.setState({ sharedFiles: listFiles().filter(({ id }) => !ids.includes(id)) });
  }

  const isAlreadyWaiting = ({ attachment }) =>
    Boolean(attachment?.sha256) &&
    listFiles().some((other) => other.attachment?.sha256 === attachment.sha256);

  async function importFile({ source, ...file }) {
    const importedFile = await importSource({ ...file, source }).then(
      (attachment) => ({ ...file, attachment }),
      (error) => ({ ...file, error: serializeError(error) }),
    );
    if (isAlreadyWaiting(importedFile)) return deleteFiles([file]);
    await storage.commit({ puts: [buildRow(importedFile)] });
    store.setState({
      sharedFiles: listFiles().map((other) => (other.id === file.id ? importedFile : other)),
    });
  }

  /** Gives every file an `attachment` or an `error`, and drops a repeated PDF. It needs a mounted `PdfInspector`. */
  const importFiles = () =>
    importMutex.runExclusive(async () => {
      for (const file of listFiles().filter(({ source }) => source)) await importFile(file);
    });

  const removeFiles = (removedFiles) => importMutex.runExclusive(() => deleteFiles(removedFiles));

  const listAttachments = (importedFiles) => importedFiles.map(({ attachment }) => attachment);

  /** Appends all of `importedFiles` to the draft, or none if they exceed its limits. */
  async function addToDraft(importedFiles) {
    const attachments = listAttachments(importedFiles);
    const draft = submissionDraft.store.getState();
    attachments.reduce(appendFile, draft.files);
    // This resets the type that an abandoned first step has left.
    if (!hasUserInput(draft)) await submissionDraft.discardDraft();
    for (const attachment of attachments) await submissionDraft.addFile(attachment);
    await removeFiles(importedFiles);
  }

  async function readPaymentDetails(attachments) {
    for (const attachment of attachments) {
      const paymentCode = await paymentCodes.readPaymentCode(attachment);
      if (paymentCode) return paymentCode;
    }
    return {};
  }

  /** Keeps each of `groups` as one invoice and returns their ids. */
  async function keepAsInvoices(groups) {
    const ids = [];
    for (const group of groups) {
      const attachments = listAttachments(group);
      ids.push(await keptInvoices.keepFiles(attachments, await readPaymentDetails(attachments)));
      await removeFiles(group);
    }
    return ids;
  }

  function start() {
    receiveFiles();
    return [
      incomingFiles.subscribe(receiveFiles),
      subscribeToSelection(deviceStatus.store, (state) => state.isForeground, receiveFiles),
    ];
  }

  return {
    store,
    load,
    start,
    markFilesSeen: () => store.setState({ hasUnseenFiles: false }),
    importFiles,
    removeFiles,
    addToDraft,
    keepAsInvoices,
  };
}
