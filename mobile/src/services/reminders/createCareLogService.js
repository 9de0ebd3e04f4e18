import { buildDeletion, buildSave, combineEdits } from '../../domain/record/edits';
import { KINDS } from '../../domain/record/kinds';
import { buildLogEntryId, getPartition } from '../../domain/record/partitions';
import { buildIntake } from '../../domain/reminders/intakes';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

/** Records, corrects and deletes temperatures and the doses that the user enters. */
export function createCareLogService({ crypto, record }) {
  const getEntries = () => record.store.getState().entries;
  const deleteEntry = ({ kind, id }) => record.deleteEntries(kind, [id]);

  /**
   * An entry's id holds its date, so a correction is a new entry in place of `entry`. It keeps the
   * phone that recorded the original. Across months this takes two transactions, and the new entry
   * goes first, so that a kill between them repeats the entry instead of losing it.
   */
  async function replaceEntry(entry, changes) {
    const { kind, id, versions } = entry;
    const value = KINDS[kind].schema.parse({ ...entry.value, ...changes });
    const entryId = buildLogEntryId(value.date, crypto.createUuid());
    const isSameMonth = getPartition(entryId) === getPartition(id);

    await record.applyEdit([entryId, id], (entries, author) => {
      if (!entries[kind].has(id))
        throw new AppError('log_entry_missing', `The entry id=${id} no longer exists`);
      const save = { kind, entryId, value: { ...entry.value, ...value }, openedVersions: [] };
      const addition = buildSave(entries, save, { ...author, deviceName: versions[0].deviceName });
      return isSameMonth
        ? combineEdits([addition, buildDeletion(entries, [entry], author)])
        : addition;
    });
    if (isSameMonth) return;
    try {
      await deleteEntry(entry);
    } catch (error) {
      await deleteEntry({ kind, id: entryId });
      throw error;
    }
  }

  function addIntake({ medicineId, amount, instant = new Date() }) {
    const value = buildIntake(getEntries(), { medicineId, amount, takenAt: instant.toISOString() });
    return record.saveEntry({ kind: 'intake', value });
  }

  /** A scheduled dose stays with the day that it was planned for. */
  function correctIntake(entry, { amount, instant }) {
    const date = entry.value.occurrence ? entry.value.date : toCalendarDate(instant);
    return replaceEntry(entry, { amount, date, takenAt: instant.toISOString() });
  }

  const toMeasurement = ({ celsius, instant }) => ({
    celsius,
    date: toCalendarDate(instant),
    measuredAt: instant.toISOString(),
  });

  return {
    addIntake,
    correctIntake,
    addTemperature: ({ personId, ...fields }) =>
      record.saveEntry({ kind: 'temperature', value: { personId, ...toMeasurement(fields) } }),
    correctTemperature: (entry, fields) => replaceEntry(entry, toMeasurement(fields)),
    deleteEntry,
  };
}
