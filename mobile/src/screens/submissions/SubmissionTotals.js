import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SUBMISSION_FILTERS } from '../../domain/submissions/filters';
import { sumAmounts, sumPendingCents } from '../../domain/submissions/totals';
import { useSumFormatter } from '../../hooks/invoices/useSumFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { joinLabels } from '../../utils/joinLabels';

function Total({ figure, caption, onPress }) {
  return (
    <Touchable style={styles.total} onPress={onPress}>
      <Text variant="heading" fontSize={23} maxFontSizeMultiplier={1.4}>
        {figure}
      </Text>
      <Text variant="caption">{caption}</Text>
    </Touchable>
  );
}

/** What is to pay and what is expected back. A family that enters no amounts sees neither. */
export function SubmissionTotals({ rows, onSelectFilter }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatSum = useSumFormatter();
  const hasLargeText = useHasLargeText();
  const toPay = sumAmounts(rows.filter(SUBMISSION_FILTERS.toPay));
  const pendingCents = sumPendingCents(rows);
  if (toPay.count === 0 && !pendingCents) return null;
  return (
    <Card paddingVertical={10}>
      <Row
        flexDirection={hasLargeText ? 'column' : 'row'}
        alignItems="stretch"
        flexWrap={hasLargeText ? 'nowrap' : 'wrap'}
        columnGap="$card"
        rowGap="$sm"
      >
        <Total
          figure={formatSum(toPay) ?? '–'}
          caption={t('submissions.totals.toPay', { count: toPay.count })}
          onPress={() => onSelectFilter('toPay')}
        />
        {pendingCents !== null && (
          <>
            <Column minWidth={1} minHeight={1} backgroundColor="$border" />
            <Total
              figure={formatMoney(pendingCents)}
              caption={t('submissions.totals.expected')}
              onPress={() => onSelectFilter('open')}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

/** The count and the sum of the `rows` that a filter or a search found. */
export function ResultSummary({ rows, accessory }) {
  const { t } = useTranslation();
  const formatSum = useSumFormatter();
  const sum = sumAmounts(rows);
  return (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md">
      <Text variant="captionStrong" aria-live="polite">
        {joinLabels(
          t('submissions.totals.resultCount', { count: rows.length }),
          sum.count > 0 && formatSum(sum),
        )}
      </Text>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, minWidth: '40%', minHeight: 44 } });
