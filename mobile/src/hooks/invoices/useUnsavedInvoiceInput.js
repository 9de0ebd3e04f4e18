import { useStore } from 'zustand';

import { useServices } from '../useServices';

const EMPTY_INPUT = {};

const getDraftId = (invoiceId) => `invoice-${invoiceId}`;

/** The text that was typed into the details form of a sent or kept invoice, by field. */
export function useUnsavedInvoiceInput(invoiceId) {
  return useStore(
    useServices().recordDrafts.store,
    ({ drafts }) => drafts.find(({ id }) => id === getDraftId(invoiceId))?.values ?? EMPTY_INPUT,
  );
}

/** Returns a function that stores such text, or deletes it if `values` is empty. */
export function useInvoiceInputSaving(invoiceId) {
  const { recordDrafts } = useServices();
  const id = getDraftId(invoiceId);
  return function saveInput(values) {
    if (Object.keys(values).length === 0) return recordDrafts.deleteDraft(id);
    return recordDrafts.saveDraft({
      id,
      route: { name: 'InvoiceEditor', params: { invoiceId } },
      section: 'invoice',
      values,
      openedVersions: [],
      isChanged: true,
    });
  };
}
