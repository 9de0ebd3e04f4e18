import { listPossibleValues, listAlternatives } from './alternatives';
import { listCheckups } from './checkups';
import { listEntries } from './entries';
import { describeValidity } from './plans';
import { renderPrintPage } from './printLayout';
import { buildMedicationSections, buildPlanTable } from './printMedication';
import { sortEntries } from './sections';
import { listSeriesAlternatives } from './vaccinations';
import { joinLabels } from '../../utils/joinLabels';

/** @typedef {{ t: Function, formatters: object, today: string, hasDamagedEntries?: boolean }} PrintContext */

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

  const describeEarlierDoses = ({ dates }) => dates.slice(1).map(formatDate).join(', ');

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
    columnPercents: [27, 23, 32, 18],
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
  { overline, sections, warning },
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
    warning,
    footer: t('record.print.footer', { date: formatDate(today) }),
    orLabel: t('record.conflict.or'),
    conflictNote: t('record.conflict.printNote'),
  });
}

/** A doctor must not take an entry that this phone cannot read for one that does not exist. */
function describeUnreadableEntries(entries, personId, { t, hasDamagedEntries }) {
  const hasUnsupportedEntries = [...entries.unsupported.values()].some(
    ({ value }) => value.personId === personId,
  );
  return hasDamagedEntries || hasUnsupportedEntries ? t('record.print.incomplete') : null;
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
  const warning = describeUnreadableEntries(entries, person.id, context);
  return renderPersonPage(
    person,
    { overline: t('record.print.summary'), sections, warning },
    context,
  );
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
    {
      overline: t('record.sections.plan.one'),
      sections: [planSection],
      warning: describeUnreadableEntries(entries, plan.value.personId, context),
    },
    context,
  );
}
