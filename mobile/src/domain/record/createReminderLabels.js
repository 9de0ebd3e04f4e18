import { APPOINTMENT_SUBJECT_FIELDS, getAppointmentSubject } from './appointments';
import { addCalendarDays } from '../../utils/calendar';
import { joinLabels } from '../../utils/joinLabels';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const getFirstWord = (name) => name.split(/\s/)[0];

/** Returns the label formatters for people, days and appointments. Relative days refer to `today`. */
export function createReminderLabels({ t, formatters, entries, today }) {
  const { formatDate, formatShortDate } = formatters;

  /** The first name, unless somebody else in the family shares it. */
  function getPersonName(personId) {
    const name = entries.person.get(personId)?.value.name ?? '';
    const isAmbiguous = [...entries.person.values()].some(
      ({ id, value }) => id !== personId && getFirstWord(value.name) === getFirstWord(name),
    );
    return isAmbiguous ? name : getFirstWord(name);
  }

  function formatDay(date) {
    if (date === today) return t('reminders.day.today');
    if (date === addCalendarDays(today, -1)) return t('reminders.day.yesterday');
    if (date === addCalendarDays(today, 1)) return t('reminders.day.tomorrow');
    return formatShortDate(date);
  }

  function formatLeadTime(minutes) {
    if (minutes === 0) return t('reminders.lead.none');
    if (minutes < MINUTES_PER_HOUR) return t('reminders.lead.minutes', { minutes });
    if (minutes < MINUTES_PER_DAY) {
      return t('reminders.lead.hours', { hours: minutes / MINUTES_PER_HOUR });
    }
    return t('reminders.lead.days', { count: minutes / MINUTES_PER_DAY });
  }

  /** Returns the `title` and the `summary` of a reminder's value. */
  function describeAppointment(value) {
    const { type, date, time, leadMinutes } = value;
    const summary = joinLabels(
      `${formatDay(date)} ${time}`,
      date < today
        ? t('reminders.appointment.past')
        : leadMinutes > 0 && formatLeadTime(leadMinutes),
    );
    const subject = getAppointmentSubject(value);
    return { title: t(`reminders.appointment.titles.${type}`, { subject }), summary };
  }

  /** Lists a reminder's fields, to compare its versions in a conflict. */
  function listFields(value) {
    const texts = {
      [APPOINTMENT_SUBJECT_FIELDS[value.type]]: getAppointmentSubject(value),
      date: formatDate(value.date),
      time: value.time,
      leadMinutes: formatLeadTime(value.leadMinutes),
      isActive: t(value.isActive ? 'reminders.on' : 'reminders.off'),
    };
    return Object.entries(texts).map(([name, text]) => ({
      name,
      label: t(`reminders.fields.${name}`),
      text,
    }));
  }

  return { getPersonName, formatDay, formatLeadTime, describeAppointment, listFields };
}
