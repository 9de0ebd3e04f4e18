import { createReminderLabels } from './createReminderLabels';
import { listEntries } from './entries';
import { formatMedicineName } from './fieldTexts';
import { describeTimes, describeValidity, getItemMedicine, getPlanStatus } from './plans';
import { renderPrintPage } from './printLayout';
import { hasEndedBefore, listActiveSchedules } from './schedules';
import { sortEntries } from './sections';
import { listVaccineSeries } from './vaccinations';
import { joinLabels } from '../../utils/joinLabels';
import { sortByKey } from '../../utils/sortByKey';

/** @typedef {{ t: Function, formatters: object, today: string }} PrintContext */

const listPersonEntries = (entries, kind, personId) =>
  listEntries(entries, [kind]).filter(({ value }) => value.personId === personId);

const listPlanIntakes = ({ items }, t) =>
  items.map(({ medicineId, dose, times }) => ({
    medicineId,
    dose,
    timing: describeTimes(times, t),
  }));

/** A medicine counts as current while a plan or an active reminder covers today. */
function listCurrentIntakes(entries, personId, context) {
  const { t, today } = context;
  const planIntakes = sortEntries(listPersonEntries(entries, 'plan', personId))
    .filter(({ value }) => getPlanStatus(value, today) === 'current')
    .flatMap(({ value }) => listPlanIntakes(value, t));
  const { formatTimes } = createReminderLabels({ ...context, entries });
  const reminderIntakes = listActiveSchedules(entries)
    .filter((schedule) => schedule.personId === personId && schedule.type === 'medication')
    .filter((schedule) => schedule.startDate <= today && !hasEndedBefore(schedule, today))
    .map((schedule) => ({ ...schedule, timing: formatTimes(schedule) }));
  return [...planIntakes, ...reminderIntakes];
}

function buildIntakeTable(intakes, entries, t) {
  return {
    columns: [
      t('record.sections.medicine.one'),
      t('record.fields.dose'),
      t('record.print.when'),
      t('record.fields.notes'),
    ],
    rows: intakes.map((intake) => {
      const medicine = getItemMedicine(intake, entries.medicine, t);
      const name = joinLabels(formatMedicineName(medicine), medicine.form);
      return [name, intake.dose, intake.timing, medicine.notes];
    }),
  };
}

function buildVaccinationTable(vaccinations, { t, formatters, today }) {
  const formatDate = (date) => formatters.formatPattern(date, 'P');
  const describeNextDue = (date) =>
    joinLabels(formatDate(date), date < today && t('record.due.overdue'));
  const series = sortByKey(listVaccineSeries(vaccinations), ({ latest }) => latest.value.date);
  return {
    columns: [
      t('record.fields.vaccine'),
      t('record.print.doseCount'),
      t('record.print.lastDose'),
      t('record.fields.nextDue'),
    ],
    rows: series
      .reverse()
      .map(({ latest: { value }, doseCount }) => [
        value.vaccine,
        doseCount,
        formatDate(value.date),
        value.nextDue && describeNextDue(value.nextDue),
      ]),
  };
}

function renderPersonPage(
  person,
  { overline, sections },
  { t, formatters: { formatDate }, today },
) {
  const { name, birthDate, allergies } = person.value;
  const allergySection = {
    heading: t('record.fields.allergies'),
    paragraph: allergies ?? t('record.print.noneRecorded'),
    isAlert: Boolean(allergies),
  };
  return renderPrintPage({
    overline,
    title: name,
    subtitle: t('record.print.born', { date: formatDate(birthDate) }),
    sections: [allergySection, ...sections],
    footer: t('record.print.footer', { date: formatDate(today) }),
  });
}

/** @param {PrintContext} context */
export function renderSummaryPage(entries, person, context) {
  const { t } = context;
  const paragraph = t('record.print.noneRecorded');
  const intakes = listCurrentIntakes(entries, person.id, context);
  const otherMedicines = sortEntries(listPersonEntries(entries, 'medicine', person.id)).filter(
    ({ id }) => !intakes.some(({ medicineId }) => medicineId === id),
  );
  const vaccinations = listPersonEntries(entries, 'vaccination', person.id);
  const sections = [
    {
      heading: t('record.print.currentMedication'),
      paragraph,
      ...buildIntakeTable(intakes, entries, t),
    },
    otherMedicines.length > 0 && {
      heading: t('record.print.otherMedicines'),
      paragraph: otherMedicines.map(({ value }) => formatMedicineName(value)).join(', '),
    },
    {
      heading: t('record.sections.vaccination.title'),
      paragraph,
      ...buildVaccinationTable(vaccinations, context),
    },
  ].filter(Boolean);
  return renderPersonPage(person, { overline: t('record.print.summary'), sections }, context);
}

/** @param {PrintContext} context */
export function renderPlanPage(entries, { value: plan }, context) {
  const { t, formatters, today } = context;
  const planSection = {
    heading: describeValidity(plan, { t, formatDate: formatters.formatDate, today }),
    ...buildIntakeTable(listPlanIntakes(plan, t), entries, t),
  };
  return renderPersonPage(
    entries.person.get(plan.personId),
    { overline: t('record.sections.plan.one'), sections: [planSection] },
    context,
  );
}
