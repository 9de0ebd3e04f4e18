import { describeValidity, getPlanStatus } from './plans';
import { abbreviateNames, getEntryName } from './sections';
import { listDueDates } from './vaccinations';

function summarizeDueDates(dueDates, { t, formatters }) {
  const [{ status, nextDue }] = dueDates;
  const count = dueDates.filter((dueDate) => dueDate.status === status).length;
  if (status === 'overdue') return t('record.due.overdueCount', { count });
  if (status === 'dueToday') return t('record.due.dueToday');
  return status === 'dueSoon'
    ? t('record.due.onDate', { date: formatters.formatShortDate(nextDue) })
    : t('record.due.dueLater', { month: formatters.formatMonth(nextDue) });
}

/** Returns the caption of a section, whose `sortedEntries` are in the order of its list. */
export function summarizeSection(section, sortedEntries, context) {
  const {
    t,
    formatters: { formatShortDate },
    today,
  } = context;
  if (sortedEntries.length === 0) return t('record.noneYet');
  if (section === 'medicine') return abbreviateNames(sortedEntries.map(getEntryName));
  if (section === 'plan') {
    const currentPlan = sortedEntries.find(
      ({ value }) => getPlanStatus(value, today) === 'current',
    );
    return currentPlan
      ? t('record.plan.currentSince', { date: formatShortDate(currentPlan.value.validFrom) })
      : describeValidity(sortedEntries[0].value, { t, formatDate: formatShortDate, today });
  }
  const dueDates = section === 'vaccination' ? listDueDates(sortedEntries, today) : [];
  return dueDates.length > 0
    ? summarizeDueDates(dueDates, context)
    : t('record.latest', { date: formatShortDate(sortedEntries[0].value.date) });
}
