import { InvoiceFormScreen } from '../../components/invoices/InvoiceFormScreen';
import { useDraftInvoice } from '../../hooks/submissions/useSubmissionDraft';
import { useServices } from '../../hooks/useServices';

export function SubmitDetailsScreen() {
  const { submissionDraft } = useServices();
  const { invoiceId, value, unsavedInput } = useDraftInvoice();
  return (
    <InvoiceFormScreen
      invoiceId={invoiceId}
      value={value}
      unsavedInput={unsavedInput}
      saveInput={submissionDraft.setDetailsInput}
      saveChanges={submissionDraft.setDetails}
    />
  );
}
