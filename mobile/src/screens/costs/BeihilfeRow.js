import { useTranslation } from 'react-i18next';

import { CardListItem } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getMissingAmountKey } from '../../domain/costs/labels';
import { getRowName } from '../../domain/submissions/labels';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

/** With `isSelected`, the row is a checkbox. `note` is a line below its text. */
export function BeihilfeRow({
  row,
  personName,
  note,
  isUrgent,
  isFirst,
  isLast,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { amountCents, rates, beihilfe } = row.shares;
  const rateText =
    beihilfe.expectedCents === null
      ? t(getMissingAmountKey(row))
      : t('beihilfe.rateOf', { percent: rates.beihilfePercent, amount: formatMoney(amountCents) });
  const checkboxProps = isSelected !== undefined && {
    role: 'checkbox',
    'aria-checked': isSelected,
    leading: <CheckMark isChecked={isSelected} />,
    trailing: null,
  };
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={getRowName(row, t)}
        isClamped
        subtitle={joinLabels(personName, rateText)}
        note={
          <Text
            variant={isUrgent ? 'captionStrong' : 'caption'}
            color={isUrgent ? '$warning' : '$textMuted'}
          >
            {note}
          </Text>
        }
        badge={
          beihilfe.expectedCents !== null && (
            <Text variant="figure">{formatMoney(beihilfe.expectedCents)}</Text>
          )
        }
        onPress={onPress}
        {...checkboxProps}
      />
    </CardListItem>
  );
}
