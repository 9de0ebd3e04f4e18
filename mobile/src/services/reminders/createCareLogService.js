import { buildSave } from '../../domain/record/edits';
import { KINDS } from '../../domain/record/kinds';
import { buildChangeSave } from '../../domain/record/saves';
import { buildIntake } from '../../domain/reminders/intakes';
import { getCorrectionRange } from '../../domain/reminders/logRange';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

/** Records, corrects and deletes temperatures and the doses that the user enters. */
export function createCareLogService({ record }) {
  /**
   * An entry keeps its id and its `date`, so a correction is one transaction in one partition, and
   * those of two phones merge into one entry.
   */
  async function correctEntry(entry, instant, changes) {
    const { firstDate, lastDate } = getCorrectionRange(entry.value);
    const date = toCalendarDate(instant);
    if (date < firstDate || date > lastDate)
      throw new AppError(
        'log_correction_too_far',
        `date=${date} is not in ${firstDate}..${lastDate}`,
      );
    const value = KINDS[entry.kind].schema.parse({ ...entry.value, ...changes });
    await record.applyEdit([entry.id], (entries, author) => {
      if (!entries[entry.kind].has(entry.id))
        throw new AppError('log_entry_missing', `The entry id=${entry.id} no longer exists`);
      // The log names the phone that recorded the original.
      const { deviceName } = entry.versions[0];
      return buildSave(entries, buildChangeSave(entry, value), { ...author, deviceName });
    });
  }

  function addIntake({ medicineId, amount, instant = new Date() }) {
    const { entries } = record.store.getState();
    const value = buildIntake(entries, { medicineId, amount, takenAt: instant });
    return record.saveEntry({ kind: 'intake', value });
  }

  function addTemperature({ personId, celsius, instant }) {
    const date = toCalendarDate(instant);
    const value = { personId, celsius, date, measuredAt: instant.toISOString() };
    return record.saveEntry({ kind: 'temperature', value });
  }

  return {
    addIntake,
    correctIntake: (entry, { amount, instant }) =>
      correctEntry(entry, instant, { amount, takenAt: instant.toISOString() }),
    addTemperature,
    correctTemperature: (entry, { celsius, instant }) =>
      correctEntry(entry, instant, { celsius, measuredAt: instant.toISOString() }),
    deleteEntry: ({ kind, id }) => record.deleteEntries(kind, [id]),
  };
}
