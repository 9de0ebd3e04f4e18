import { useTranslation } from 'react-i18next';

import { isKept } from '../../domain/invoices/invoices';
import { useConfirmation } from '../useConfirmation';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

/** Whether `row` is a kept invoice in the queue, which its cancellation makes a kept one again. */
export const returnsToKept = ({ id, invoiceId, invoice }) =>
  id === invoiceId && invoice !== null && isKept(invoice);

/** A mutation that takes `row` out of the queue after a confirmation, and resolves to whether it did. */
export function useSubmissionDeletion(row) {
  const { t } = useTranslation();
  const { invoiceDeletion, submissionIndex, uploadQueue } = useServices();
  const requestConfirmation = useConfirmation();
  const textKey = returnsToKept(row) ? 'submissions.cancellation' : 'submissions.deletion';

  return useMutationWithErrorToast(async () => {
    const mayHaveArrived = row.status === 'queued' && row.wasAttempted;
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.${mayHaveArrived ? 'uncertainMessage' : 'message'}`, {
        count: row.pageCount,
      }),
      confirmLabel: t(`${textKey}.confirm`),
    });
    if (!isConfirmed) return false;
    // If the server has the submission, this takes it out of the queue and the cancellation fails.
    if (mayHaveArrived) await submissionIndex.refresh();
    await uploadQueue.cancelSubmission(row.id, { isAttemptExpected: mayHaveArrived });
    const ownsInvoice = row.invoice !== null && row.id === row.invoiceId;
    if (ownsInvoice && !returnsToKept(row)) await invoiceDeletion.deleteInvoice(row.invoiceId);
    return true;
  });
}
