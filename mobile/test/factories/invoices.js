import { randomUUID } from 'node:crypto';

import { storeAttachment } from './record';
import { getInvoices } from '../../src/domain/invoices/invoices';

export const getInvoice = ({ record }, invoiceId) =>
  getInvoices(record.store.getState().entries).get(invoiceId);

export const listInvoices = ({ record }) => [
  ...getInvoices(record.store.getState().entries).values(),
];

/** Saves `details` under `invoiceId`, and returns that id. */
export async function addInvoice({ invoices }, details, invoiceId = randomUUID()) {
  await invoices.updateInvoice(invoiceId, details);
  return invoiceId;
}

export const storePage = (services, content) =>
  storeAttachment(services, content, { mediaType: 'image/jpeg', name: null });

/** Keeps an invoice with one photo of the size that `buildSubmission` reports, and returns its id. */
export async function addKeptInvoice(services, details) {
  return services.keptInvoices.keepFiles([await storePage(services, 'one')], details);
}
