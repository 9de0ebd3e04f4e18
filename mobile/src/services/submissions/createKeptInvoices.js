import { isKept } from '../../domain/invoices/invoices';
import { appendFile } from '../../domain/submissions/submissions';

/**
 * The invoices that are kept for later. Each is sent under its entry's id, so the server takes it
 * once from any number of phones.
 */
export function createKeptInvoices({ crypto, invoices, record, uploadQueue }) {
  /** Keeps `files` as a new invoice and returns its id. Throws if they exceed a submission's limits. */
  async function keepFiles(files, details = {}) {
    const invoiceId = crypto.createUuid();
    await invoices.updateInvoice(invoiceId, {
      type: 'invoice',
      ...details,
      keptAt: new Date().toISOString(),
      attachments: files.reduce(appendFile, []),
    });
    return invoiceId;
  }

  /** Queues each invoice that is still kept. `waitingIds` are those with pages not on this phone. */
  async function sendInvoices(invoiceIds) {
    await record.waitUntilLoaded();
    const { entries, missingFileIds } = record.store.getState();
    const { submissions } = uploadQueue.store.getState();
    const keptInvoices = invoiceIds
      .map((id) => entries.invoice.get(id))
      .filter((invoice) => invoice && isKept(invoice.value))
      .filter(({ id }) => !submissions.some((submission) => submission.id === id));
    const isComplete = ({ value }) => value.attachments.every(({ id }) => !missingFileIds.has(id));
    const completeInvoices = keptInvoices.filter(isComplete);
    await uploadQueue.enqueueSubmissions(
      completeInvoices.map(({ id, value: { type, foreign, note, attachments } }) => ({
        id,
        type,
        foreign,
        note: note ?? '',
        files: attachments,
      })),
    );
    return {
      queuedIds: completeInvoices.map(({ id }) => id),
      waitingIds: keptInvoices.filter((invoice) => !isComplete(invoice)).map(({ id }) => id),
    };
  }

  return { keepFiles, sendInvoices };
}
