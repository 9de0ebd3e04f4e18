import { InvoiceFormScreen } from '../../components/invoices/InvoiceFormScreen';
import { useDraftInvoice } from '../../hooks/submissions/useSubmissionDraft';
import { useServices } from '../../hooks/useServices';

export function SubmitDetailsScreen() {
  const { submissionDraft } = useServices();
  const { invoiceId, value } = useDraftInvoice();
  return (
    <InvoiceFormScreen
      invoiceId={invoiceId}
      value={value}
      saveChanges={submissionDraft.setDetails}
    />
  );
}
