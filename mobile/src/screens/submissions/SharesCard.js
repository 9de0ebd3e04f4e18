import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InsurerRow } from './InsurerRow';
import { PayerRow } from './PayerRow';
import { describeDecision, getAmountProps, getPayerTitle } from './payerShares';
import { Card } from '../../components/Card';
import { PayerBar } from '../../components/invoices/payers';
import { Column, Divider } from '../../components/layout';
import { Section } from '../../components/Section';
import { createDeadlineCheck } from '../../domain/invoices/beihilfeDeadlines';
import { getUnassignedLabel, toFigures } from '../../domain/invoices/figures';
import { isDecided, isShort } from '../../domain/invoices/shares';
import { useBeihilfeFiling } from '../../hooks/invoices/useBeihilfeFiling';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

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
        isDisputed && t('costs.shares.hints.dispute'),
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
