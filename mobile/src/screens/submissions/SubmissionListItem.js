import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';

import { SubmissionStatusChip } from './SubmissionStatusChip';
import { UploadProgress } from './UploadProgress';
import { CardListItem } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { DateColumn } from '../../components/DateColumn';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getProvider, getRejectReason, getRowName } from '../../domain/submissions/labels';
import { useShortPersonName } from '../../hooks/record/useRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useToday } from '../../hooks/useToday';
import { capitalizeText } from '../../utils/capitalizeText';
import { joinLabels } from '../../utils/joinLabels';

/** The line for what the status does not say, such as a rejection's reason or a due payment. */
function Remarks({ row }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const dueDate = row.isToPay && row.invoice.dueDate;
  const isOverdue = dueDate && dueDate < today;
  const text = joinLabels(
    row.state === 'rejected' && getRejectReason(row, t),
    row.isDisputed && t('record.conflict.title'),
    dueDate &&
      t(`submissions.list.${isOverdue ? 'overdue' : 'payBy'}`, { date: formatShortDate(dueDate) }),
    row.isOriginalDue && t('submissions.foreign.todo'),
    row.originalPosted && t('submissions.foreign.posted'),
  );
  const isUrgent = row.needsFix || isOverdue;
  const taskColor = dueDate || row.isOriginalDue || row.isDisputed ? '$warning' : '$textMuted';
  return text ? (
    <Text variant="caption" color={isUrgent ? '$accent' : taskColor} numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

function RowContent({ row, isSelected }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isCompact = useIsCompactLayout();
  const hasLargeText = useHasLargeText();
  const personName = useShortPersonName(row.invoice?.personId);
  const provider = getProvider(row);
  const isSelectable = isSelected !== undefined;
  const subtitle = joinLabels(
    personName,
    provider && t(`submissions.inlineTypes.${row.type}`),
    row.pageCount > 0 && t('media.pageCount', { count: row.pageCount }),
    row.foreign && t('submissions.foreign.label'),
  );
  const amountAndStatus = (
    <>
      {row.isCounted && row.amountCents !== null && (
        <Text variant="figure">{formatMoney(row.amountCents)}</Text>
      )}
      {!isSelectable && <SubmissionStatusChip row={row} />}
    </>
  );
  return (
    <Row gap={10} minHeight={62} paddingVertical={10}>
      {!hasLargeText && <DateColumn date={row.createdAt} />}
      <Column flex={1}>
        {hasLargeText && <DateColumn date={row.createdAt} />}
        <Text variant="bodyStrong" numberOfLines={2}>
          {getRowName(row, t)}
        </Text>
        <Text variant="caption" numberOfLines={isCompact ? 3 : 2}>
          {capitalizeText(subtitle)}
        </Text>
        <Remarks row={row} />
        {isCompact && (
          <Row flexWrap="wrap" columnGap="$sm" rowGap={2} marginTop="$xs">
            {amountAndStatus}
          </Row>
        )}
      </Column>
      {!isCompact && (
        <Column alignItems="flex-end" gap={2}>
          {amountAndStatus}
        </Column>
      )}
      {isSelectable && <CheckMark isChecked={isSelected} />}
    </Row>
  );
}

/**
 * A row of the list. The rows of one month form a card below that month's heading. With a boolean
 * `isSelected`, it is a checkbox.
 */
export function SubmissionListItem({ row, previousRow, nextRow, isSelected, onPress }) {
  const { formatMonth } = useFormatters();
  const isInOtherMonth = (neighbor) => !neighbor || !isSameMonth(neighbor.createdAt, row.createdAt);
  const isFirst = isInOtherMonth(previousRow);
  return (
    <>
      {isFirst && (
        <Text
          role="heading"
          variant="overline"
          marginTop={previousRow ? '$screen' : 0}
          marginBottom="$sm"
        >
          {formatMonth(row.createdAt)}
        </Text>
      )}
      <CardListItem isFirst={isFirst} isLast={isInOtherMonth(nextRow)}>
        <Touchable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-checked={isSelected}
          onPress={onPress}
        >
          <RowContent row={row} isSelected={isSelected} />
        </Touchable>
        {row.status === 'uploading' && (
          <Column paddingBottom="$md">
            <UploadProgress />
          </Column>
        )}
      </CardListItem>
    </>
  );
}
