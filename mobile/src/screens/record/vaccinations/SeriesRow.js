import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinAlternatives, stackAlternatives } from '../../../domain/record/alternatives';
import { getDueStatus } from '../../../domain/record/vaccinations';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';
import { ConflictChip } from '../ConflictChip';

const MAX_MARK_COUNT = 3;

// The most urgent first.
const STATUS_COLORS = { overdue: '$danger', dueToday: '$warning', dueSoon: '$warning' };

/** A mark for each recorded dose, and an empty one for a due date that the user entered. */
function DoseMarks({ series: { dates, latest } }) {
  const { t } = useTranslation();
  const isAbbreviated = dates.length > MAX_MARK_COUNT;
  return (
    <Row gap={3} role="img" aria-label={t('record.vaccination.doseCount', { count: dates.length })}>
      {isAbbreviated && <Text variant="captionStrong">{`${dates.length} ×`}</Text>}
      {(isAbbreviated ? dates.slice(0, 1) : dates).map((date) => (
        <CheckMark key={date} isChecked />
      ))}
      {latest.value.nextDue ? <CheckMark isChecked={false} /> : null}
    </Row>
  );
}

/** `alternatives` is one result of `listSeriesAlternatives`. The row opens the latest dose. */
export function SeriesRow({ alternatives }) {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatShortDate } = useFormatters();
  const { openEntry } = useRecordNavigation();
  const isCompact = useIsCompactLayout();
  const today = useToday();
  const possibleSeries = alternatives.filter(Boolean);
  const values = possibleSeries.map(({ latest }) => latest.value);
  const getStatus = ({ nextDue }) => nextDue && getDueStatus(nextDue, today);
  const urgentStatus = Object.keys(STATUS_COLORS).find((status) =>
    values.map(getStatus).includes(status),
  );

  function describeState(value) {
    if (!value.nextDue) return t('record.vaccination.lastOn', { date: formatDate(value.date) });
    return t(`record.vaccination.due.${getStatus(value)}`, {
      date: formatShortDate(value.nextDue),
      month: formatMonth(value.nextDue),
    });
  }

  const names = values.map(({ vaccine }) => vaccine);
  const isConflicted = possibleSeries.some(({ doses }) => doses.some((dose) => dose.isConflicted));
  const marks = <DoseMarks series={possibleSeries[0]} />;
  return (
    <Touchable onPress={() => openEntry(possibleSeries[0].latest)}>
      <Row gap="$sm" minHeight={62} paddingVertical={10}>
        <Column flex={1}>
          <Text variant="bodyStrong">{joinAlternatives(names, t)}</Text>
          <Text
            variant={urgentStatus ? 'captionStrong' : 'caption'}
            color={STATUS_COLORS[urgentStatus] ?? '$textMuted'}
          >
            {stackAlternatives(values.map(describeState), t)}
          </Text>
          {(isConflicted || isCompact) && (
            <Row marginTop="$xs">{isConflicted ? <ConflictChip /> : marks}</Row>
          )}
        </Column>
        {!isConflicted && !isCompact && marks}
        <Icon icon={ChevronRight} color="$textMuted" size={18} />
      </Row>
    </Touchable>
  );
}
