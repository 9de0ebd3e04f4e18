import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { InsurerReason } from '../../components/invoices/InsurerReason';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { StatusChip } from '../../components/StatusChip';
import { TYPE_ICONS } from '../../components/submissions/submissionLabels';
import { Text } from '../../components/Text';
import { applyPercent } from '../../domain/invoices/shares';
import { getProvider } from '../../domain/submissions/labels';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useEntry, useShortPersonName } from '../../hooks/record/useRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { joinLabels } from '../../utils/joinLabels';

const AVATAR_SIZE = 40;
const AVATAR_GAP = 12;

function describeAmounts(item, t, { formatMoney }) {
  const { outcome, invoicedCents, reimbursedCents, shortfallCents, row } = item;
  if (outcome === 'furtherPayment' || outcome === 'reclaim') return t(`mailbox.item.${outcome}`);
  if (shortfallCents > 0 && outcome === 'payment')
    return t('mailbox.item.short', { shortfall: formatMoney(shortfallCents) });
  const invoiced = formatMoney(invoicedCents);
  const percent = row?.shares?.rates?.coveragePercent;
  const isAtRate = percent > 0 && applyPercent(invoicedCents, percent) === reimbursedCents;
  return t(isAtRate ? 'mailbox.item.rate' : 'mailbox.item.invoiced', { percent, invoiced });
}

function describeLaterChange({ laterCents }, t, { formatMoney }) {
  if (laterCents === 0) return null;
  const key = laterCents > 0 ? 'mailbox.item.paidLater' : 'mailbox.item.reclaimedLater';
  return t(key, { amount: formatMoney(Math.abs(laterCents)) });
}

function ItemAmount({ item: { outcome, reimbursedCents, isDeducted } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (outcome !== 'unpaid') return <Text variant="figure">{formatMoney(reimbursedCents)}</Text>;
  return isDeducted ? (
    <StatusChip tone="neutral" label={t('mailbox.item.deducted')} />
  ) : (
    <StatusChip tone="danger" label={t('mailbox.item.unpaid')} />
  );
}

/** `item` is a result of `joinStatementItems`. */
export function StatementItemRow({ item, statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { hasYearlyTerms } = useRateTable();
  const isCompact = useIsCompactLayout();
  const { row, paperRow, submissionId, reference, reason, outcome, shortfallCents, isDeducted } =
    item;
  const personId = (row ?? paperRow)?.invoice?.personId;
  const person = useEntry('person', personId);
  const personName = useShortPersonName(personId);
  const type = row?.type ?? 'invoice';
  const provider = row && getProvider(row);
  const isCut = outcome === 'reclaim' || (outcome === 'unpaid' && !isDeducted);
  const statementReference = t('mailbox.item.reference', {
    title: statement.title,
    date: formatters.formatDate(statement.issuedAt),
  });
  const route = submissionId
    ? ['SubmissionDetail', { id: submissionId }]
    : paperRow && hasYearlyTerms && ['PaperClaim', { id: paperRow.id }];
  const notes = [!provider && reference, describeLaterChange(item, t, formatters)];

  return (
    <>
      <ListRow
        isClamped
        leading={
          person ? (
            <PersonAvatar person={person} size={AVATAR_SIZE} />
          ) : (
            <IconTile icon={TYPE_ICONS[type]} tone="neutral" />
          )
        }
        title={provider ?? t(`submissions.types.${type}`)}
        subtitle={joinLabels(personName, describeAmounts(item, t, formatters))}
        note={notes.filter(Boolean).join('\n')}
        badge={<ItemAmount item={item} />}
        isBadgeBelow={outcome === 'unpaid'}
        onPress={route ? () => navigation.navigate(...route) : undefined}
      />
      {(reason !== null || shortfallCents > 0 || isCut) && (
        <Column paddingLeft={isCompact ? 0 : AVATAR_SIZE + AVATAR_GAP} paddingBottom="$card">
          <InsurerReason reason={reason} reference={reference ?? statementReference} />
        </Column>
      )}
    </>
  );
}
