import { getActiveSince } from '../../domain/record/schedules';
import { toCalendarDate } from '../../utils/dates';

/** Reminders and the dose log, which are entries of the health record. */
export function createReminderService({ record }) {
  /** Takes a record entry with its new `value`. A new reminder needs only the `value`. */
  async function saveReminder({ id, value, versions }) {
    const previousValue = record.store.getState().entries.reminder.get(id)?.value;
    const activeSince = getActiveSince(previousValue, value, toCalendarDate(new Date()));
    return record.saveEntry({
      kind: 'reminder',
      entryId: id,
      value: { ...value, activeSince },
      openedVersions: versions,
    });
  }

  // Each mark is a new entry, so marks from two phones never conflict.
  async function addMark(dose, { status, snoozedUntil = null }) {
    const markedAt = new Date().toISOString();
    await record.saveEntry({
      kind: 'doseLog',
      value: { ...dose, status, markedAt, snoozedUntil },
    });
  }

  /** Deletes only `mark`, except that the snoozes of a dose end together. */
  function undoMark(dose, mark = dose.mark) {
    const marks = mark.status === 'snoozed' ? dose.marks : [mark];
    return record.deleteEntries(
      'doseLog',
      marks.map(({ id }) => id),
    );
  }

  return {
    saveReminder,
    deleteReminder: (reminderId) => record.deleteEntries('reminder', [reminderId]),
    /** `status` is 'taken' or 'skipped'. */
    markDose: (dose, status) => addMark(dose, { status }),
    snoozeDose: (dose, untilDate) =>
      addMark(dose, { status: 'snoozed', snoozedUntil: untilDate.toISOString() }),
    undoMark,
  };
}
