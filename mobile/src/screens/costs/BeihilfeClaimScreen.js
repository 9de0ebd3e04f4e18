import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildPaymentValues, PaymentFields } from './PaymentFields';
import { RowGuard } from './RowGuard';
import { SavingFormScreen, useSavingForm } from './SavingForm';
import { Headline } from '../../components/Headline';
import { beihilfeClaimSchema, CLAIM_STAGES } from '../../domain/costs/schemas';
import { isDecided } from '../../domain/invoices/shares';
import { getRowName } from '../../domain/submissions/labels';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../utils/joinLabels';

function getStage(beihilfe) {
  if (isDecided(beihilfe)) return 'paid';
  return beihilfe.state === 'overdue' ? 'toFile' : beihilfe.state;
}

function BeihilfeClaimForm({ row, initialStage }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const names = useShortNames();
  const today = useToday();
  const { beihilfe: beihilfeService } = useServices();
  const [openedRow] = useState(row);
  const { invoice, shares } = openedRow;
  const { amountCents, beihilfe, rates } = shares;
  const paidCents = invoice?.beihilfePaidCents ?? beihilfe.expectedCents;
  const hasRate = rates?.beihilfePercent > 0;
  const { form, saving } = useSavingForm({
    schema: beihilfeClaimSchema,
    initialValues: {
      stage: initialStage ?? getStage(beihilfe),
      percent: hasRate ? String(rates.beihilfePercent) : null,
      filedDate: invoice?.beihilfeFiledDate ?? today,
      ...buildPaymentValues({ amountCents, paidCents }, formatters),
    },
    saveValues: (claim) => beihilfeService.saveClaim(openedRow, claim),
    savedMessage: t('beihilfe.claim.saved'),
  });
  const stage = useSelector(form.store, ({ values }) => values.stage);
  const subtitle = joinLabels(
    names.get(shares.personId),
    formatters.formatShortDate(shares.invoiceDate),
    amountCents !== null && formatters.formatMoney(amountCents),
  );

  return (
    <SavingFormScreen
      form={form}
      saving={saving}
      headline={
        <Headline overline={t('beihilfe.name')} title={getRowName(row, t)} subtitle={subtitle} />
      }
    >
      <form.AppField name="stage">
        {(field) => (
          <field.ChoiceField
            label={t('beihilfe.claim.stage')}
            options={CLAIM_STAGES.map((value) => ({
              value,
              label: t(`beihilfe.claim.stages.${value}`),
            }))}
          />
        )}
      </form.AppField>
      {stage === 'paid' && (
        <PaymentFields
          form={form}
          label={t('beihilfe.claim.amount')}
          row={openedRow}
          expectedCents={beihilfe.expectedCents}
        />
      )}
      {(stage === 'filed' || stage === 'paid') && (
        <form.AppField name="filedDate">
          {(field) => <field.DateField label={t('beihilfe.claim.filedDate')} maximumDate={today} />}
        </form.AppField>
      )}
      {hasRate && (
        <form.AppField name="percent">
          {(field) => (
            <field.TextField
              label={t('beihilfe.claim.percent')}
              hint={t('beihilfe.claim.percentHint')}
              inputMode="numeric"
              autoComplete="off"
            />
          )}
        </form.AppField>
      )}
    </SavingFormScreen>
  );
}

/** Edits one invoice's claim. `params.stage` preselects the next step. */
export function BeihilfeClaimScreen({ route: { params } }) {
  return (
    <RowGuard id={params.id} isEditable={({ shares }) => Boolean(shares?.beihilfe)}>
      {(row) => <BeihilfeClaimForm row={row} initialStage={params.stage} />}
    </RowGuard>
  );
}
