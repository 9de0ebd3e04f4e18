import { listPossibleValues, listAlternatives } from './alternatives';
import { listCheckups } from './checkups';
import { listEntries } from './entries';
import { describeValidity } from './plans';
import { renderPrintPage } from './printLayout';
import { buildMedicationSections, buildPlanTable } from './printMedication';
import { sortEntries } from './sections';
import { listSeriesAlternatives } from './vaccinations';
import { joinLabels } from '../../utils/joinLabels';

const MAX_EARLIER_DOSE_COUNT = 3;

/** @typedef {{ t: Function, formatters: object, today: string }} PrintContext */

const listPersonEntries = (entries, kind, personId) =>
  listEntries(entries, [kind]).filter((entry) =>
    listPossibleValues(entry).some((value) => value.personId === personId),
  );

const listTexts = (entry, describeValue, t) =>
  listAlternatives(listPossibleValues(entry).map(describeValue), t);

function buildVaccinationTable(vaccinations, { t, formatters, today }) {
  const formatDate = (date) => date && formatters.formatPattern(date, 'P');
  const describeNextDue = (date) =>
    date && joinLabels(formatDate(date), date < today && t('record.due.overdue'));
  const describeDose = ({ date, dose }) => joinLabels(formatDate(date), dose);

  function describeEarlierDoses({ doses }) {
    // Two entries of one date are one dose, which two phones or merged people both recorded.
    const dates = [...new Set(doses.map(({ value }) => formatDate(value.date)))];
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

function buildCheckupSections(entries, person, { t, formatters, today }) {
  const items = listCheckups(entries, person, today)
    .filter(({ status }) => status === 'done')
    .map(({ name, entry: { value } }) =>
      value.date ? `${name} (${formatters.formatPattern(value.date, 'P')})` : name,
    );
  return items.length > 0 ? [{ heading: t('checkups.title'), items }] : [];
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
  const medicines = sortEntries(listPersonEntries(entries, 'medicine', person.id));
  const vaccinations = listPersonEntries(entries, 'vaccination', person.id);
  const sections = [
    ...buildMedicationSections(entries, medicines, context),
    {
      heading: t('record.sections.vaccination.title'),
      items,
      ...buildVaccinationTable(vaccinations, context),
    },
    ...buildCheckupSections(entries, person, context),
  ];
  return renderPersonPage(person, { overline: t('record.print.summary'), sections }, context);
}

/** @param {PrintContext} context */
export function renderPlanPage(entries, plan, context) {
  const { t, formatters, today } = context;
  const describeDates = (value) =>
    describeValidity(value, { t, formatDate: formatters.formatDate, today });
  const planSection = {
    heading: listTexts(plan, describeDates, t),
    ...buildPlanTable(entries, plan.id, context),
  };
  return renderPersonPage(
    entries.person.get(plan.value.personId),
    { overline: t('record.sections.plan.one'), sections: [planSection] },
    context,
  );
}
