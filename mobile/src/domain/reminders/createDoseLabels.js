import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';
import {
  joinAlternatives,
  listMedicineValues,
  listPossibleValues,
  stackAlternatives,
} from '../record/alternatives';
import { createReminderLabels } from '../record/createReminderLabels';
import { describeDosage } from '../record/describeDosage';
import { formatMedicineName } from '../record/fieldTexts';
import { describeNotes } from '../record/medication';
import { getStrengthOn } from '../record/strengths';

/** Extends `createReminderLabels` with the labels of doses. They name every option of a dispute. */
export function createDoseLabels(context) {
  const { t, formatters, entries, today } = context;
  const labels = createReminderLabels(context);
  const { getPersonName, formatDay } = labels;
  const { formatTime } = formatters;

  const listValues = (medicineId) => listMedicineValues(entries.medicine.get(medicineId), t);

  /** The name and the strength that the medicine had on `date`. */
  function getMedicineName(medicineId, date = today) {
    const names = listValues(medicineId).map((value) =>
      formatMedicineName({ name: value.name, strength: getStrengthOn(value, date) }),
    );
    return joinAlternatives(names, t);
  }

  function getDoseMedicineName({ medicineId, date, mark }) {
    return mark?.medicineName && mark.status !== 'snoozed'
      ? formatMedicineName({ name: mark.medicineName, strength: mark.strength })
      : getMedicineName(medicineId, date);
  }

  /** States the amount of one of a dose's `options`, and whatever else differs among them. */
  function formatDoseOption(option, options) {
    if (!option) return t('reminders.dispute.noDose');
    const isDifferent = (name) => options.some((other) => other && other[name] !== option[name]);
    const amount = option.amount || (isDifferent('amount') && t('reminders.dispute.noAmount'));
    const parts = [
      isDifferent('medicineId') && getMedicineName(option.medicineId),
      amount,
      (isDifferent('time') || !amount) && t('reminders.dispute.atTime', { time: option.time }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  /** Returns the amount of a dose, or all of its `options` while they differ. */
  function formatDoseAmount({ amount, options }) {
    if (options.length < 2) return amount;
    return joinAlternatives(
      options.map((option) => formatDoseOption(option, options)),
      t,
    );
  }

  /** The strength is left out while it is the current one and no other medicine shares the name. */
  function getShortMedicineName(dose) {
    const fullName = getDoseMedicineName(dose);
    const { id, value } = entries.medicine.get(dose.medicineId) ?? {};
    if (!value) return fullName;
    const hasNamesake = [...entries.schedule.values()].some(
      ({ value: { personId, medicineId } }) =>
        personId === value.personId &&
        medicineId !== id &&
        entries.medicine.get(medicineId)?.value.name === value.name,
    );
    return fullName === formatMedicineName(value) && !hasNamesake ? value.name : fullName;
  }

  /** "Amoxicillin · 5 ml". A line never breaks between a number and its unit. */
  function getDoseTitle(dose) {
    const amount = formatDoseAmount(dose);
    if (!amount) return getDoseMedicineName(dose);
    return joinLabels(getShortMedicineName(dose), amount);
  }

  /** "20:00" in the list of `listDate`, and "yesterday 20:00" in another day's. */
  const formatDoseTime = ({ date, time }, listDate) =>
    date === listDate ? time : `${formatDay(date)} ${time}`;

  function formatInstant(instant, listDate) {
    return formatDoseTime(
      { date: toCalendarDate(new Date(instant)), time: formatTime(instant) },
      listDate,
    );
  }

  /** "taken 08:04". A dose that was marked after it had lapsed has no time. */
  function formatMarkStatus({ status, takenAt, markedAt }, listDate) {
    const instant = status === 'taken' ? takenAt : markedAt;
    return instant
      ? t(`reminders.status.${status}At`, { time: formatInstant(instant, listDate) })
      : t('reminders.status.taken');
  }

  /** States one of several marks of a dose: "Anna’s phone: taken 08:04". */
  function formatMark(mark, { deviceLabel, listDate }) {
    const text = formatMarkStatus(mark, listDate);
    return deviceLabel ? `${deviceLabel}: ${text}` : text;
  }

  /** `isQuestioned` adds a question mark, because another phone may have marked the open dose. */
  function formatDoseStatus(dose, { listDate, isQuestioned }) {
    const { status, mark } = dose;
    if (status === 'upcoming') return null;
    if (status === 'taken') return formatMarkStatus(mark, listDate);
    if (status === 'skipped') return t('reminders.status.skipped');
    if (status === 'snoozed')
      return t('reminders.status.snoozed', { time: formatTime(mark.snoozedUntil) });
    return t(`reminders.${isQuestioned ? 'check' : 'status'}.${status}`, {
      time: formatDoseTime(dose, listDate),
    });
  }

  function describeValue(kind, value) {
    if (kind === 'reminder') return labels.describeAppointment(value);
    return {
      title: getMedicineName(value.medicineId),
      summary: describeDosage(value.dosage, context),
    };
  }

  /** Returns the `title` and the `summary` of an appointment or a schedule. */
  function describeReminder(entry) {
    const values = listPossibleValues(entry);
    const hasSeveralPeople = values.some(({ personId }) => personId !== entry.value.personId);
    const summarize = (value) =>
      joinLabels(
        hasSeveralPeople && getPersonName(value.personId),
        describeValue(entry.kind, value).summary,
        values.length > 1 && !(value.isNotifying ?? value.isActive) && t('reminders.off'),
      );
    return {
      title: joinAlternatives(
        values.map((value) => describeValue(entry.kind, value).title),
        t,
      ),
      summary: stackAlternatives(values.map(summarize), t),
    };
  }

  return {
    ...labels,
    getMedicineName,
    getDoseMedicineName,
    getDoseTitle,
    getMedicineNotes: (medicineId) => describeNotes(entries.medicine.get(medicineId), t),
    formatDoseOption,
    formatDoseAmount,
    formatDoseTime,
    formatDoseStatus,
    formatMark,
    describeReminder,
  };
}
