import { listPossibleValues, listAlternatives, listItemMedicines } from './alternatives';
import { createReminderLabels } from './createReminderLabels';
import { listEntries } from './entries';
import { formatMedicineName } from './fieldTexts';
import { describeTimes, describeValidity, getPlanStatus } from './plans';
import { renderPrintPage } from './printLayout';
import { hasEndedBefore } from './schedules';
import { sortEntries } from './sections';
import { listSeriesAlternatives } from './vaccinations';
import { joinLabels } from '../../utils/joinLabels';

const MAX_EARLIER_DOSE_COUNT = 3;

/** @typedef {{ t: Function, formatters: object, today: string }} PrintContext */

/**
 * One row of a medication table has an intake for each possible value of its plan or reminder.
 *
 * @typedef {{ medicineId: string, dose: string, timing: string, isCurrent: boolean }} Intake
 */

const listPersonEntries = (entries, kind, personId) =>
  listEntries(entries, [kind]).filter((entry) =>
    listPossibleValues(entry).some((value) => value.personId === personId),
  );

const listTexts = (entry, describeValue, t) =>
  listAlternatives(listPossibleValues(entry).map(describeValue), t);

/** @returns {Intake[][]} */
function listPlanRows(plan, isCurrent, t) {
  // The single options add the combinations of a disputed start and a disputed end.
  const optionValues = plan.disputes.flatMap(({ options }) => options.map(({ value }) => value));
  const values = [...listPossibleValues(plan), ...optionValues];
  const itemIds = new Set(values.flatMap(({ items }) => items.map(({ id }) => id)));
  return [...itemIds].map((itemId) =>
    values.flatMap((value) =>
      value.items
        .filter(({ id }) => id === itemId)
        .map((item) => ({
          ...item,
          timing: describeTimes(item.times, t),
          isCurrent: isCurrent(value),
        })),
    ),
  );
}

/** A medicine counts as current while a plan or an active reminder may cover today. */
function listCurrentRows(entries, personId, context) {
  const { t, today } = context;
  const planRows = sortEntries(listPersonEntries(entries, 'plan', personId)).flatMap((plan) =>
    listPlanRows(plan, (value) => getPlanStatus(value, today) === 'current', t),
  );
  const { formatTimes } = createReminderLabels({ ...context, entries });
  const toIntake = (value) => ({
    medicineId: value.refId,
    dose: value.dose,
    timing: formatTimes(value),
    isCurrent:
      value.isActive &&
      value.personId === personId &&
      value.startDate <= today &&
      !hasEndedBefore(value, today),
  });
  const reminderRows = listPersonEntries(entries, 'reminder', personId)
    .filter(({ value }) => value.type === 'medication')
    .map((reminder) => listPossibleValues(reminder).map(toIntake));
  return [...planRows, ...reminderRows].filter((row) => row.some(({ isCurrent }) => isCurrent));
}

function buildIntakeTable(rows, entries, t) {
  function buildCells(intakes) {
    const medicines = intakes.flatMap((intake) => listItemMedicines(intake, entries.medicine, t));
    return [
      medicines.map((medicine) => joinLabels(formatMedicineName(medicine), medicine.form)),
      intakes.map(({ dose }) => dose),
      intakes.map(({ timing, isCurrent }) =>
        isCurrent ? timing : t('record.conflict.notCurrent'),
      ),
      medicines.map(({ notes }) => notes),
    ].map((texts) => listAlternatives(texts, t));
  }
  return {
    columns: [
      t('record.sections.medicine.one'),
      t('record.fields.dose'),
      t('record.print.when'),
      t('record.fields.notes'),
    ],
    rows: rows.map(buildCells),
  };
}

function buildVaccinationTable(vaccinations, { t, formatters, today }) {
  const formatDate = (date) => date && formatters.formatPattern(date, 'P');
  const describeNextDue = (date) =>
    date && joinLabels(formatDate(date), date < today && t('record.due.overdue'));
  const describeDose = ({ date, dose }) => joinLabels(formatDate(date), dose);

  function describeEarlierDoses({ doses }) {
    const dates = doses.map(({ value }) => formatDate(value.date));
    const omittedCount = dates.length - 1 - MAX_EARLIER_DOSE_COUNT;
    const listedDates = dates.slice(1, 1 + MAX_EARLIER_DOSE_COUNT);
    return (omittedCount > 0 ? [...listedDates, `+${omittedCount}`] : listedDates).join(', ');
  }

  function buildCells({ alternatives }) {
    const values = alternatives.map((series) => series?.latest.value);
    return [
      alternatives.filter(Boolean).map(({ names }) => names.join(' / ')),
      values.map((value) => value && describeDose(value)),
      alternatives.map((series) => series && describeEarlierDoses(series)),
      values.map((value) => describeNextDue(value?.nextDue)),
    ].map((texts) => listAlternatives(texts, t));
  }
  return {
    columns: [
      t('record.fields.vaccine'),
      t('record.print.lastDose'),
      t('record.print.earlierDoses'),
      t('record.fields.nextDue'),
    ],
    rows: listSeriesAlternatives(vaccinations).map(buildCells),
  };
}

export function renderPersonPage(
  person,
  { overline, sections },
  { t, formatters: { formatDate }, today },
) {
  const allergies = listTexts(person, (value) => value.allergies, t);
  const allergySection = {
    heading: t('record.fields.allergies'),
    items: [allergies.length > 0 ? allergies : t('record.print.noneRecorded')],
    isAlert: allergies.length > 0,
  };
  const describeBirth = ({ birthDate }) => t('record.print.born', { date: formatDate(birthDate) });
  return renderPrintPage({
    overline,
    title: listTexts(person, ({ name }) => name, t),
    subtitle: listTexts(person, describeBirth, t),
    sections: [allergySection, ...sections],
    footer: t('record.print.footer', { date: formatDate(today) }),
    orLabel: t('record.conflict.or'),
    conflictNote: t('record.conflict.printNote'),
  });
}

/** @param {PrintContext} context */
export function renderSummaryPage(entries, person, context) {
  const { t } = context;
  const items = [t('record.print.noneRecorded')];
  const rows = listCurrentRows(entries, person.id, context);
  const otherMedicines = sortEntries(listPersonEntries(entries, 'medicine', person.id)).filter(
    ({ id }) => !rows.flat().some(({ medicineId }) => medicineId === id),
  );
  const vaccinations = listPersonEntries(entries, 'vaccination', person.id);
  const sections = [
    { heading: t('record.print.currentMedication'), items, ...buildIntakeTable(rows, entries, t) },
    otherMedicines.length > 0 && {
      heading: t('record.print.otherMedicines'),
      items: otherMedicines.map((medicine) => listTexts(medicine, formatMedicineName, t)),
    },
    {
      heading: t('record.sections.vaccination.title'),
      items,
      ...buildVaccinationTable(vaccinations, context),
    },
  ].filter(Boolean);
  return renderPersonPage(person, { overline: t('record.print.summary'), sections }, context);
}

/** @param {PrintContext} context */
export function renderPlanPage(entries, plan, context) {
  const { t, formatters, today } = context;
  const describeDates = (value) =>
    describeValidity(value, { t, formatDate: formatters.formatDate, today });
  const planSection = {
    heading: listTexts(plan, describeDates, t),
    ...buildIntakeTable(
      listPlanRows(plan, () => true, t),
      entries,
      t,
    ),
  };
  return renderPersonPage(
    entries.person.get(plan.value.personId),
    { overline: t('record.sections.plan.one'), sections: [planSection] },
    context,
  );
}
