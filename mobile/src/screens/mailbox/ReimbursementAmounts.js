import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const COLUMN_DIVIDER_PROPS = { borderLeftWidth: 1, borderColor: '$border', paddingLeft: '$card' };

/** Two columns, or two rows in a compact layout. The difference may be Beihilfe's, so it is left out. */
export function ReimbursementAmounts({ amounts: { invoicedCents, reimbursedCents } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompactLayout();
  const labeledAmounts = [
    invoicedCents > 0 && { name: 'invoiced', cents: invoicedCents },
    { name: reimbursedCents < 0 ? 'reclaimed' : 'reimbursed', cents: Math.abs(reimbursedCents) },
  ].filter(Boolean);

  return (
    <Column
      flexDirection={isCompact ? 'column' : 'row'}
      paddingVertical={isCompact ? '$sm' : 0}
      borderTopWidth={1}
      borderBottomWidth={1}
      borderColor="$border"
    >
      {labeledAmounts.map(({ name, cents }, index) => (
        <Column key={name} {...(!isCompact && { flex: 1, ...(index > 0 && COLUMN_DIVIDER_PROPS) })}>
          <View accessible style={isCompact ? styles.row : styles.column}>
            <Text variant="caption">{t(`mailbox.figures.${name}`)}</Text>
            <Text variant={isCompact ? 'figure' : 'heading'}>{formatMoney(cents)}</Text>
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column-reverse', paddingVertical: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingVertical: 2,
  },
});
