import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PayerRow } from './PayerRow';
import { Card } from '../../components/Card';
import { InsurerReason } from '../../components/invoices/InsurerReason';
import { PayerBar } from '../../components/invoices/payers';
import { Column, Divider } from '../../components/layout';
import { Section } from '../../components/Section';
import { createDeadlineCheck } from '../../domain/invoices/beihilfeDeadlines';
import { getUnassignedLabel, toFigures } from '../../domain/invoices/figures';
import {
  acceptsPostalPayment,
  getPostalCents,
  hasFirstPayment,
  lacksPostalPayment,
  listItemsAfterPostal,
} from '../../domain/invoices/insurerPayments';
import { hasYearlyTerms } from '../../domain/invoices/rates';
import { getShortfallCents, getYear, isDecided, isShort } from '../../domain/invoices/shares';
import { useBeihilfeFiling } from '../../hooks/invoices/useBeihilfeFiling';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

const getPayerTitle = (payer, percent, t) =>
  percent ? t(`costs.payerRates.${payer}`, { percent }) : t(`costs.payers.${payer}`);

/** The payer's money so far, else the estimate while it is awaited. */
function getAmountProps(share) {
  if (isDecided(share)) return { cents: share.receivedCents };
  const isAwaited = ['pending', 'toFile', 'filed'].includes(share.state);
  const hasEstimate = isAwaited && share.expectedCents !== null;
  return { cents: hasEstimate ? share.receivedCents + share.pendingCents : null, isExpected: true };
}

function getPaidKey({ expectedCents, receivedCents }) {
  if (receivedCents === 0) return 'withinDeductible';
  const isAsExpected =
    expectedCents !== null && getShortfallCents(receivedCents, expectedCents) === 0;
  return isAsExpected ? 'paidAsExpected' : 'paid';
}

function describeDecision(share, t, { formatMoney }) {
  const key = share.state === 'paid' ? getPaidKey(share) : share.state;
  return t(`costs.shares.states.${key}`, { amount: formatMoney(share.shortfallCents) });
}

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

function InsurerRow({ row }) {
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

function BeihilfeRow({ row: { id, invoiceId, invoice, shares } }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { navigate } = useNavigation();
  const filing = useBeihilfeFiling();
  const { beihilfe, rates } = shares;
  const isUrgent = createDeadlineCheck(useToday())(beihilfe);
  const date = formatters.formatShortDate(invoice?.beihilfeFiledDate ?? beihilfe.deadline);

  function describeState() {
    if (isDecided(beihilfe)) return describeDecision(beihilfe, t, formatters);
    return t(isUrgent ? 'beihilfe.fileBy' : `costs.shares.states.${beihilfe.state}`, { date });
  }

  return (
    <PayerRow
      payer="beihilfe"
      title={getPayerTitle('beihilfe', rates?.beihilfePercent, t)}
      {...getAmountProps(beihilfe)}
      status={describeState()}
      isWarning={isShort(beihilfe) || isUrgent}
      links={[
        ['toFile', 'overdue'].includes(beihilfe.state) && {
          text: t('costs.shares.actions.markFiled'),
          onPress: () => filing.mutate([invoiceId]),
        },
        beihilfe.state === 'filed' && {
          text: t('costs.shares.actions.enterPayment'),
          label: t('costs.shares.actions.enterBeihilfe'),
          onPress: () => navigate('BeihilfeClaim', { id, stage: 'paid' }),
        },
        {
          text: t('costs.shares.actions.edit'),
          label: t('costs.shares.actions.editBeihilfe'),
          onPress: () => navigate('BeihilfeClaim', { id }),
        },
      ]}
    />
  );
}

/** Returns what the user can add so that Tilia can estimate the shares, or null. */
function findMissingDetail({ amountCents, rates, personId }, { hasTariff }) {
  if (!hasTariff) return null;
  if (rates === null) return personId === null ? 'person' : 'tariff';
  return amountCents === null ? 'amount' : null;
}

function RemainderRow({ row: { invoiceId, isDisputed, shares } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatters();
  const rateTable = useRateTable();
  const { amountCents, rates, ownCents, unassignedCents, isSettled, pendingCents } = shares;
  const missingDetail = isDisputed ? null : findMissingDetail(shares, rateTable);
  const isOwn = rates !== null || ownCents < 0;
  const link =
    missingDetail === 'tariff'
      ? { text: t('costs.shares.actions.contract'), onPress: () => navigate('Contract') }
      : {
          text: t('costs.shares.actions.details'),
          onPress: () => navigate('InvoiceEditor', { invoiceId }),
        };
  const remainderCents = isOwn ? ownCents : unassignedCents;
  return (
    <PayerRow
      payer={isOwn ? 'own' : 'unassigned'}
      title={isOwn ? t('costs.payers.own') : getUnassignedLabel(rateTable, t)}
      cents={amountCents === null ? null : remainderCents}
      isExpected={isOwn && !isSettled && pendingCents > 0}
      notes={[
        isOwn &&
          unassignedCents > 0 &&
          t('costs.overview.amountUnclear', { amount: formatMoney(unassignedCents) }),
        ownCents < 0 && t('costs.shares.overpaid'),
        missingDetail && t(`costs.shares.hints.${missingDetail}`),
      ]}
      links={missingDetail ? [link] : []}
    />
  );
}

/** "Who pays what". It appears once there is a tariff, an amount or a statement to speak of. */
export function SharesCard({ row }) {
  const { t } = useTranslation();
  const { hasTariff } = useRateTable();
  const { shares, reimbursement, postalStatementOn } = row;
  if (!shares) return null;
  const figures = toFigures(shares);
  const isInformative = figures || reimbursement || postalStatementOn;
  if (!isInformative && (!hasTariff || shares.insurer.state === 'rejected')) return null;
  // Without rates, "Not reimbursed" would read as a refusal while the insurer's answer is open.
  const hasRemainder = hasTariff || (figures && (shares.rates || isDecided(shares.insurer)));

  return (
    <Section title={t('costs.shares.title')}>
      <Card paddingVertical={0}>
        {figures?.amountCents > 0 && (
          <Column paddingTop="$lg">
            <PayerBar figures={figures} />
          </Column>
        )}
        <InsurerRow row={row} />
        {shares.beihilfe && (
          <>
            <Divider />
            <BeihilfeRow row={row} />
          </>
        )}
        {hasRemainder && (
          <>
            <Divider />
            <RemainderRow row={row} />
          </>
        )}
      </Card>
    </Section>
  );
}
