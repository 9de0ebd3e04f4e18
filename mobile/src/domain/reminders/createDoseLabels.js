import { listMedicineOptions, listReminderOptions } from './reminderOptions';
import { joinLabels } from '../../utils/joinLabels';
import { createReminderLabels } from '../record/createReminderLabels';
import { formatMedicineName } from '../record/fieldTexts';
import { getItemMedicine } from '../record/plans';

/** Extends `createReminderLabels` with the labels that name every option of a dispute. */
export function createDoseLabels({ t, formatters, entries, today }) {
  const labels = createReminderLabels({ t, formatters, entries, today });
  const { getPersonName } = labels;
  const { formatTime } = formatters;

  /** Joins the distinct `texts` with "or". */
  function formatAlternatives(texts, separator = ' ') {
    return [...new Set(texts)].join(`${separator}${t('record.conflict.or')} `);
  }

  function listMedicineValues(medicineId) {
    const medicine = entries.medicine.get(medicineId);
    return medicine
      ? listMedicineOptions(medicine)
      : [getItemMedicine({ medicineId }, entries.medicine, t)];
  }

  /** Names every option while the medicine's name or strength is disputed. */
  function getMedicineName(medicineId) {
    return formatAlternatives(listMedicineValues(medicineId).map(formatMedicineName));
  }

  function getMedicineNotes(medicineId) {
    const notesList = listMedicineValues(medicineId).map(({ notes }) => notes);
    return formatAlternatives(notesList.filter(Boolean), '\n');
  }

  /** States the amount of one of a dose's `options`, and whatever else differs among them. */
  function formatDoseOption(option, options) {
    if (!option) return t('reminders.dispute.noDose');
    const isDifferent = (name) => options.some((other) => other && other[name] !== option[name]);
    const amount = option.dose || (isDifferent('dose') && t('reminders.dispute.noAmount'));
    const parts = [
      isDifferent('personId') && getPersonName(option.personId),
      isDifferent('medicineId') && getMedicineName(option.medicineId),
      amount,
      (isDifferent('time') || !amount) && t('reminders.dispute.atTime', { time: option.time }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  /** Returns the amount of a dose, or all of its `options` while they differ. */
  function formatDoseAmount({ dose, options }) {
    if (options.length < 2) return dose;
    return formatAlternatives(options.map((option) => formatDoseOption(option, options)));
  }

  /** States one of several marks of a dose: "Anna’s phone: taken 08:04". */
  function formatMark({ status, markedAt, deviceName }) {
    const text = t(`reminders.status.${status}At`, { time: formatTime(markedAt) });
    return deviceName ? `${deviceName}: ${text}` : text;
  }

  function describeOption(option) {
    const { title, summary } = labels.describeOption(option);
    return { title: option.medicineId ? getMedicineName(option.medicineId) : title, summary };
  }

  /** Returns the `title` and the `summary` of a reminder entry, with every option of a dispute. */
  function describeReminder(reminder) {
    const options = listReminderOptions(entries, reminder);
    if (options.length === 1) return describeOption(options[0]);
    const hasSeveralPeople = options.some(({ personId }) => personId !== options[0].personId);
    const summarizeOption = (option) =>
      joinLabels(
        hasSeveralPeople && getPersonName(option.personId),
        option.dose,
        describeOption(option).summary,
        !option.isActive && t('reminders.off'),
      );
    return {
      title: formatAlternatives(options.map((option) => describeOption(option).title)),
      summary: formatAlternatives(options.map(summarizeOption), '\n'),
    };
  }

  return {
    ...labels,
    getMedicineName,
    getMedicineNotes,
    formatAlternatives,
    formatDoseOption,
    formatDoseAmount,
    formatMark,
    describeReminder,
  };
}
