import { isKept } from '../../domain/invoices/invoices';
import { findSentFile, listUnsentPages } from '../../domain/submissions/keptInvoices';
import { appendFile } from '../../domain/submissions/submissions';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

const buildKeptFields = (files) => ({
  keptAt: new Date().toISOString(),
  attachments: files.reduce(appendFile, []),
});

const toQueuedDraft = ({ id, value: { type, foreign, note, attachments } }) => ({
  id,
  type,
  foreign,
  note: note ?? '',
  files: attachments,
});

/**
 * The invoices that are kept for later. Each is sent under its entry's id, so the server takes it
 * once from any number of phones. Its entry holds the pages until the server has them.
 */
export function createKeptInvoices({
  crashReporter,
  crypto,
  invoices,
  record,
  submissionIndex,
  uploadQueue,
}) {
  const findSubmission = (id) => submissionIndex.store.getState().submissions.get(id);

  /** Keeps `files` as a new invoice and returns its id. Throws if they exceed a submission's limits. */
  async function keepFiles(files, details = {}) {
    const invoiceId = crypto.createUuid();
    await invoices.updateInvoice(invoiceId, {
      type: 'invoice',
      ...details,
      ...buildKeptFields(files),
    });
    return invoiceId;
  }

  /** Queues each invoice that is still kept. `waitingIds` are those with pages not on this phone. */
  async function sendInvoices(invoiceIds) {
    await record.waitUntilLoaded();
    const { entries, missingFileIds } = record.store.getState();
    const localIds = uploadQueue.store.getState().submissions.map(({ id }) => id);
    const keptInvoices = invoiceIds
      .filter((id) => !localIds.includes(id) && !findSubmission(id))
      .map((id) => entries.invoice.get(id))
      .filter((invoice) => invoice && isKept(invoice.value));
    const isComplete = ({ value }) => value.attachments.every(({ id }) => !missingFileIds.has(id));
    const completeInvoices = keptInvoices.filter(isComplete);
    await uploadQueue.enqueueSubmissions(completeInvoices.map(toQueuedDraft));
    return {
      queuedIds: completeInvoices.map(({ id }) => id),
      waitingIds: keptInvoices.filter((invoice) => !isComplete(invoice)).map(({ id }) => id),
    };
  }

  /** Moves the pages that `row` was sent without to a new kept invoice, and returns its id. */
  async function separateUnsentPages(row) {
    const newId = crypto.createUuid();
    const { type, foreign, personId, provider } = row.invoice;
    const fields = { type, foreign, personId, provider, ...buildKeptFields(listUnsentPages(row)) };
    await invoices.updateInvoices([row.id, newId], (_value, id) =>
      id === newId ? fields : { attachments: [] },
    );
    return newId;
  }

  const omitSentPages = ({ attachments }, id) =>
    attachments.filter((page) => !findSentFile(page, findSubmission(id)));

  const needsCleanup = ({ id, value }) =>
    findSubmission(id) &&
    (isKept(value) || omitSentPages(value, id).length < value.attachments.length);

  // After a failure, the next change of the record or the index tries again.
  function removeSentPages() {
    const { entries, isLoaded } = record.store.getState();
    const invoiceIds = [...entries.invoice.values()].filter(needsCleanup).map(({ id }) => id);
    if (!isLoaded || invoiceIds.length === 0) return;
    invoices
      .updateInvoices(invoiceIds, (value, id) => ({
        keptAt: null,
        attachments: omitSentPages(value, id),
      }))
      .catch((error) => crashReporter.recordError('sent_page_removal', error));
  }

  const start = () => [
    subscribeToSelection(record.store, ({ entries }) => entries.invoice, removeSentPages),
    subscribeToSelection(submissionIndex.store, ({ submissions }) => submissions, removeSentPages),
  ];

  return { start, keepFiles, sendInvoices, separateUnsentPages };
}
