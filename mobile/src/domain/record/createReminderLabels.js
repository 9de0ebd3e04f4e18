import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { APPOINTMENT_SUBJECT_FIELDS, getAppointmentSubject } from './appointments';
import { formatDay } from './describeDosage';
import { joinLabels } from '../../utils/joinLabels';

const getFirstWord = (name) => name.split(/\s/)[0];

/** Returns the label formatters for people, days and appointments. Relative days refer to `today`. */
export function createReminderLabels(context) {
  const { t, formatters, entries, today } = context;
  const { formatDate } = formatters;

  /** The first name, unless somebody else in the family shares it. */
  function getPersonName(personId) {
    const name = entries.person.get(personId)?.value.name ?? '';
    const isAmbiguous = [...entries.person.values()].some(
      ({ id, value }) => id !== personId && getFirstWord(value.name) === getFirstWord(name),
    );
    return isAmbiguous ? name : getFirstWord(name);
  }

  function formatLeadTime(minutes) {
    if (minutes === 0) return t('reminders.lead.none');
    if (minutes < minutesInHour) return t('reminders.lead.minutes', { minutes });
    if (minutes < minutesInDay) {
      return t('reminders.lead.hours', { hours: minutes / minutesInHour });
    }
    return t('reminders.lead.days', { count: minutes / minutesInDay });
  }

  /** Returns the `title` and the `summary` of a reminder's value. */
  function describeAppointment(value) {
    const { type, date, time, leadMinutes } = value;
    const summary = joinLabels(
      `${formatDay(date, context)} ${time}`,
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

  return {
    getPersonName,
    formatDay: (date) => formatDay(date, context),
    formatLeadTime,
    describeAppointment,
    listFields,
  };
}
