import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PayerRow } from './PayerRow';
import { describeDecision, getAmountProps, getPayerTitle } from './payerShares';
import { InsurerReason } from '../../components/invoices/InsurerReason';
import { Column } from '../../components/layout';
import {
  acceptsPostalPayment,
  getPostalCents,
  hasFirstPayment,
  lacksPostalPayment,
  listItemsAfterPostal,
} from '../../domain/invoices/insurerPayments';
import { hasYearlyTerms } from '../../domain/invoices/rates';
import { getYear, isDecided, isShort } from '../../domain/invoices/shares';
import { useFormatters } from '../../hooks/useFormatters';

function describeInsurerState(row, t, formatters) {
  const { insurer, rates } = row.shares;
  if (lacksPostalPayment(row)) {
    const date = formatters.formatShortDate(row.postalStatementOn);
    return t('costs.shares.states.postal', { date });
  }
  if (isDecided(insurer)) return describeDecision(insurer, t, formatters);
  // With a deductible, what a kept invoice returns depends on those that are sent with it.
  if (insurer.state === 'kept' && insurer.expectedCents > 0 && rates.deductibleCents === 0) {
    const amount = formatters.formatMoney(insurer.expectedCents);
    return t('costs.shares.states.keptEstimate', { amount });
  }
  return t(`costs.shares.states.${insurer.state}`);
}

function getPaymentKey({ invoicedCents, reimbursedCents }) {
  if (invoicedCents > 0) return 'first';
  return reimbursedCents < 0 ? 'reclaim' : 'further';
}

/** Lists the single payments, unless there is only the one that the row's figure shows. */
function describePayments(row, t, { formatMoney, formatShortDate }) {
  const items = row.reimbursement?.items ?? [];
  const describeItem = (item) =>
    t(`costs.shares.payments.${getPaymentKey(item)}`, {
      amount: formatMoney(Math.abs(item.reimbursedCents)),
      date: formatShortDate(item.issuedAt),
    });
  const postalCents = getPostalCents(row);
  if (postalCents === null || items.length === 0)
    return hasFirstPayment(row) && items.length === 1 ? [] : items.map(describeItem);
  const laterItems = listItemsAfterPostal(row);
  const postalKey = hasFirstPayment(row) ? 'postalTotal' : 'postal';
  return [
    ...items.filter((item) => !laterItems.includes(item)).map(describeItem),
    t(`costs.shares.payments.${postalKey}`, { amount: formatMoney(postalCents) }),
    ...laterItems.map(describeItem),
  ];
}

function useInsurerLinks(row) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, reference, reimbursement, shares } = row;
  const { insurer, insuredId, rates, treatmentDate } = shares;
  const canEnterPayment = reference && insurer.state !== 'rejected' && acceptsPostalPayment(row);
  const isEntered = getPostalCents(row) !== null;
  return [
    reimbursement && {
      text: t('costs.shares.actions.statement'),
      onPress: () => navigate('Statement', { id: reimbursement.statementId }),
    },
    canEnterPayment && {
      text: t(`costs.shares.actions.${isEntered ? 'edit' : 'enterPayment'}`),
      label: t(`costs.shares.actions.${isEntered ? 'editInsurer' : 'enterInsurer'}`),
      onPress: () => navigate('InsurerPayment', { id }),
    },
    insurer.state === 'kept' &&
      insuredId &&
      hasYearlyTerms(rates) && {
        text: t('costs.sendOrKeep.name'),
        onPress: () =>
          navigate('SendOrKeep', { personId: insuredId, year: getYear(treatmentDate) }),
      },
  ];
}

export function InsurerRow({ row }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { reimbursement, shares } = row;
  const { insurer, rates, amountCents } = shares;
  const reasons = new Set(reimbursement?.items.flatMap(({ reason }) => reason ?? []));
  const statedCents = reimbursement?.invoicedCents;
  return (
    <PayerRow
      payer="insurer"
      title={getPayerTitle('insurer', rates?.coveragePercent, t)}
      {...getAmountProps(insurer)}
      status={describeInsurerState(row, t, formatters)}
      isWarning={isShort(insurer)}
      notes={[
        insurer.deductedCents > 0 &&
          insurer.state !== 'kept' &&
          t('costs.shares.deducted', { amount: formatters.formatMoney(insurer.deductedCents) }),
        ...describePayments(row, t, formatters),
        statedCents > 0 &&
          statedCents !== amountCents &&
          t('costs.shares.otherAmount', { amount: formatters.formatMoney(statedCents) }),
      ]}
      links={useInsurerLinks(row)}
    >
      {(isShort(insurer) || reasons.size > 0) && (
        <Column marginTop="$sm">
          <InsurerReason reason={[...reasons].join('\n') || null} reference={row.reference} />
        </Column>
      )}
    </PayerRow>
  );
}
