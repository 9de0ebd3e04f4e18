import { useTranslation } from 'react-i18next';

import { buildPaymentValues, PaymentFields } from './PaymentFields';
import { RowGuard } from './RowGuard';
import { SavingFormScreen, useSavingForm } from './SavingForm';
import { Button } from '../../components/Button';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { insurerPaymentSchema } from '../../domain/costs/schemas';
import { hasFirstPayment, needsStatedAmount } from '../../domain/invoices/insurerPayments';
import { getRowName } from '../../domain/submissions/labels';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function InsurerPaymentForm({ row }) {
  const { t } = useTranslation();
  const { invoices } = useServices();
  const { invoiceId, invoice, shares } = row;
  const paidCents = invoice?.postalReimbursementCents ?? null;
  const { form, saving, closeScreen } = useSavingForm({
    schema: insurerPaymentSchema,
    initialValues: buildPaymentValues(
      { amountCents: shares.amountCents, paidCents },
      useFormatters(),
    ),
    saveValues: (values) =>
      invoices.updateInvoice(invoiceId, {
        postalReimbursementCents: values.paidCents,
        ...(needsStatedAmount(row) && { statedAmountCents: values.amountCents }),
      }),
    savedMessage: t('costs.insurerPayment.saved'),
  });
  const removal = useMutationWithErrorToast(
    () => invoices.updateInvoice(invoiceId, { postalReimbursementCents: null }),
    { onSuccess: () => closeScreen(t('costs.insurerPayment.removed')) },
  );

  return (
    <SavingFormScreen
      form={form}
      saving={saving}
      headline={<TranslatedHeadline textKey="costs.insurerPayment" overline={getRowName(row, t)} />}
    >
      <PaymentFields
        form={form}
        label={t(`costs.insurerPayment.${hasFirstPayment(row) ? 'total' : 'amount'}`)}
        row={row}
        expectedCents={shares.insurer.expectedCents}
      />
      {paidCents !== null && (
        <Button
          variant="dangerLink"
          label={t('costs.insurerPayment.remove')}
          isBusy={removal.isPending}
          onPress={removal.mutate}
        />
      )}
    </SavingFormScreen>
  );
}

/** Takes the amount of a statement that came by post. */
export function InsurerPaymentScreen({ route }) {
  return (
    <RowGuard id={route.params.id} isEditable={({ shares }) => shares !== null}>
      {(row) => <InsurerPaymentForm row={row} />}
    </RowGuard>
  );
}
