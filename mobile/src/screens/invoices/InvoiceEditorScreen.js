import { InvoiceFormScreen } from '../../components/invoices/InvoiceFormScreen';
import { DisputedValuesNotice } from '../../components/record/DisputedValuesNotice';
import { PendingRecordScreen } from '../../components/record/PendingRecordScreen';
import { BLANK_INVOICE } from '../../domain/invoices/invoices';
import { useInvoice } from '../../hooks/invoices/useInvoices';
import {
  useInvoiceInputSaving,
  useUnsavedInvoiceInput,
} from '../../hooks/invoices/useUnsavedInvoiceInput';
import { useRecordStatus } from '../../hooks/record/useRecord';
import { useServices } from '../../hooks/useServices';

export function InvoiceEditorScreen({ route }) {
  const { invoiceId } = route.params;
  const { invoices } = useServices();
  const { isLoaded } = useRecordStatus();
  const invoice = useInvoice(invoiceId);
  const unsavedInput = useUnsavedInvoiceInput(invoiceId);
  const saveInput = useInvoiceInputSaving(invoiceId);
  if (!isLoaded) return <PendingRecordScreen />;
  return (
    <InvoiceFormScreen
      invoiceId={invoiceId}
      value={invoice?.value ?? BLANK_INVOICE}
      unsavedInput={unsavedInput}
      saveInput={saveInput}
      saveChanges={(changes) => invoices.updateInvoice(invoiceId, changes)}
    >
      <DisputedValuesNotice kind="invoice" entryId={invoiceId} />
    </InvoiceFormScreen>
  );
}
