import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { DayStrip } from '../../components/DayStrip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { getFirstLogDate } from '../../domain/reminders/logRange';
import { useRecordStore } from '../../hooks/record/useRecord';
import { WEEKDAYS, addCalendarDays, getLatestDate, listWeekDates } from '../../utils/calendar';

/** Selects a date from the start of the log on. `heading` is rendered beside the week buttons. */
export function WeekPicker({ heading, date, today, onChange }) {
  const { t } = useTranslation();
  const firstLogDate = useRecordStore((state) => getFirstLogDate(state, today));
  const weekDates = listWeekDates(date);
  const shiftWeek = (weekCount) =>
    onChange(getLatestDate([firstLogDate, addCalendarDays(date, weekCount * WEEKDAYS.length)]));

  return (
    <Column gap={6}>
      <Row justifyContent="space-between" flexWrap="wrap" marginRight={-14}>
        {heading}
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('reminders.agenda.previousWeek')}
            isDisabled={weekDates[0] <= firstLogDate}
            onPress={() => shiftWeek(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('reminders.agenda.nextWeek')}
            onPress={() => shiftWeek(1)}
          />
        </Row>
      </Row>
      <DayStrip
        label={t('reminders.agenda.day')}
        dates={weekDates}
        value={date}
        isDateDisabled={(weekDate) => weekDate < firstLogDate}
        onChange={onChange}
      />
    </Column>
  );
}
