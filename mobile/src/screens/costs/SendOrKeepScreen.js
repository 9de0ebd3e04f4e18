import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ComparisonNotices } from './ComparisonNotices';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { DateColumn } from '../../components/DateColumn';
import { EmptyView } from '../../components/EmptyView';
import { FooterNote } from '../../components/FooterNote';
import { Headline } from '../../components/Headline';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingScreen } from '../../components/PendingScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getMissingAmountKey } from '../../domain/costs/labels';
import { compareSendAndKeep } from '../../domain/invoices/sendOrKeep';
import { getRowName } from '../../domain/submissions/labels';
import { useCosts } from '../../hooks/costs/useCosts';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useKeptInvoiceSending } from '../../hooks/submissions/useKeptInvoices';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';
import { sortByKey } from '../../utils/sortByKey';

const REFUND_NOTE_KEYS = { lost: 'refundGone', claimed: 'refundGoing' };

/** Says what decides the comparison, or returns null if sending simply returns the tariff's share. */
function describeThreshold({ refundState, breakEvenCents, year }, t, { formatShortMoney }) {
  if (refundState in REFUND_NOTE_KEYS)
    return t(`costs.sendOrKeep.${REFUND_NOTE_KEYS[refundState]}`, { year });
  if (breakEvenCents === null) return null;
  return t('costs.sendOrKeep.breakEven', { amount: formatShortMoney(breakEvenCents) });
}

function Verdict({ comparison }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const note = describeThreshold(comparison, t, formatters);
  return (
    <HeroCard gap="$xs">
      <Text variant="overline" color="$onHeroMuted">
        {t(`costs.sendOrKeep.verdicts.${comparison.verdict}`)}
      </Text>
      <Text variant="display" color="$onHero" maxFontSizeMultiplier={1.4}>
        {formatters.formatShortMoney(comparison.leadCents)}
      </Text>
      {note && (
        <Text variant="caption" color="$onHeroMuted">
          {note}
        </Text>
      )}
    </HeroCard>
  );
}

function NothingKeptView({ comparison }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { pendingCents, refundState } = comparison;
  const amount = formatters.formatShortMoney(pendingCents);
  const sentences = [
    pendingCents > 0 && t('costs.sendOrKeep.sentReturn', { amount }),
    describeThreshold(comparison, t, formatters),
    refundState === 'intact' && t('costs.sendOrKeep.keepHint'),
  ];
  return (
    <EmptyView
      icon={Scale}
      title={t('costs.sendOrKeep.summaries.noneKept')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

function Outcome({ title, figure, progress, color, explanation }) {
  return (
    <Column gap={6}>
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="figure">{figure}</Text>
      </Row>
      {progress !== null && <ProgressBar label={title} progress={progress} color={color} />}
      <Text variant="caption">{explanation}</Text>
    </Column>
  );
}

function describeSending({ rates, keptCents, deductibleCents }, t, { formatShortMoney }) {
  const percent = rates.coveragePercent;
  const basis = t(`costs.sendOrKeep.${percent === 100 ? 'basis' : 'basisPercent'}`, {
    percent,
    amount: formatShortMoney(keptCents),
  });
  if (deductibleCents === 0) return basis;
  const key = deductibleCents < rates.deductibleCents ? 'lessRemainder' : 'lessDeductible';
  return t(`costs.sendOrKeep.${key}`, { basis, deductible: formatShortMoney(deductibleCents) });
}

function Outcomes({ comparison }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sendCents, keepCents } = comparison;
  const hasRefund = keepCents > 0;
  const getProgress = (cents) => (hasRefund ? cents / Math.max(sendCents, keepCents) : null);
  return (
    <Card gap="$card">
      <Outcome
        title={t('costs.sendOrKeep.ifSend')}
        figure={t('costs.sendOrKeep.about', { amount: formatters.formatShortMoney(sendCents) })}
        progress={getProgress(sendCents)}
        color="$info"
        explanation={describeSending(comparison, t, formatters)}
      />
      {hasRefund && (
        <Outcome
          title={t('costs.sendOrKeep.ifKeep')}
          figure={formatters.formatShortMoney(keepCents)}
          progress={getProgress(keepCents)}
          explanation={t('costs.sendOrKeep.refund')}
        />
      )}
    </Card>
  );
}

function KeptInvoices({ rows, onOpen }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const unknownCount = rows.filter(({ amountCents }) => amountCents === null).length;
  const sortedRows = sortByKey(rows, ({ shares }) => shares.treatmentDate).reverse();
  return (
    <Section title={t('costs.sendOrKeep.kept', { count: rows.length })}>
      <CardList>
        {sortedRows.map((row) => (
          <ListRow
            key={row.id}
            isClamped
            leading={<DateColumn date={row.shares.treatmentDate} />}
            title={getRowName(row, t)}
            subtitle={row.amountCents === null && t(getMissingAmountKey(row))}
            badge={
              row.amountCents !== null && (
                <Text variant="figure">{formatMoney(row.amountCents)}</Text>
              )
            }
            trailing={null}
            onPress={() => onOpen(row)}
          />
        ))}
      </CardList>
      {unknownCount > 0 && (
        <Text variant="caption">{t('costs.gaps.amount', { count: unknownCount })}</Text>
      )}
    </Section>
  );
}

export function SendOrKeepScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { personId, year } = route.params;
  const { rows, paperRows, isLoaded, query, refresh } = useCosts();
  const rateTable = useRateTable();
  const sending = useKeptInvoiceSending();
  const header = <ScreenHeader title={joinLabels(useShortNames().get(personId), year)} />;
  if (!isLoaded) return <PendingScreen header={header} query={query} />;

  const comparison = compareSendAndKeep(rows, { personId, year, rateTable, paperRows });
  if (!comparison) {
    return (
      <Screen header={header}>
        <EmptyView
          icon={Scale}
          title={t('costs.sendOrKeep.unavailableTitle')}
          message={t('costs.sendOrKeep.unavailableMessage')}
        />
      </Screen>
    );
  }

  const { keptRows, verdict, sendCents } = comparison;
  const headline = (
    <Headline title={t('costs.sendOrKeep.title')} accent={t('costs.sendOrKeep.titleAccent')} />
  );
  if (keptRows.length === 0) {
    return (
      <Screen header={header} onRefresh={refresh}>
        {headline}
        <ComparisonNotices comparison={comparison} />
        <NothingKeptView comparison={comparison} />
      </Screen>
    );
  }

  const isSendingAhead = verdict === 'send' || (verdict === 'noRefund' && sendCents > 0);
  const footer = (
    <>
      <Button
        variant={isSendingAhead ? 'accent' : 'outline'}
        icon={Send}
        label={t('costs.sendOrKeep.sendAll', { count: keptRows.length })}
        isBusy={sending.isPending}
        onPress={() => sending.mutate(keptRows.map(({ invoiceId }) => invoiceId))}
      />
      <FooterNote>{t('costs.estimateNote')}</FooterNote>
    </>
  );
  return (
    <Screen header={header} footer={footer} onRefresh={refresh}>
      {headline}
      <OfflineNotice query={query} />
      <Verdict comparison={comparison} />
      <ComparisonNotices comparison={comparison} />
      <Outcomes comparison={comparison} />
      <KeptInvoices
        rows={keptRows}
        onOpen={({ id }) => navigation.push('SubmissionDetail', { id })}
      />
    </Screen>
  );
}
