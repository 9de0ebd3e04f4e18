import { useTranslation } from 'react-i18next';

import { RowGuard } from './RowGuard';
import { SavingFormScreen, useSavingForm } from './SavingForm';
import { PersonChips } from '../../components/invoices/PersonChips';
import { DisputedValuesNotice } from '../../components/record/DisputedValuesNotice';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { paperClaimSchema } from '../../domain/costs/schemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

function PaperClaimForm({ row: { id, invoice, item } }) {
  const { t } = useTranslation();
  const { invoices } = useServices();
  const { formatDate, formatMoney } = useFormatters();
  const { form, saving } = useSavingForm({
    schema: paperClaimSchema,
    initialValues: {
      personId: invoice?.personId ?? null,
      treatmentDate: invoice?.treatmentDate ?? null,
    },
    saveValues: (fields) => invoices.updateInvoice(id, fields),
    savedMessage: t('costs.paperClaim.saved'),
  });
  const values = {
    date: formatDate(item.issuedAt),
    invoiced: formatMoney(item.invoicedCents),
    reimbursed: formatMoney(item.reimbursedCents),
  };

  return (
    <SavingFormScreen
      form={form}
      saving={saving}
      headline={<TranslatedHeadline textKey="costs.paperClaim" values={values} />}
    >
      <DisputedValuesNotice kind="invoice" entryId={id} />
      <form.AppField name="personId">
        {(field) => (
          <PersonChips hasLabel personId={field.state.value} onChange={field.handleChange} />
        )}
      </form.AppField>
      <form.AppField name="treatmentDate">
        {(field) => (
          <field.DateField
            label={t('invoices.fields.treatmentDate')}
            hint={t('costs.paperClaim.dateHint')}
            maximumDate={item.issuedAt}
            isClearable
          />
        )}
      </form.AppField>
    </SavingFormScreen>
  );
}

/** Takes the person and the treatment date of an invoice that was claimed outside Tilia. */
export function PaperClaimScreen({ route }) {
  return <RowGuard id={route.params.id}>{(row) => <PaperClaimForm row={row} />}</RowGuard>;
}
