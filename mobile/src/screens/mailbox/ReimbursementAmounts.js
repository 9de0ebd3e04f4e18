import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { getOwnShareCents } from '../../domain/mailbox/statements';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const COLUMN_DIVIDER_PROPS = { borderLeftWidth: 1, borderColor: '$border', paddingLeft: '$card' };

/** Invoiced, reimbursed and own share: three columns, or three rows in a compact layout. */
export function ReimbursementAmounts({ amounts, formatAmount, fontSize }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const labeledAmounts = [
    { name: 'invoiced', cents: amounts.invoicedCents },
    { name: 'reimbursed', cents: amounts.reimbursedCents },
    { name: 'ownShare', cents: getOwnShareCents(amounts) },
  ];

  return (
    <Column
      flexDirection={isCompact ? 'column' : 'row'}
      paddingVertical={isCompact ? '$sm' : 0}
      borderTopWidth={1}
      borderBottomWidth={1}
      borderColor="$border"
    >
      {labeledAmounts.map(({ name, cents }, index) => (
        <Column key={name} flexGrow={1} {...(!isCompact && index > 0 && COLUMN_DIVIDER_PROPS)}>
          <View accessible style={isCompact ? styles.row : styles.column}>
            <Text variant="caption">{t(`mailbox.figures.${name}`)}</Text>
            <Text variant="figure" {...(!isCompact && { fontSize, lineHeight: fontSize + 6 })}>
              {formatAmount(cents)}
            </Text>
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
