import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { DayStrip } from '../../components/DayStrip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { LOG_DAY_COUNT } from '../../domain/reminders/agenda';
import { WEEKDAYS, addCalendarDays, getLatestDate, listWeekDates } from '../../utils/calendar';

/** Selects a date at most LOG_DAY_COUNT days ago. `heading` is rendered beside the week buttons. */
export function WeekPicker({ heading, date, today, onChange }) {
  const { t } = useTranslation();
  const firstLogDate = addCalendarDays(today, -LOG_DAY_COUNT);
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
