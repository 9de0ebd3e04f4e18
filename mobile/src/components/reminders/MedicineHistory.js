import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingAgenda } from './PendingAgenda';
import { getLogPartition, listLogMonths } from '../../domain/record/partitions';
import {
  getFirstHistoryMonth,
  hasKnownHistory,
  summarizeMonth,
} from '../../domain/reminders/medicineHistory';
import { useAllEntries, useRecordStore } from '../../hooks/record/useRecord';
import { useLogDays } from '../../hooks/reminders/useLogMonths';
import { useMissingLog } from '../../hooks/reminders/useMissingLog';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { capitalizeText } from '../../utils/capitalizeText';
import { joinLabels } from '../../utils/joinLabels';
import { getFirstMonthDate, getLastMonthDate, getMonth, shiftMonth } from '../../utils/months';
import { CardList } from '../Card';
import { IconButton } from '../IconButton';
import { Center, Column, Row } from '../layout';
import { ListRow } from '../ListRow';
import { MonthGrid } from '../MonthGrid';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_LISTED_DAY_COUNT = 4;

// Each status also differs in shape: filled, ringed, struck through or dashed.
const DAY_STYLES = {
  taken: { color: '$brand', backgroundColor: '$brandMuted' },
  partial: { color: '$brand', borderColor: '$brand', borderWidth: 2 },
  skipped: { color: '$textMuted', backgroundColor: '$surfaceMuted', isStruck: true },
  unrecorded: { color: '$accent', borderColor: '$accent', borderWidth: 1, borderStyle: 'dashed' },
  open: { color: '$text', borderColor: '$border', borderWidth: 1 },
  none: { color: '$textMuted' },
};

function DayMark({ date, status, isToday }) {
  const { color, isStruck, ...frameProps } = DAY_STYLES[status];
  return (
    <Center height="$target">
      <Center width={34} height={34} borderRadius="$round" {...frameProps}>
        <Text
          variant={status === 'none' ? 'caption' : 'captionStrong'}
          color={color}
          textDecorationLine={isStruck ? 'line-through' : 'none'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </Text>
      </Center>
      {isToday && (
        <Column
          position="absolute"
          bottom={-1}
          width={4}
          height={4}
          borderRadius="$round"
          backgroundColor="$text"
        />
      )}
    </Center>
  );
}

function describeDay({ doseCount, takenCount, skippedCount, unrecordedCount, extraCount }, t) {
  return [
    doseCount > 0 && t('careLog.history.taken', { takenCount, doseCount }),
    skippedCount > 0 && t('careLog.history.skippedCount', { count: skippedCount }),
    unrecordedCount > 0 && t('careLog.history.unrecordedCount', { count: unrecordedCount }),
    extraCount > 0 && t('careLog.history.extraCount', { count: extraCount }),
  ].filter(Boolean);
}

function DayButton({ medicineId, date, day, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const mark = <DayMark date={date} status={day?.status ?? 'none'} isToday={date === today} />;
  if (date > today) return mark;
  return (
    <Touchable
      label={[formatShortDate(date), ...(day ? describeDay(day, t) : [])].join(', ')}
      onPress={() => navigation.navigate('MedicineDay', { medicineId, date })}
    >
      {mark}
    </Touchable>
  );
}

/** "Skipped on the 13th · not recorded on the 25th" */
function ExceptionsCaption({ days }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  function describeDays(name) {
    const dates = days.filter((day) => day[`${name}Count`] > 0).map(({ date }) => date);
    if (dates.length === 0) return null;
    return dates.length > MAX_LISTED_DAY_COUNT
      ? t(`careLog.history.${name}Days`, { count: dates.length })
      : t(`careLog.history.${name}On`, {
          days: dates.map((date) => formatPattern(date, 'do')).join(', '),
        });
  }
  const caption = joinLabels(describeDays('skipped'), describeDays('unrecorded'));
  return caption ? (
    <Text variant="caption" textAlign="center">
      {capitalizeText(caption)}
    </Text>
  ) : null;
}

function describeTotals({ takenCount, closedCount, extraCount }, t) {
  if (closedCount === 0) return extraCount > 0 && t('careLog.doseCount', { count: extraCount });
  return joinLabels(
    t('careLog.history.taken', { takenCount, doseCount: closedCount }),
    extraCount > 0 && t('careLog.history.extraCount', { count: extraCount }),
  );
}

/** A month of the log loads when it is shown. */
function MonthCalendar({ medicineId }) {
  const { t } = useTranslation();
  const { formatMonth, formatPattern } = useFormatters();
  const entries = useAllEntries();
  const partitions = useRecordStore((state) => state.partitions);
  const now = useCurrentTime();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const firstDate = getFirstMonthDate(month);
  const storedLog = useLogDays({ firstDate, lastDate: getLastMonthDate(month) });
  // Unlike today's list, the current month's calendar is not needed to record a dose.
  const log = useMissingLog(month, month) ?? storedLog;
  const summary = useMemo(
    () => (log.isLoaded ? summarizeMonth(entries, { medicineId, month, now }) : null),
    [log.isLoaded, entries, medicineId, month, now],
  );
  const firstMonth = getFirstHistoryMonth({ entries, partitions }, medicineId, now);
  const isThisYear = month.slice(0, 4) === today.slice(0, 4);

  function renderDay(date) {
    const day = summary.days.find((item) => item.date === date);
    return <DayButton medicineId={medicineId} date={date} day={day} today={today} />;
  }

  return (
    <Column gap="$sm">
      <Row>
        <Row flex={1} justifyContent="space-between" flexWrap="wrap" columnGap="$md">
          <Text role="heading" variant="heading">
            {isThisYear ? formatPattern(firstDate, 'LLLL') : formatMonth(firstDate)}
          </Text>
          <Text variant="caption">{summary && describeTotals(summary, t)}</Text>
        </Row>
        <IconButton
          icon={ChevronLeft}
          label={t('careLog.history.previousMonth')}
          isDisabled={month <= firstMonth}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('careLog.history.nextMonth')}
          isDisabled={month >= getMonth(today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      {log.error && <PendingAgenda {...log} />}
      {!log.error && summary && <MonthGrid month={month} renderDay={renderDay} />}
      {!log.error && !summary && (
        <Skeleton>
          <MonthGrid month={month} renderDay={(date) => <DayMark date={date} status="none" />} />
        </Skeleton>
      )}
      {summary && <ExceptionsCaption days={summary.days} />}
    </Column>
  );
}

/** A medicine without a dosage can still have doses in the months that are not loaded. */
export function MedicineHistory({ medicine: { id: medicineId } }) {
  const { t } = useTranslation();
  const entries = useAllEntries();
  const hasUnloadedMonths = useRecordStore(({ partitions, loadedMonths }) =>
    listLogMonths(partitions).some((month) => !loadedMonths.includes(getLogPartition(month))),
  );
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested || hasKnownHistory(entries, medicineId))
    return <MonthCalendar medicineId={medicineId} />;
  return (
    hasUnloadedMonths && (
      <CardList>
        <ListRow
          icon={CalendarDays}
          tone="neutral"
          title={t('careLog.history.show')}
          onPress={() => setIsRequested(true)}
        />
      </CardList>
    )
  );
}
