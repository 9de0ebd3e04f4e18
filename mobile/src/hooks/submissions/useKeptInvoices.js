import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useDuplicateConfirmation } from './useDuplicateConfirmation';
import { useRefundWarning } from './useRefundWarning';
import { listUndisputedValues } from '../../domain/invoices/invoices';
import { isDraftOf } from '../../domain/submissions/drafts';
import { useInvoices } from '../invoices/useInvoices';
import { showToast } from '../toasts';
import { useConfirmation } from '../useConfirmation';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

/** A mutation that sends the kept invoices `invoiceIds`, and resolves to false if the user declines. */
export function useKeptInvoiceSending() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keptInvoices, submissionDraft } = useServices();
  const invoices = useInvoices();
  const requestConfirmation = useConfirmation();
  const confirmNewFiles = useDuplicateConfirmation();
  const describeRefundRisks = useRefundWarning();

  const confirmSeveral = (values) =>
    requestConfirmation({
      title: t('invoices.kept.sendQuestion', { count: values.length }),
      message: [t('invoices.kept.sendMessage'), describeRefundRisks(values)]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('submissions.review.send'),
      variant: 'accent',
    });

  return useMutationWithErrorToast(async (invoiceIds) => {
    if (invoiceIds.some((id) => isDraftOf(submissionDraft.store.getState(), id))) {
      navigation.navigate('SubmitReview');
      showToast({ type: 'info', title: t('invoices.kept.unsavedChanges') });
      return false;
    }
    const values = listUndisputedValues(invoices, invoiceIds);
    if (values.length > 1 && !(await confirmSeveral(values))) return false;
    const files = values.flatMap(({ attachments }) => attachments);
    if (!(await confirmNewFiles(files))) return false;
    const { queuedIds, waitingIds } = await keptInvoices.sendInvoices(invoiceIds);
    if (queuedIds.length > 0) notificationAsync();
    if (waitingIds.length > 0) {
      showToast({
        type: 'error',
        title: t('invoices.kept.waitingTitle', { count: waitingIds.length }),
        message: t('invoices.kept.waitingMessage'),
      });
    }
    return true;
  });
}
