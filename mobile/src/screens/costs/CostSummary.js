import { useTranslation } from 'react-i18next';

import { CostChart } from './CostChart';
import { Card } from '../../components/Card';
import { PayerBar, PayerSwatch } from '../../components/invoices/payers';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { getPendingCents, getUnassignedLabel, listPayers } from '../../domain/invoices/figures';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

function PayerTotal({ payer, totals, rateTable }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isFamily = payer === 'own' || payer === 'unassigned';
  const pendingCents = isFamily ? 0 : totals[`${payer}PendingCents`];
  const isEstimate = payer === 'own' && getPendingCents(totals) > 0;
  return (
    <Column accessible paddingVertical={5}>
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <Row gap="$sm" flexShrink={1}>
          <PayerSwatch payer={payer} />
          <Text flexShrink={1}>
            {payer === 'unassigned' ? getUnassignedLabel(rateTable, t) : t(`costs.payers.${payer}`)}
          </Text>
        </Row>
        <Text variant="figure" marginLeft="auto">
          {formatMoney(totals[isFamily ? `${payer}Cents` : `${payer}ReceivedCents`])}
        </Text>
      </Row>
      {pendingCents > 0 && (
        <Row justifyContent="flex-end" gap={6}>
          <PayerSwatch payer={payer} isPending />
          <Text variant="caption" flexShrink={1}>
            {t('costs.overview.pending', { amount: formatMoney(pendingCents) })}
          </Text>
        </Row>
      )}
      {isEstimate && (
        <Text variant="caption" textAlign="right">
          {t('costs.expected')}
        </Text>
      )}
    </Column>
  );
}

/** The invoiced amount of `period` and who pays it. With `months`, it has their chart. */
export function CostSummary({ period, totals, months }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const rateTable = useRateTable();
  if (totals.invoiceCount === 0) {
    return (
      <Card>
        <Text variant="caption">{t('costs.overview.invoicedIn', { period })}</Text>
        <Text variant="heading">{t('costs.overview.noAmounts')}</Text>
      </Card>
    );
  }
  return (
    <Card gap="$sm" paddingBottom="$sm">
      <Column>
        <Text variant="caption">
          {joinLabels(
            t('costs.overview.invoicedIn', { period }),
            t('costs.overview.invoiceCount', { count: totals.invoiceCount }),
          )}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {formatMoney(totals.amountCents)}
        </Text>
      </Column>
      {totals.amountCents > 0 &&
        (months ? <CostChart months={months} /> : <PayerBar figures={totals} />)}
      <Column>
        {listPayers(totals, rateTable).map((payer) => (
          <PayerTotal key={payer} payer={payer} totals={totals} rateTable={rateTable} />
        ))}
      </Column>
    </Card>
  );
}
