import { formatMedicineName } from './fieldTexts';
import { getItemMedicine } from './plans';
import {
  APPOINTMENT_SUBJECT_FIELDS,
  getAppointmentSubject,
  hasEndedBefore,
  isAppointment,
  resolveSchedule,
} from './schedules';
import { WEEKDAYS, addCalendarDays, listWeekDates } from '../../utils/calendar';
import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const LABEL_KEYS = { refId: 'medicine' };

const getFirstWord = (name) => name.split(/\s/)[0];

/** Returns the label formatters for reminders and doses. Relative days refer to `today`. */
export function createReminderLabels({ t, formatters, entries, today }) {
  const { formatDate, formatPattern, formatShortDate, formatTime } = formatters;

  /** The first name, unless somebody else in the family shares it. */
  function getPersonName(personId) {
    const name = entries.person.get(personId)?.value.name ?? '';
    const isAmbiguous = [...entries.person.values()].some(
      ({ id, value }) => id !== personId && getFirstWord(value.name) === getFirstWord(name),
    );
    return isAmbiguous ? name : getFirstWord(name);
  }

  function getMedicineName(medicineId) {
    return formatMedicineName(getItemMedicine({ medicineId }, entries.medicine, t));
  }

  function formatDay(date) {
    if (date === today) return t('reminders.day.today');
    if (date === addCalendarDays(today, -1)) return t('reminders.day.yesterday');
    if (date === addCalendarDays(today, 1)) return t('reminders.day.tomorrow');
    return formatShortDate(date);
  }

  function formatWeekday(weekday, pattern) {
    return formatPattern(listWeekDates(today)[WEEKDAYS.indexOf(weekday)], pattern);
  }

  function formatWeekdays(weekdays) {
    if (weekdays.length === WEEKDAYS.length) return t('reminders.schedule.daily');
    const indexes = weekdays.map((weekday) => WEEKDAYS.indexOf(weekday)).sort();
    const names = indexes.map((index) => formatWeekday(WEEKDAYS[index], 'ccc'));
    const isRange = names.length > 2 && Math.max(...indexes) - indexes[0] === names.length - 1;
    return isRange ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
  }

  function formatTimes({ weekdays, times }) {
    if (times.length === 0) return t('reminders.schedule.asNeeded');
    return `${formatWeekdays(weekdays)} ${times.map(({ time }) => time).join(', ')}`;
  }

  function formatPeriod({ startDate, endDate }) {
    if (hasEndedBefore({ endDate }, today)) return t('reminders.schedule.ended');
    return joinLabels(
      startDate > today && t('reminders.schedule.from', { day: formatDay(startDate) }),
      endDate && t('reminders.schedule.until', { day: formatDay(endDate) }),
    );
  }

  function formatLeadTime(minutes) {
    if (minutes === 0) return t('reminders.lead.none');
    if (minutes < MINUTES_PER_HOUR) return t('reminders.lead.minutes', { minutes });
    if (minutes < MINUTES_PER_DAY) {
      return t('reminders.lead.hours', { hours: minutes / MINUTES_PER_HOUR });
    }
    return t('reminders.lead.days', { count: minutes / MINUTES_PER_DAY });
  }

  /** A mark from a later day says nothing about the time at which the dose was taken. */
  function getTakenTime({ date, markedAt }) {
    return toCalendarDate(new Date(markedAt)) === date ? formatTime(markedAt) : null;
  }

  function formatDoseStatus({ status, mark, isPossibleDuplicate }) {
    if (status === 'due' && isPossibleDuplicate) return t('reminders.status.possibleDuplicate');
    if (status === 'snoozed') {
      return t('reminders.status.snoozed', { time: formatTime(mark.snoozedUntil) });
    }
    const time = status === 'taken' && getTakenTime(mark);
    return time ? t('reminders.status.takenAt', { time }) : t(`reminders.status.${status}`);
  }

  /** Returns the `title` and the `summary` of an appointment or a schedule. */
  function describeOption(option) {
    const { type, date, time, leadMinutes } = option;
    if (isAppointment(option)) {
      const summary = joinLabels(
        `${formatDay(date)} ${time}`,
        date < today
          ? t('reminders.appointment.past')
          : leadMinutes > 0 && formatLeadTime(leadMinutes),
      );
      const subject = getAppointmentSubject(option);
      return { title: t(`reminders.appointment.titles.${type}`, { subject }), summary };
    }
    const summary = joinLabels(formatTimes(option), formatPeriod(option));
    return { title: getMedicineName(option.medicineId), summary };
  }

  function describeReminder(reminder) {
    return describeOption(resolveSchedule(entries, reminder) ?? reminder.value);
  }

  function listTypeFields(value) {
    if (isAppointment(value)) {
      return {
        [APPOINTMENT_SUBJECT_FIELDS[value.type]]: getAppointmentSubject(value),
        date: formatDate(value.date),
        time: value.time,
        leadMinutes: formatLeadTime(value.leadMinutes),
      };
    }
    if (value.type !== 'medication') return {};
    return {
      refId: getMedicineName(value.refId),
      dose: value.dose,
      times: formatTimes(value),
      startDate: formatDate(value.startDate),
      endDate: value.endDate && formatDate(value.endDate),
    };
  }

  /** Lists a reminder's fields, to compare its versions in a conflict. */
  function listFields(value) {
    const isActive = t(value.isActive ? 'reminders.on' : 'reminders.off');
    const activeSince = value.activeSince && formatDate(value.activeSince);
    return Object.entries({ ...listTypeFields(value), isActive, activeSince }).map(
      ([name, text]) => ({ name, label: t(`reminders.fields.${LABEL_KEYS[name] ?? name}`), text }),
    );
  }

  return {
    getPersonName,
    getMedicineName,
    getTakenTime,
    formatDay,
    formatWeekday,
    formatTimes,
    formatLeadTime,
    formatDoseStatus,
    describeOption,
    describeReminder,
    listFields,
  };
}
