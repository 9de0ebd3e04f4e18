import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { PHOTO_PROFILES } from '../../constants/attachmentLimits';
import { isKept } from '../../domain/invoices/invoices';
import { getAttachmentFileIds } from '../../domain/media/attachments';
import { EMPTY_DRAFT, getDraftDetails, getKeptFields } from '../../domain/submissions/drafts';
import { appendFile, canBeForeign, moveFile } from '../../domain/submissions/submissions';

const DRAFT_ROW = { collection: 'submissionDraft', id: 'current' };
const MAX_SCAN_WAIT_MS = 3000;

const listIds = (files) => files.map(({ id }) => id);

const buildKeptDraft = ({ id, value: { type, foreign, note, attachments } }) => ({
  ...EMPTY_DRAFT,
  type,
  foreign,
  note: note ?? '',
  files: attachments,
  submissionId: id,
  invoiceId: id,
  keptFileIds: listIds(attachments),
});

/** The one submission that the user is composing. Every change is stored at once. */
export function createDraftService({
  attachmentImporter,
  crashReporter,
  crypto,
  invoices,
  media,
  paymentCodes,
  record,
  storage,
  uploadQueue,
}) {
  const store = createStore(() => EMPTY_DRAFT);
  const mutex = new Mutex();
  let pendingScans = Promise.resolve();

  const getInvoice = (invoiceId) => record.store.getState().entries.invoice.get(invoiceId);

  async function load() {
    store.setState({ ...(await storage.readRow(DRAFT_ROW.collection, DRAFT_ROW.id)) });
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

  async function scanFile(file) {
    if (!listIds(store.getState().files).includes(file.id)) return;
    const paymentCode = await paymentCodes.readPaymentCode(file);
    if (!paymentCode) return;
    await updateDraft((draft) => ({
      paymentCodes: { ...draft.paymentCodes, [file.id]: paymentCode },
    }));
  }

  /** Scans run in the background and one at a time, so that they never delay the camera. */
  function requestScan(file) {
    pendingScans = pendingScans
      .then(() => scanFile(file))
      .catch((error) => crashReporter.recordError('payment_code', error));
  }

  async function waitForScans() {
    let timeoutId;
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(resolve, MAX_SCAN_WAIT_MS);
    });
    await Promise.race([pendingScans, timeout]);
    clearTimeout(timeoutId);
  }

  async function addFile(file) {
    await updateFiles((files) => appendFile(files, file));
    requestScan(file);
  }

  async function rotateFile(photo) {
    const rotatedPhoto = await attachmentImporter.rotatePhoto(photo, PHOTO_PROFILES.document);
    await waitForScans();
    await updateDraft((draft) => ({
      files: draft.files.map((file) => (file.id === photo.id ? rotatedPhoto : file)),
      paymentCodes: { ...draft.paymentCodes, [rotatedPhoto.id]: draft.paymentCodes[photo.id] },
    }));
  }

  async function downloadAsAttachment(file) {
    const { mediaType, name, pageCount } = file;
    const storedFile = await storage.writeFile(await media.readBytes(file));
    return { ...storedFile, mediaType, name, pageCount, sha256: null, thumbnail: null };
  }

  /**
   * Replaces the draft with a copy of a rejected submission. One without a `reference` never reached
   * the server, so it is sent again under its own id.
   */
  async function copySubmission(submission) {
    const { id, invoiceId = id, reference, replacesId = null, type, foreign, note } = submission;
    const files = [];
    for (const file of submission.files) {
      files.push(file.url ? await downloadAsAttachment(file) : file);
    }
    const invoice = getInvoice(id);
    const keptFileIds = invoice && isKept(invoice.value) ? listIds(files) : null;
    await updateDraft(() => ({
      ...EMPTY_DRAFT,
      type,
      foreign,
      note: note ?? '',
      files,
      invoiceId,
      ...(reference ? { replacesId: id } : { submissionId: id, replacesId, keptFileIds }),
    }));
  }

  /** Replaces the draft with a kept invoice, which stays as it is until the draft is kept or sent. */
  const openKeptInvoice = (invoiceId) => updateDraft(() => buildKeptDraft(getInvoice(invoiceId)));

  const discardDraft = () => updateDraft(() => EMPTY_DRAFT);

  async function closeUnchangedInvoice() {
    const draft = store.getState();
    const invoice = getInvoice(draft.invoiceId);
    if (invoice && isEqual(draft, buildKeptDraft(invoice))) await discardDraft();
  }

  /** Deletes the draft and saves its invoice entry, in one transaction with `rows`. */
  function commitDraft(draft, { isKeeping }, { puts, deletes = [] } = {}) {
    const rows = { puts, deletes: [...deletes, DRAFT_ROW] };
    // Without details, sending does not depend on the record.
    if (!isKeeping && isEqual(getDraftDetails(draft), {})) return storage.commit(rows);
    const getChanges = (value) => ({
      ...getDraftDetails(draft, value),
      ...(isKeeping && getKeptFields(draft, value, new Date())),
    });
    return invoices.updateInvoice(draft.invoiceId, getChanges, rows);
  }

  /** Passes the draft, with its ids, to `commit` and empties it. A second call finds it empty. */
  async function finishDraft(note, commit) {
    await waitForScans();
    await mutex.runExclusive(async () => {
      const draft = store.getState();
      if (draft.files.length === 0) return;
      const submissionId = draft.submissionId ?? crypto.createUuid();
      const invoiceId = draft.invoiceId ?? draft.replacesId ?? submissionId;
      await commit({ ...draft, note: note.trim(), submissionId, invoiceId });
      store.setState(EMPTY_DRAFT);
    });
  }

  /** A kept invoice stays kept until the server has it, so cancelling its upload loses nothing. */
  function enqueueDraft(draft) {
    const { submissionId: id, type, foreign, note, files, replacesId, keptFileIds } = draft;
    return uploadQueue.enqueueSubmissions(
      [{ id, type, foreign, note, files, replacesId }],
      (rows) => commitDraft(draft, { isKeeping: keptFileIds !== null }, rows),
    );
  }

  return {
    store,
    load,
    setType: (type) =>
      updateDraft(({ foreign }) => ({ type, foreign: foreign && canBeForeign(type) })),
    setForeign: (foreign) => updateDraft(() => ({ foreign })),
    setNote: (note) => updateDraft(() => ({ note })),
    setDetails: (changes) =>
      updateDraft(({ details }) => ({ details: { ...details, ...changes } })),
    // The input is only a precaution, so its failure does not block the form.
    setDetailsInput: (detailsInput) =>
      updateDraft(() => ({ detailsInput })).catch((error) =>
        crashReporter.recordError('record_draft', error),
      ),
    addFile,
    removeFile: (fileId) => updateFiles((files) => files.filter((file) => file.id !== fileId)),
    moveFile: ({ fileId, toIndex }) => updateFiles((files) => moveFile(files, fileId, toIndex)),
    rotateFile,
    copySubmission,
    openKeptInvoice,
    closeUnchangedInvoice,
    discardDraft,
    sendDraft: ({ note }) => finishDraft(note, enqueueDraft),
    keepDraft: ({ note }) => finishDraft(note, (draft) => commitDraft(draft, { isKeeping: true })),
  };
}
