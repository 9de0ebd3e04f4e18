import { notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

/** A mutation of `isPaid`. It syncs without the usual delay, so that nobody else pays the invoice. */
export function usePaymentMark(invoiceId) {
  const { t } = useTranslation();
  const { invoices, sync } = useServices();
  return useMutationWithErrorToast(async (isPaid) => {
    await (isPaid ? invoices.markPaid(invoiceId) : invoices.markUnpaid(invoiceId));
    sync.syncNow();
    notificationAsync();
    AccessibilityInfo.announceForAccessibility(
      t(isPaid ? 'invoices.payment.marked' : 'invoices.payment.unmarked'),
    );
  });
}
