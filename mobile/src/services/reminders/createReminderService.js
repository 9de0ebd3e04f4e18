import { isCurrentDose } from '../../domain/reminders/doseItems';
import { copyMedicine } from '../../domain/reminders/intakes';

/** Appointments and the marks of doses, which are entries of the health record. */
export function createReminderService({ deviceName, record }) {
  /** Takes an appointment's entry with its new `value`. A new one needs only the `value`. */
  function saveReminder({ id, value, versions }) {
    return record.saveEntry({ kind: 'reminder', entryId: id, value, openedVersions: versions });
  }

  // Each mark is a new entry, so marks from two phones never conflict.
  async function addMark(dose, { status, snoozedUntil = null }) {
    const { scheduleId, doseId, medicineId, date, time, amount } = dose;
    const now = new Date();
    // Nobody is to take a lapsed dose, so its mark says that it was taken earlier.
    const isTakenNow =
      status === 'taken' && dose.status !== 'unrecorded' && isCurrentDose(dose, now);
    const deviceId = await deviceName.getOrCreateId();
    await record.saveEntry({
      kind: 'intake',
      value: {
        ...copyMedicine(record.store.getState().entries, medicineId, date),
        date,
        status,
        amount,
        takenAt: isTakenNow ? now.toISOString() : null,
        markedAt: now.toISOString(),
        snoozedUntil,
        deviceId,
        occurrence: { scheduleId, doseId, time },
      },
    });
  }

  /** Deletes only `mark`, except that the snoozes of a dose end together. */
  function undoMark(dose, mark = dose.mark) {
    const marks = mark.status === 'snoozed' ? dose.marks : [mark];
    return record.deleteEntries(
      'intake',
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
