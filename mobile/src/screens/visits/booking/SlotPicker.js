import Cake from 'lucide-react-native/icons/cake';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayStrip } from '../../../components/DayStrip';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Center, Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ScrollIntoView } from '../../../components/ScrollArea';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isMinor } from '../../../domain/record/patients';
import { groupSlotsByDate } from '../../../domain/visits/booking';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useSlots } from '../../../hooks/visits/useVisits';
import { toCalendarDate } from '../../../utils/dates';

function SlotGrid({ slots, value, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const cellStyle = { width: useHasLargeText() ? '50%' : '33.3%', padding: 4 };
  return (
    <Row role="radiogroup" aria-label={t('visits.time.slotsLabel')} flexWrap="wrap" margin={-4}>
      {slots.map((slot) => {
        const isSelected = slot === value;
        return (
          <Touchable
            key={slot}
            role="radio"
            aria-checked={isSelected}
            style={cellStyle}
            onPress={() => onChange(slot)}
          >
            <Center
              minHeight={50}
              paddingHorizontal="$xs"
              borderRadius="$button"
              borderWidth={isSelected ? 2 : 1}
              borderColor={isSelected ? '$brand' : '$border'}
              backgroundColor={isSelected ? '$brandMuted' : '$surface'}
            >
              <Text variant="bodyStrong" color={isSelected ? '$brand' : '$text'}>
                {formatTime(slot)}
              </Text>
            </Center>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** `error` is the server's slot_unavailable response for the previously selected slot. */
export function SlotPicker({ patient, value, error, onChange }) {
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

  const slots = query.data.filter((slot) => !patient || isMinor(patient, slot));
  const birthdayNotice = slots.length < query.data.length && (
    <Notice
      tone="info"
      icon={Cake}
      message={t('visits.time.comesOfAge', { name: patient.givenName })}
    />
  );
  const days = groupSlotsByDate(slots, now);
  const availableDays = days.filter((day) => day.slots.length > 0);
  const visibleDay = availableDays.find((day) => day.date === selectedDate) ?? availableDays[0];
  if (!visibleDay) {
    return (
      <ScrollIntoView>
        {birthdayNotice || (
          <Notice
            tone="warning"
            icon={CalendarX}
            title={t('visits.time.noSlotsTitle')}
            message={t('visits.time.noSlotsMessage')}
          />
        )}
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
            isDateDisabled={(date) => !availableDays.some((day) => day.date === date)}
            onChange={setSelectedDate}
          />
          <SlotGrid slots={visibleDay.slots} value={value} onChange={onChange} />
        </Column>
      </ScrollIntoView>
      {birthdayNotice}
    </>
  );
}
