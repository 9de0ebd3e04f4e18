import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components/invoices/MoneyField';
import { needsStatedAmount } from '../../domain/invoices/insurerPayments';
import { useFormatters } from '../../hooks/useFormatters';

export const buildPaymentValues = ({ amountCents, paidCents }, { formatAmount }) => ({
  amountCents: amountCents === null ? '' : formatAmount(amountCents),
  paidCents: paidCents === null ? '' : formatAmount(paidCents),
});

/** Asks for a payer's payment, and for the invoice's amount unless that is known otherwise. */
export function PaymentFields({ form, label, row, expectedCents }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hint =
    expectedCents === null
      ? t('costs.payment.hint')
      : t('costs.payment.expectedHint', { amount: formatMoney(expectedCents) });
  return (
    <>
      {needsStatedAmount(row) && (
        <form.AppField name="amountCents">
          {() => <MoneyField label={t('costs.overview.invoiceAmount')} />}
        </form.AppField>
      )}
      <form.AppField name="paidCents">
        {() => <MoneyField label={label} hint={hint} selectTextOnFocus />}
      </form.AppField>
    </>
  );
}
