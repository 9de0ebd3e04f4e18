import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotGrid } from './SlotGrid';
import { DayStrip } from '../../../components/DayStrip';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ScrollIntoView } from '../../../components/ScrollArea';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useSlots } from '../../../hooks/queries/useVisits';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { toCalendarDate } from '../../../utils/dates';
import { groupSlotsByDate } from '../../../utils/visitBooking';

/** `error` is the server's refusal of the previously selected slot. */
export function SlotPicker({ value, error, onChange }) {
  const { t } = useTranslation();
  const query = useSlots();
  const now = useCurrentTime();
  const [selectedDate, setSelectedDate] = useState(value && toCalendarDate(value));

  if (query.isError && !query.isFetching) {
    return (
      <ErrorNotice
        error={query.error}
        actions={[{ label: t('common.retry'), onPress: query.refetch }]}
      />
    );
  }
  if (!query.isSuccess) {
    return (
      <Skeleton>
        <SkeletonBlock height={59} borderRadius="$button" />
        <SkeletonBlock height={166} borderRadius="$button" />
      </Skeleton>
    );
  }

  const days = groupSlotsByDate(query.data, now);
  const freeDays = days.filter((day) => day.slots.length > 0);
  const visibleDay = freeDays.find((day) => day.date === selectedDate) ?? freeDays[0];
  if (!visibleDay) {
    return (
      <ScrollIntoView>
        <Notice
          tone="warning"
          icon={CalendarX}
          title={t('visits.time.noSlotsTitle')}
          message={t('visits.time.noSlotsMessage')}
        />
      </ScrollIntoView>
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      <ScrollIntoView>
        <Column gap="$card">
          <DayStrip
            label={t('common.chooseDate')}
            dates={days.map((day) => day.date)}
            value={visibleDay.date}
            isDateDisabled={(date) => !freeDays.some((day) => day.date === date)}
            onChange={setSelectedDate}
          />
          <SlotGrid slots={visibleDay.slots} value={value} onChange={onChange} />
        </Column>
      </ScrollIntoView>
    </>
  );
}
