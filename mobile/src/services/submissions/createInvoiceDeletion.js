import { Mutex } from 'async-mutex';

import { getUndisputedValue } from '../../domain/invoices/invoices';
import { subscribeToSelection } from '../../utils/subscribeToSelection';

export const DELETED_DETAILS_COLLECTION = 'deletedInvoiceDetails';

/**
 * Deletes the entry of an invoice that the index lacks. Its upload may have arrived all the same,
 * from this phone or another, so a local row holds its details until the index is up to date.
 */
export function createInvoiceDeletion({
  crashReporter,
  invoices,
  record,
  serverAccess,
  storage,
  submissionIndex,
}) {
  const mutex = new Mutex();
  const findInvoice = (id) => record.store.getState().entries.invoice.get(id);

  async function restoreSentDetails() {
    const deletedInvoices = await storage.readRows(DELETED_DETAILS_COLLECTION);
    if (deletedInvoices.length === 0) return;
    await Promise.all([submissionIndex.refresh(), record.waitUntilLoaded()]);
    const { submissions, error } = submissionIndex.store.getState();
    if (error) return;
    for (const { id, details } of deletedInvoices) {
      const rows = { deletes: [{ collection: DELETED_DETAILS_COLLECTION, id }] };
      if (submissions.has(id) && !findInvoice(id)) await invoices.updateInvoice(id, details, rows);
      else await storage.commit(rows);
    }
  }

  function restoreIfAvailable() {
    if (!serverAccess.store.getState().isAvailable) return;
    mutex
      .runExclusive(restoreSentDetails)
      .catch((error) => crashReporter.recordError('invoice_restore', error));
  }

  async function deleteInvoice(id) {
    const invoice = findInvoice(id);
    if (!invoice) return;
    const details = { ...getUndisputedValue(invoice), keptAt: null, attachments: [] };
    await record.deleteEntries('invoice', [id], {
      puts: [{ collection: DELETED_DETAILS_COLLECTION, id, value: { id, details } }],
    });
    restoreIfAvailable();
  }

  const start = () => [
    serverAccess.store.subscribe(restoreIfAvailable),
    subscribeToSelection(submissionIndex.store, ({ error }) => error === null, restoreIfAvailable),
  ];

  return { start, deleteInvoice };
}
