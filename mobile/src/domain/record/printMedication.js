// The medication tables of the PDFs. A `context` is `{ t, formatters, today }`.
import { listAlternatives, listMedicineValues, listPossibleValues } from './alternatives';
import { listContradictions } from './contradictions';
import { describeWholeDosage } from './describeDosage';
import { getEndingDate } from './dosageEnds';
import { findLastChangeDate } from './dosageHistory';
import { formatMedicineName } from './fieldTexts';
import { getMedication } from './medication';
import { listPlanSchedules, listUnsupportedSchedules } from './schedules';
import { getLatestDate } from '../../utils/calendar';
import { joinLabels } from '../../utils/joinLabels';

/** A dosage keeps its first day through edits, so the page also says since when it reads like this. */
function describeValue(value, context) {
  const { t, formatters } = context;
  // With short dates, each step fits one line.
  const formatDate = (date) => formatters.formatPattern(date, 'P');
  const { dosage } = value;
  const changeDate = !dosage.stoppedOn && findLastChangeDate(value);
  const text = describeWholeDosage(dosage, {
    ...context,
    formatters: { ...formatters, formatDate },
  });
  return changeDate
    ? `${text}\n${t('medicines.print.changedOn', { date: formatDate(changeDate) })}`
    : text;
}

/** Returns the texts of each row. Schedules that contradict each other share one, as alternatives. */
function listScheduleRows(schedules, contradictions, context) {
  const groups = [];
  for (const schedule of schedules) {
    if (groups.flat().includes(schedule)) continue;
    const pairs = contradictions.filter((pair) => pair.schedules.includes(schedule));
    groups.push([...new Set([schedule, ...pairs.flatMap((pair) => pair.schedules)])]);
  }
  return groups.map((group) => ({
    medicineId: group[0].value.medicineId,
    dosageTexts: group.flatMap(listPossibleValues).map((value) => describeValue(value, context)),
  }));
}

function buildTable(rows, entries, { t }) {
  function buildCells({ medicineId, dosageTexts }) {
    const medicines = listMedicineValues(entries.medicine.get(medicineId), t);
    return [
      medicines.map((medicine) => joinLabels(formatMedicineName(medicine), medicine.form)),
      dosageTexts,
      medicines.map(({ notes }) => notes),
    ].map((texts) => listAlternatives(texts, t));
  }
  return {
    columns: [
      t('record.sections.medicine.one'),
      t('medicines.fields.dosage'),
      t('record.fields.notes'),
    ],
    columnPercents: [27, 50, 23],
    rows: rows.map(buildCells),
  };
}

const buildNoteRow = (medicineId, text) => ({ medicineId, dosageTexts: [text] });

/** "Amoxicillin (ended on 4 January 2027)". */
function describePastMedicine({ medicine, pastSchedules }, { t, formatters }) {
  const endDates = pastSchedules.map(({ value }) => getEndingDate(value.dosage));
  const date = endDates.length > 0 ? getLatestDate(endDates) : medicine.value.stoppedOn;
  const texts = listPossibleValues(medicine).map((value) =>
    t('medicines.print.pastMedicine', {
      name: formatMedicineName(value),
      date: formatters.formatDate(date),
    }),
  );
  return listAlternatives(texts, t);
}

/** Returns the sections for a person's sorted `medicines`: the current ones, and any others. */
export function buildMedicationSections(entries, medicines, context) {
  const { t, today } = context;
  const contradictions = listContradictions(entries, today);
  const medications = medicines.map((medicine) => ({
    medicine,
    ...getMedication(entries, medicine, today),
  }));

  function listRows({ medicine, runningSchedules, hasUnsupportedSchedule }) {
    const rows = listScheduleRows([...runningSchedules].reverse(), contradictions, context);
    if (hasUnsupportedSchedule) {
      return [...rows, buildNoteRow(medicine.id, t('medicines.print.unsupported'))];
    }
    return rows.length > 0 ? rows : [buildNoteRow(medicine.id, t('medicines.noDosage'))];
  }

  const currentRows = medications.filter(({ isCurrent }) => isCurrent).flatMap(listRows);
  const pastMedications = medications.filter(({ isCurrent }) => !isCurrent);
  return [
    {
      heading: t('record.print.currentMedication'),
      items: [t('record.print.noneRecorded')],
      ...buildTable(currentRows, entries, context),
    },
    pastMedications.length > 0 && {
      heading: t('medicines.print.pastMedicines'),
      items: pastMedications.map((medication) => describePastMedicine(medication, context)),
    },
  ].filter(Boolean);
}

export function buildPlanTable(entries, planId, context) {
  const { t, today } = context;
  const schedules = listPlanSchedules(entries, planId);
  const unsupportedRows = listUnsupportedSchedules(entries)
    .filter(({ value }) => value.planId === planId)
    .map(({ value }) => buildNoteRow(value.medicineId, t('medicines.print.unsupported')));
  const rows = listScheduleRows(schedules, listContradictions(entries, today), context);
  return buildTable([...rows, ...unsupportedRows], entries, context);
}
