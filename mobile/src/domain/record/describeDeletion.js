import { buildDeletion, listEntryChanges } from './edits';
import { canNotify, isRunning } from './medication';
import { listPlanSchedules } from './schedules';
import { getSection, SECTIONS } from './sections';
import { toCalendarDate } from '../../utils/dates';

/** Returns the confirmation message for deleting `entry`, which counts its dependent entries. */
export function describeDeletion(entries, entry, t) {
  const now = new Date();
  const today = toCalendarDate(now);
  const author = { createVersionId: () => 'preview', savedAt: now.toISOString(), deviceName: null };
  const { deletedEntries } = listEntryChanges(entries, buildDeletion(entries, [entry], author));
  const dependentEntries = deletedEntries.filter(
    ({ id, isSupported }) => isSupported && id !== entry.id,
  );
  const countDependents = (section) =>
    dependentEntries.filter((dependent) => getSection(dependent) === section).length;
  const counts = {
    ...Object.fromEntries(SECTIONS.map((section) => [section, countDependents(section)])),
    planItem: dependentEntries.filter(({ value }) => value.planId && value.medicineId === entry.id)
      .length,
    checkup: countDependents('checkup'),
    reminder:
      countDependents('reminder') +
      dependentEntries.filter(
        (dependent) => dependent.kind === 'schedule' && canNotify(dependent, today),
      ).length,
    file: deletedEntries.flatMap(({ value }) => value.attachments ?? []).length,
  };
  const lines = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `• ${t(`record.counts.${name}`, { count })}`);
  const stockCount = countDependents('stock');
  if (stockCount > 0) lines.push(`• ${t('stock.entryCount', { count: stockCount })}`);
  const ownIds = [entry.id, ...(entry.value.formerIds ?? [])];
  const invoiceCount = [...entries.invoice.values()].filter(({ value }) =>
    ownIds.includes(value.personId),
  ).length;
  const stoppedCount = listPlanSchedules(entries, entry.id).filter((schedule) =>
    isRunning(schedule, today),
  ).length;
  const warning = [
    ...(stoppedCount > 0 ? [t('medicines.plan.deletion', { count: stoppedCount })] : []),
    ...(entry.kind === 'person' ? [t('careLog.personDeletion')] : []),
    ...(invoiceCount > 0 ? [t('invoices.personDeletion', { count: invoiceCount })] : []),
    t('record.deletion.permanent'),
  ].join(' ');
  return lines.length > 0
    ? [t('record.deletion.includes'), ...lines, '', warning].join('\n')
    : warning;
}
