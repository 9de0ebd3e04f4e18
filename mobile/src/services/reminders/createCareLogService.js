import { buildDeletion, buildSave, combineEdits } from '../../domain/record/edits';
import { KINDS } from '../../domain/record/kinds';
import { getLogDate, getPartition } from '../../domain/record/partitions';
import { buildChangeSave } from '../../domain/record/saves';
import { buildIntake } from '../../domain/reminders/intakes';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

/** Records, corrects and deletes temperatures and the doses that the user enters. */
export function createCareLogService({ record }) {
  const getEntries = () => record.store.getState().entries;
  const deleteEntry = ({ kind, id }) => record.deleteEntries(kind, [id]);

  /** Applies `buildEdit(entries, author)` unless another phone has deleted `entry`. */
  function saveCorrection(entry, entryIds, buildEdit) {
    return record.applyEdit(entryIds, (entries, author) => {
      if (!entries[entry.kind].has(entry.id))
        throw new AppError('log_entry_missing', `The entry id=${entry.id} no longer exists`);
      // The log names the phone that recorded the original.
      return buildEdit(entries, { ...author, deviceName: entry.versions[0].deviceName });
    });
  }

  /**
   * An entry's id holds its date, so one that moves to another day is replaced, under the same id
   * on every phone. Across months this takes two transactions, and the new entry goes first, so that
   * a kill between them repeats the entry instead of losing it.
   */
  async function moveEntry(entry, value) {
    const { kind, id } = entry;
    const entryId = id.replace(getLogDate(id), value.date);
    const isSameMonth = getPartition(entryId) === getPartition(id);
    await saveCorrection(entry, [entryId, id], (entries, author) => {
      const addition = buildSave(entries, { kind, entryId, value, openedVersions: [] }, author);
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

  /** Within its day an entry keeps its id, so the corrections of two phones merge into one entry. */
  function correctEntry(entry, changes) {
    const value = {
      ...entry.value,
      ...KINDS[entry.kind].schema.parse({ ...entry.value, ...changes }),
    };
    if (value.date !== entry.value.date) return moveEntry(entry, value);
    return saveCorrection(entry, [entry.id], (entries, author) =>
      buildSave(entries, buildChangeSave(entry, value), author),
    );
  }

  function addIntake({ medicineId, amount, instant = new Date() }) {
    const value = buildIntake(getEntries(), { medicineId, amount, takenAt: instant.toISOString() });
    return record.saveEntry({ kind: 'intake', value });
  }

  /** A scheduled dose stays with the day that it was planned for. */
  function correctIntake(entry, { amount, instant }) {
    const date = entry.value.occurrence ? entry.value.date : toCalendarDate(instant);
    return correctEntry(entry, { amount, date, takenAt: instant.toISOString() });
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
    correctTemperature: (entry, fields) => correctEntry(entry, toMeasurement(fields)),
    deleteEntry,
  };
}
