import { getSuccessorIds } from '../../domain/record/formerIds';
import { getLogPartition, listLogMonths } from '../../domain/record/partitions';
import { countUsage, getFirstUsageMonth, sumUsage } from '../../domain/reminders/stock';

/**
 * Returns the `usage` of each of `supplies`, and the `cachedMonths` to pass with it next time. A
 * month that is not loaded is read only if it has changed since, and does not stay in memory.
 * `hasReadMonth` tells whether the supply needed one.
 */
export async function countUsages({ supplies, recordState, readLogMonth }) {
  const { entries, loadedMonths, partitions } = recordState;
  // After a merge of people, the intakes of a former medicine count too.
  const successorCount = getSuccessorIds(entries).size;
  const results = supplies.map(() => ({ cachedMonths: {}, hasReadMonth: false }));
  const firstMonths = supplies.map(getFirstUsageMonth);

  for (const month of listLogMonths(partitions)) {
    const partition = getLogPartition(month);
    const isLoaded = loadedMonths.includes(partition);
    const cacheKey = `${partitions[partition].changeCount}/${successorCount}`;
    let monthEntries = isLoaded ? entries : null;

    for (const [index, supply] of supplies.entries()) {
      if (month < firstMonths[index]) continue;
      let monthUsage = supply.cachedMonths?.[month];
      if (monthUsage?.cacheKey !== cacheKey) {
        monthEntries ??= { ...entries, intake: (await readLogMonth(partition)).intake };
        monthUsage = { cacheKey, usage: countUsage(monthEntries, supply, month) };
        results[index].hasReadMonth ||= !isLoaded;
      }
      results[index].cachedMonths[month] = monthUsage;
    }
  }
  return results.map((result) => ({
    ...result,
    usage: sumUsage(Object.values(result.cachedMonths).flatMap(({ usage }) => usage)),
  }));
}
