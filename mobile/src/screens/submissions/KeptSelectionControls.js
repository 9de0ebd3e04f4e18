import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { RefundNote } from './RefundNote';
import { Button } from '../../components/Button';
import { listUndisputedValues } from '../../domain/invoices/invoices';
import { useInvoices } from '../../hooks/invoices/useInvoices';
import { useKeptInvoiceSending } from '../../hooks/submissions/useKeptInvoices';

/** Starts the `selection` of `useKeptSelection`, and then selects all or none. */
export function SelectButton({ selection: { isActive, isComplete, selectAll, selectNone } }) {
  const { t } = useTranslation();
  const activeTextName = isComplete ? 'none' : 'all';
  return (
    <Button
      variant="link"
      label={t(`submissions.selection.${isActive ? activeTextName : 'start'}`)}
      onPress={isActive && !isComplete ? selectAll : selectNone}
    />
  );
}

export function SelectionFooter({ selection: { selectedIds, end }, onSent }) {
  const { t } = useTranslation();
  const sending = useKeptInvoiceSending();
  const invoices = useInvoices();

  async function sendSelection() {
    // The mutation shows its own error.
    if (await sending.mutateAsync(selectedIds).catch(() => false)) onSent();
  }

  return (
    <>
      <RefundNote invoices={listUndisputedValues(invoices, selectedIds)} />
      <Button
        variant="accent"
        icon={Send}
        label={t('submissions.selection.send', { count: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        isBusy={sending.isPending}
        onPress={sendSelection}
      />
      <Button variant="link" label={t('common.cancel')} onPress={end} />
    </>
  );
}
